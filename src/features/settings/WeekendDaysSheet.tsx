import { useState } from 'react';

import { getPlan, getWeeklyFreeMinutes, isPlanEmpty } from '@/domain/plan';
import { toggleValue } from '@/domain/records';
import { MAX_WEEKEND_DAY_COUNT } from '@/domain/schemas';
import { useData } from '@/features/shared/services';
import { Sheet } from '@/features/shared/Sheet';
import { SheetActions } from '@/features/shared/SheetActions';
import { useFormatters } from '@/features/shared/useFormatters';
import { useSubmitAction } from '@/features/shared/useSubmitAction';
import { WeekdayChips } from '@/features/shared/WeekdayChips';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';
import { Notice } from '@/ui/Notice';

export function WeekendDaysSheet() {
  const t = useTranslate();
  const { formatWeeklyFree } = useFormatters();
  const savedPlan = getPlan(useData());
  const [weekendDays, setWeekendDays] = useState(savedPlan.weekendDays);
  const submitAction = useSubmitAction();
  const isValid = weekendDays.length >= 1 && weekendDays.length <= MAX_WEEKEND_DAY_COUNT;
  const hours = formatWeeklyFree(getWeeklyFreeMinutes({ ...savedPlan, weekendDays }));
  return (
    <Sheet title={t('weekendDays.title')} subtitle={t('weekendDays.hint')}>
      <WeekdayChips
        role="checkbox"
        selectedIsoWeekdays={weekendDays}
        onPress={(isoWeekday) => setWeekendDays(toggleValue(weekendDays, isoWeekday).sort())}
      />
      {!isValid && <Notice tone="danger" message={t('weekendDays.invalid')} />}
      {isValid && !isPlanEmpty(savedPlan) && (
        <Notice tone="accent" message={t('common.freePerWeek', { hours })} />
      )}
      <SheetActions
        onSave={isValid ? () => submitAction(actions.updateSettings({ weekendDays })) : null}
      />
    </Sheet>
  );
}
