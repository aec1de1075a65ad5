import { useState } from 'react';

import { parseClockTime, toClockTime } from '@/domain/dates';
import { useCollection, useServices } from '@/features/shared/services';
import { Sheet } from '@/features/shared/Sheet';
import { TimeField } from '@/features/shared/TimeField';
import { useOpenSystemSettings } from '@/features/shared/useOpenSystemSettings';
import { useRunAction } from '@/features/shared/useRunAction';
import { WeekdayChips } from '@/features/shared/WeekdayChips';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Notice } from '@/ui/Notice';
import { SelectionRow } from '@/ui/SelectionRows';

import { useIsReminderActive } from './useIsReminderActive';

/** Each change is saved at once. */
export function ReminderSheet() {
  const t = useTranslate();
  const { notifications } = useServices().device;
  const { reminderWeekday, reminderTime } = useCollection('goal');
  const isActive = useIsReminderActive();
  const runAction = useRunAction();
  const openSystemSettings = useOpenSystemSettings();
  const [isDenied, setIsDenied] = useState(false);

  async function enableReminder() {
    const permission = await notifications
      .requestPermission('reminder', t('reminder.channel'))
      .catch(() => 'denied');
    setIsDenied(permission !== 'granted');
    if (permission === 'granted') await runAction(actions.updateGoal({ reminderEnabled: true }));
  }

  return (
    <Sheet title={t('reminder.title')}>
      <SelectionRow
        role="switch"
        title={t('reminder.toggle')}
        subtitle={t('reminder.hint')}
        isChecked={isActive}
        onPress={
          isActive
            ? () => runAction(actions.updateGoal({ reminderEnabled: false }))
            : enableReminder
        }
      />
      {isDenied && !isActive && (
        <>
          <Notice tone="warning" message={t('reminder.denied')} />
          <Button
            variant="secondary"
            label={t('common.openSettings')}
            onPress={openSystemSettings}
          />
        </>
      )}
      <Field label={t('reminder.day')}>
        <WeekdayChips
          role="radio"
          selectedIsoWeekdays={[reminderWeekday]}
          onPress={(isoWeekday) => runAction(actions.updateGoal({ reminderWeekday: isoWeekday }))}
        />
      </Field>
      <TimeField
        label={t('reminder.time')}
        minuteOfDay={parseClockTime(reminderTime)}
        onChange={(minuteOfDay) =>
          runAction(actions.updateGoal({ reminderTime: toClockTime(minuteOfDay) }))
        }
      />
    </Sheet>
  );
}
