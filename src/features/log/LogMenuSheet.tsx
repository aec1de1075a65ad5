import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Sofa from 'lucide-react-native/icons/sofa';
import Briefcase from 'lucide-react-native/icons/briefcase';

import { type DayReport, isConfirmed } from '@/domain/dayReport';
import { MenuRow } from '@/features/shared/MenuRow';
import { useToday } from '@/features/shared/services';
import { Sheet } from '@/features/shared/Sheet';
import { useFormatters } from '@/features/shared/useFormatters';
import { useSubmitAction } from '@/features/shared/useSubmitAction';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';
import { List } from '@/ui/List';

import { DaySheet } from './DaySheet';

function LogMenu({ report }: { report: DayReport }) {
  const { date, dayType, regularDayType } = report;
  const t = useTranslate();
  const { formatDate } = useFormatters();
  const isFuture = date > useToday();
  const submitAction = useSubmitAction();
  const otherDayType = dayType === 'weekday' ? 'weekend' : 'weekday';
  const override = {
    date,
    dayType: otherDayType === regularDayType ? null : otherDayType,
  } as const;
  const showCheckIn = () => router.replace({ pathname: '/check-in', params: { date } });
  // A confirmed date keeps its minutes, which probably came from the plan of the other day type.
  const switchDayType = () =>
    submitAction(
      actions.setDayTypeOverride(override),
      isConfirmed(report) ? { onCommit: showCheckIn } : {},
    );
  return (
    <Sheet title={formatDate(date, 'long')}>
      <List>
        {!isFuture && (
          <MenuRow
            icon={ListChecks}
            title={t(isConfirmed(report) ? 'checkIn.edit' : 'checkIn.title')}
            onPress={showCheckIn}
          />
        )}
        <MenuRow
          icon={otherDayType === 'weekend' ? Sofa : Briefcase}
          hasChevron={false}
          title={t(`log.switchTo.${otherDayType}`)}
          subtitle={t('log.switchHint')}
          onPress={switchDayType}
        />
        <MenuRow
          icon={CalendarDays}
          title={t('calendar.title')}
          onPress={() => router.replace('/calendar-import')}
        />
      </List>
    </Sheet>
  );
}

export function LogMenuSheet() {
  return <DaySheet Content={LogMenu} />;
}
