import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { ActivityChoice } from '@/domain/activities';
import { createCheckInDraft, getCheckInFreeMinutes } from '@/domain/checkIns';
import { type DayReport, isConfirmed } from '@/domain/dayReport';
import { sumBy } from '@/domain/numbers';
import { getChoiceKey } from '@/features/shared/activityOptions';
import { ActivityPicker } from '@/features/shared/ActivityPicker';
import { FreeTimeSummary } from '@/features/shared/FreeTimeSummary';
import { useToday } from '@/features/shared/services';
import { Sheet } from '@/features/shared/Sheet';
import { SheetActions } from '@/features/shared/SheetActions';
import { getTypedName, useValidChoice } from '@/features/shared/useActivityNameError';
import { useFormatters } from '@/features/shared/useFormatters';
import { useRecentChoices } from '@/features/shared/useRecentChoices';
import { useSubmitAction } from '@/features/shared/useSubmitAction';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';
import { Button } from '@/ui/Button';
import { List } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Column } from '@/ui/Stack';

import { type CheckInFormItem, CheckInRow } from './CheckInRow';
import { DaySheet } from './DaySheet';

const UNPLANNED_MINUTES = 30;

interface UnplannedPickerProps {
  listedKeys: readonly string[];
  onAdd: (activity: ActivityChoice) => void;
}

function UnplannedPicker({ listedKeys, onAdd }: UnplannedPickerProps) {
  const t = useTranslate();
  const options = useRecentChoices().filter((option) => !listedKeys.includes(getChoiceKey(option)));
  const [newChoice, setNewChoice] = useState<ActivityChoice | null>(null);
  const validChoice = useValidChoice(newChoice);
  const canAdd = validChoice !== null && !listedKeys.includes(getChoiceKey(validChoice));
  return (
    <Column gap="sm">
      <ActivityPicker
        options={options}
        value={newChoice}
        onChange={(choice) =>
          choice && choice.kind !== 'new' ? onAdd(choice) : setNewChoice(choice)
        }
      />
      {newChoice && (
        <Button
          variant="secondary"
          label={t('dayEditor.addActivity')}
          disabled={!canAdd}
          onPress={() => canAdd && onAdd(validChoice)}
        />
      )}
    </Column>
  );
}

function CheckInForm({ report }: { report: DayReport }) {
  const { date, dayLengthMinutes } = report;
  const t = useTranslate();
  const { formatDate, formatDuration } = useFormatters();
  const isFuture = date > useToday();
  const [items, setItems] = useState<CheckInFormItem[]>(() => createCheckInDraft(report));
  const [isAdding, setIsAdding] = useState(false);
  const submitAction = useSubmitAction({
    hasTypedText: items.some((item) => getTypedName(item.activity) !== ''),
  });
  const freeMinutes = getCheckInFreeMinutes({ date, items });
  const isLogTooLong = sumBy(items, (item) => item.loggedMinutes) > dayLengthMinutes;
  const sheetText = { title: t('checkIn.title'), subtitle: formatDate(date, 'long') };

  function changeMinutes(changedItem: CheckInFormItem, minutes: number | null) {
    setItems((previous) =>
      previous.map((item) =>
        item.activity === changedItem.activity
          ? { ...item, minutes: minutes ?? item.minutes, isInvalid: minutes === null }
          : item,
      ),
    );
  }

  function addActivity(activity: ActivityChoice) {
    setItems([
      ...items,
      { activity, minutes: UNPLANNED_MINUTES, plannedMinutes: 0, loggedMinutes: 0 },
    ]);
    setIsAdding(false);
  }

  const saveCheckIn = () =>
    submitAction(actions.saveCheckIn({ date, items }), {
      message: t('checkIn.saved'),
      canUndo: true,
    });
  const clearCheckIn = () =>
    submitAction(actions.clearCheckIn({ date }), { message: t('checkIn.cleared'), canUndo: true });

  if (isFuture) {
    return (
      <Sheet {...sheetText}>
        <Notice message={t('log.futureMessage')} />
      </Sheet>
    );
  }
  return (
    <Sheet {...sheetText}>
      <FreeTimeSummary
        freeMinutes={Math.max(0, freeMinutes)}
        detail={t('common.plannedFree', {
          duration: formatDuration(report.plannedFreeMinutes),
        })}
      />
      <Column gap="xs">
        <List>
          {items.map((item) => (
            <CheckInRow key={getChoiceKey(item.activity)} item={item} onChange={changeMinutes} />
          ))}
        </List>
        {isAdding ? (
          <UnplannedPicker
            listedKeys={items.map((item) => getChoiceKey(item.activity))}
            onAdd={addActivity}
          />
        ) : (
          <Button
            variant="plain"
            icon={Plus}
            label={t('checkIn.addUnplanned')}
            onPress={() => setIsAdding(true)}
          />
        )}
      </Column>
      {freeMinutes < 0 && (
        <Notice
          tone="danger"
          message={t('checkIn.overflow', {
            dayLength: formatDuration(dayLengthMinutes),
            minutes: -freeMinutes,
          })}
        />
      )}
      {isLogTooLong && <Notice tone="warning" message={t('checkIn.logTooLong')} />}
      <SheetActions
        saveLabel={t(isConfirmed(report) ? 'common.save' : 'checkIn.confirm')}
        deleteLabel={t('checkIn.clear')}
        onSave={freeMinutes >= 0 && !items.some((item) => item.isInvalid) ? saveCheckIn : null}
        onDelete={isConfirmed(report) ? clearCheckIn : undefined}
      />
    </Sheet>
  );
}

export function CheckInSheet() {
  return <DaySheet Content={CheckInForm} />;
}
