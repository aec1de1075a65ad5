import { getFirstIsoWeekday, WEEK_STARTS } from '@/domain/dates';
import { useCollection } from '@/features/shared/services';
import { Sheet } from '@/features/shared/Sheet';
import { useFormatters } from '@/features/shared/useFormatters';
import { useSubmitAction } from '@/features/shared/useSubmitAction';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';
import { List } from '@/ui/List';
import { SelectionRow } from '@/ui/SelectionRows';

export function WeekStartSheet() {
  const t = useTranslate();
  const { formatWeekday } = useFormatters();
  const settings = useCollection('settings');
  const submitAction = useSubmitAction();
  return (
    <Sheet title={t('settings.weekStart')}>
      <List>
        {WEEK_STARTS.map((weekStart) => (
          <SelectionRow
            key={weekStart}
            role="radio"
            title={formatWeekday(getFirstIsoWeekday(weekStart), 'long')}
            isChecked={weekStart === settings.weekStart}
            onPress={() => submitAction(actions.updateSettings({ weekStart }))}
          />
        ))}
      </List>
    </Sheet>
  );
}
