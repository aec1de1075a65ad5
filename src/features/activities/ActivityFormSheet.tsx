import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { getNextColor } from '@/domain/activities';
import { findById } from '@/domain/records';
import { CATEGORY_ICONS } from '@/features/shared/activityAppearance';
import { CategoryChips } from '@/features/shared/CategoryChips';
import { useCollection } from '@/features/shared/services';
import { Sheet } from '@/features/shared/Sheet';
import { SheetActions } from '@/features/shared/SheetActions';
import { useActivityNameError } from '@/features/shared/useActivityNameError';
import { useSubmitAction } from '@/features/shared/useSubmitAction';
import { formatActivityName } from '@/i18n/activityName';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';
import { IconTile } from '@/ui/Icon';
import { TextField } from '@/ui/TextField';

import { ColorSwatches } from './ColorSwatches';

export function ActivityFormSheet() {
  const t = useTranslate();
  const { activityId } = useLocalSearchParams<{ activityId?: string }>();
  const [activities] = useState(useCollection('activities'));
  const activity = findById(activities, activityId);
  const savedName = activity ? formatActivityName(activity, t) : '';
  const [name, setName] = useState(savedName);
  const [category, setCategory] = useState(activity?.category ?? 'other');
  const [chosenColor, setChosenColor] = useState(activity?.color);
  const isNameChanged = name !== savedName;
  const submitAction = useSubmitAction({ hasTypedText: isNameChanged });

  const color = chosenColor ?? getNextColor(activities, category);
  const fields = { name, category, color };
  const nameError = useActivityNameError(name, activity?.id);
  // A language change can make a saved name equal to another, which must not block other edits.
  const canSave = nameError === null || (activity !== undefined && !isNameChanged);
  const saveAction = activity
    ? actions.updateActivity({ ...fields, activityId: activity.id })
    : actions.createActivity(fields);

  return (
    <Sheet
      title={t(activity ? 'activity.edit' : 'activity.new')}
      leading={
        <IconTile icon={CATEGORY_ICONS[category]} color="onActivity" backgroundColor={color} />
      }
    >
      <TextField
        label={t('activity.name')}
        placeholder={t('activity.namePlaceholder')}
        autoFocus={!activity}
        value={name}
        error={isNameChanged ? nameError : null}
        onChangeText={setName}
      />
      <CategoryChips value={category} onChange={setCategory} />
      <ColorSwatches value={color} onChange={setChosenColor} />
      <SheetActions onSave={canSave ? () => submitAction(saveAction) : null} />
    </Sheet>
  );
}
