import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useDeferredValue, useState } from 'react';

import { getWeekRange, type IsoDate, shiftDate, toIsoDate, toLocalDate } from '@/domain/dates';
import { DateTimePicker } from '@/features/shared/DateTimePicker';
import { useCollection, useToday } from '@/features/shared/services';
import { useFormatters } from '@/features/shared/useFormatters';
import { useReportSource } from '@/features/shared/useReportSource';
import { useTranslate } from '@/i18n/useTranslate';
import { Button, ButtonRow, IconButton } from '@/ui/Button';
import { TabHeader } from '@/ui/Header';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Skeleton } from '@/ui/Skeleton';

import { ConfirmedDayCard, PlanActualCard } from './DayCards';
import { EmptyDay } from './EmptyDay';
import { QuickStart } from './QuickStart';
import { Timeline } from './Timeline';
import { useDateParam, useDayReport } from './useDayReport';
import { WeekStrip } from './WeekStrip';

function DayContent({ date }: { date: IsoDate }) {
  const t = useTranslate();
  const report = useDayReport(date);
  if (!report) return <Skeleton label={t('common.loading')} />;
  const { dayType, entries, actualFreeMinutes } = report;
  const isEmpty = entries.length === 0 && actualFreeMinutes === null;
  return (
    <>
      {dayType !== report.regularDayType && <Notice message={t(`log.switched.${dayType}`)} />}
      {actualFreeMinutes !== null && (
        <ConfirmedDayCard report={report} freeMinutes={actualFreeMinutes} />
      )}
      {isEmpty ? <EmptyDay report={report} /> : <PlanActualCard key={date} report={report} />}
      {entries.length > 0 && <Timeline report={report} />}
    </>
  );
}

function LogFooter({ date }: { date: IsoDate }) {
  const t = useTranslate();
  const hasSession = useCollection('focusSession') !== null;
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Plus}
        label={t('log.addEntry')}
        onPress={() => router.push({ pathname: '/entry', params: { date } })}
      />
      <Button
        icon={Play}
        label={t(hasSession ? 'focus.open' : 'focus.start')}
        onPress={() => router.push(hasSession ? '/focus' : '/focus-setup')}
      />
    </ButtonRow>
  );
}

function useDateTitle(date: IsoDate): string {
  const t = useTranslate();
  const { formatDate } = useFormatters();
  const today = useToday();
  if (date === today) return t('log.today');
  if (date === shiftDate(today, -1)) return t('log.yesterday');
  const isThisYear = toLocalDate(date).getFullYear() === toLocalDate(today).getFullYear();
  return formatDate(date, isThisYear ? 'dayMonth' : 'medium');
}

export function LogScreen() {
  const t = useTranslate();
  const today = useToday();
  const date = useDateParam();
  // The week strip shows a new selection at once, and the day's content follows.
  const contentDate = useDeferredValue(date);
  const title = useDateTitle(date);
  const week = getWeekRange(date, useCollection('settings').weekStart);
  const source = useReportSource(week);
  const [isPicking, setIsPicking] = useState(false);
  const selectDate = (nextDate: IsoDate) =>
    router.setParams({ date: nextDate === today ? undefined : nextDate });

  const header = (
    <TabHeader title={title}>
      {date !== today && (
        <IconButton icon={Undo2} label={t('log.backToToday')} onPress={() => selectDate(today)} />
      )}
      <IconButton
        icon={CalendarDays}
        label={t('log.pickDate')}
        isActive={isPicking}
        onPress={() => setIsPicking(!isPicking)}
      />
      <IconButton
        icon={Ellipsis}
        label={t('common.menu')}
        onPress={() => router.push({ pathname: '/log-menu', params: { date } })}
      />
    </TabHeader>
  );
  return (
    <Screen
      header={header}
      footer={<LogFooter date={date} />}
      scrollResetKey={`${date} ${isPicking}`}
    >
      {isPicking && (
        <DateTimePicker
          mode="date"
          value={toLocalDate(date)}
          onChange={(value) => selectDate(toIsoDate(value))}
          onClose={() => setIsPicking(false)}
        />
      )}
      <WeekStrip
        week={week}
        selectedDate={date}
        confirmedDates={source?.history.checkIns.map((checkIn) => checkIn.date) ?? []}
        onSelect={selectDate}
      />
      <DayContent date={contentDate} />
      <QuickStart />
    </Screen>
  );
}
