import { canDeductFromWork, getAverageBusyMinutes } from '@/domain/calendarBlock';
import type { BusyTime } from '@/domain/calendarImport';
import { DAY_TYPES } from '@/domain/schemas';
import { useCollection, useData } from '@/features/shared/services';
import { useDialogs } from '@/features/shared/useDialogs';
import { useFormatters } from '@/features/shared/useFormatters';
import { useSubmitAction } from '@/features/shared/useSubmitAction';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { ListCard, ListRow } from '@/ui/List';

export function BlockPreview({ busyTime }: { busyTime: BusyTime }) {
  const t = useTranslate();
  const { formatDuration } = useFormatters();
  const { weekendDays } = useCollection('settings');
  return (
    <Field isInset label={t('calendar.average')}>
      <ListCard>
        {DAY_TYPES.map((dayType) => {
          const minutes = getAverageBusyMinutes(busyTime, dayType, weekendDays);
          return (
            <ListRow
              key={dayType}
              isValueStrong={minutes > 0}
              title={t(`dayName.${dayType}`)}
              value={minutes > 0 ? formatDuration(minutes) : t('calendar.noBlock')}
            />
          );
        })}
      </ListCard>
    </Field>
  );
}

export function BlockImportButton({ busyTime }: { busyTime: BusyTime | null }) {
  const t = useTranslate();
  const data = useData();
  const { showDialog } = useDialogs();
  const submitAction = useSubmitAction();

  async function importBlocks() {
    if (!busyTime) return;
    const actionId = canDeductFromWork(data, busyTime)
      ? await showDialog({
          title: t('calendar.workTitle'),
          message: t('calendar.workMessage'),
          actions: [
            { id: 'extra', label: t('calendar.workExtra') },
            { id: 'partOfWork', label: t('calendar.workIncluded') },
          ],
        })
      : 'extra';
    if (actionId === null) return;
    const action = actions.importCalendarBlocks({
      busyTime,
      isPartOfWork: actionId === 'partOfWork',
    });
    await submitAction(action, { message: t('whatIf.appliedToast'), canUndo: true });
  }

  return (
    <Button
      label={t('calendar.addToPlan')}
      disabled={!busyTime?.parts.length}
      onPress={importBlocks}
    />
  );
}
