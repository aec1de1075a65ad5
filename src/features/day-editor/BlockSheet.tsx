import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { getFreeMinutesAfterSave } from '@/domain/blocks';
import { getDayBlocks } from '@/domain/plan';
import { findById } from '@/domain/records';
import { MIN_BLOCK_MINUTES, type PlanBlock } from '@/domain/schemas';
import { getChoiceKey, toExistingChoice } from '@/features/shared/activityOptions';
import { ActivityPicker } from '@/features/shared/ActivityPicker';
import { DURATION_PRESETS, DurationField } from '@/features/shared/DurationField';
import { useCollection } from '@/features/shared/services';
import { Sheet } from '@/features/shared/Sheet';
import { SheetActions } from '@/features/shared/SheetActions';
import { getTypedName, useValidChoice } from '@/features/shared/useActivityNameError';
import { useBlockOptions } from '@/features/shared/useBlockOptions';
import { useFormatters } from '@/features/shared/useFormatters';
import { useSubmitAction } from '@/features/shared/useSubmitAction';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';
import { Notice } from '@/ui/Notice';

import { useDayParams } from './useDayParams';

const DEFAULT_MINUTES = 60;

/** Returns the options as at opening, with the initial choice first. */
function useOpeningOptions(
  dayBlocks: readonly PlanBlock[],
  block: PlanBlock | undefined,
  choiceKey: string | undefined,
) {
  const { unplanned, planned } = useBlockOptions(dayBlocks);
  const initialChoice = block
    ? toExistingChoice(block.activityId)
    : unplanned.find((option) => getChoiceKey(option) === choiceKey);
  const initialKey = initialChoice && getChoiceKey(initialChoice);
  const otherOptions = [...unplanned, ...planned].filter(
    (option) => getChoiceKey(option) !== initialKey,
  );
  return useState({
    initialChoice,
    options: initialChoice ? [initialChoice, ...otherOptions] : otherOptions,
  })[0];
}

export function BlockSheet() {
  const t = useTranslate();
  const { formatDuration } = useFormatters();
  const day = useDayParams();
  const { blockId, choiceKey } = useLocalSearchParams<{ blockId?: string; choiceKey?: string }>();
  // The blocks at opening: after a save, the closing sheet must not count the new block twice.
  const [dayBlocks] = useState(getDayBlocks(useCollection('planBlocks'), day));
  const block = findById(dayBlocks, blockId);
  const { initialChoice, options } = useOpeningOptions(dayBlocks, block, choiceKey);
  const [choice, setChoice] = useState(initialChoice ?? null);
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
        collapsedCount={initialChoice ? 1 : 5}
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
