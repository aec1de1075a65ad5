import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ActivityChoice, listUserActivities } from '@/domain/activities';
import { getFreeMinutesAfterSave } from '@/domain/blocks';
import { getActivityMinutes, getDayBlocks } from '@/domain/plan';
import { findById } from '@/domain/records';
import { MIN_BLOCK_MINUTES, type PlanBlock } from '@/domain/schemas';
import { toExistingChoice, useSuggestedChoices } from '@/features/shared/activityOptions';
import { ActivityPicker } from '@/features/shared/ActivityPicker';
import { DURATION_PRESETS, DurationField } from '@/features/shared/DurationField';
import { useCollection } from '@/features/shared/services';
import { Sheet } from '@/features/shared/Sheet';
import { SheetActions } from '@/features/shared/SheetActions';
import { getTypedName, useValidChoice } from '@/features/shared/useActivityNameError';
import { useFormatters } from '@/features/shared/useFormatters';
import { useSubmitAction } from '@/features/shared/useSubmitAction';
import { actions } from '@/store/actions';
import { Notice } from '@/ui/Notice';

import { useDayParams } from './useDayParams';

const DEFAULT_MINUTES = 60;

/** Returns the block's own activity, those that the day lacks, the suggestions, then the rest. */
function useBlockOptions(
  dayBlocks: readonly PlanBlock[],
  block: PlanBlock | undefined,
): ActivityChoice[] {
  const suggestedChoices = useSuggestedChoices();
  const otherIds = listUserActivities(useCollection('activities'))
    .map((activity) => activity.id)
    .filter((id) => id !== block?.activityId);
  const isPlanned = (activityId: string) => getActivityMinutes(dayBlocks, activityId) > 0;
  return [
    ...(block ? [toExistingChoice(block.activityId)] : []),
    ...otherIds.filter((id) => !isPlanned(id)).map(toExistingChoice),
    ...suggestedChoices,
    ...otherIds.filter(isPlanned).map(toExistingChoice),
  ];
}

export function BlockSheet() {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const day = useDayParams();
  const { blockId } = useLocalSearchParams<{ blockId?: string }>();
  // The blocks at opening: after a save, the closing sheet must not count the new block twice.
  const [dayBlocks] = useState(getDayBlocks(useCollection('planBlocks'), day));
  const block = findById(dayBlocks, blockId);
  const [options] = useState(useBlockOptions(dayBlocks, block));
  const [choice, setChoice] = useState(block ? toExistingChoice(block.activityId) : null);
  const [minutes, setMinutes] = useState<number | null>(block?.minutes ?? DEFAULT_MINUTES);
  const submitAction = useSubmitAction({ hasTypedText: getTypedName(choice) !== '' });

  const activity = useValidChoice(choice);
  const fields = { ...day, blockId: block?.id ?? null, minutes: minutes ?? 0 };
  const freeMinutes = getFreeMinutesAfterSave(dayBlocks, fields);
  const canSave = activity !== null && minutes !== null && freeMinutes >= 0;

  return (
    <Sheet
      title={t(`block.${block ? 'editTitle' : 'addTitle'}.${day.dayType}`)}
      subtitle={t('block.leavesFree', { duration: formatDuration(Math.max(0, freeMinutes)) })}
    >
      <ActivityPicker
        options={options}
        collapsedCount={block ? 1 : 6}
        value={choice}
        onChange={setChoice}
      />
      <DurationField
        label={t('duration.label')}
        minutes={minutes}
        min={MIN_BLOCK_MINUTES}
        presets={DURATION_PRESETS}
        onChange={setMinutes}
      />
      {freeMinutes < 0 && (
        <Notice tone="danger" message={t('block.overflow', { minutes: -freeMinutes })} />
      )}
      <SheetActions
        onSave={canSave ? () => submitAction(actions.saveBlock({ ...fields, activity })) : null}
        onDelete={
          block &&
          (() =>
            submitAction(actions.deleteBlock(block.id), {
              message: t('block.deleted'),
              canUndo: true,
            }))
        }
      />
    </Sheet>
  );
}
