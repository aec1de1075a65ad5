import { useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';

import type { CalendarSummary } from '@/device/calendar';
import {
  type BusyTime,
  type CalendarChanges,
  getBusyTime,
  getCalendarChanges,
} from '@/domain/calendarImport';
import { CATEGORY_COLORS } from '@/domain/categories';
import { getWeekRange } from '@/domain/dates';
import { toInterval } from '@/domain/intervals';
import { toggleValue } from '@/domain/records';
import { useCollection, useServices, useToday } from '@/features/shared/services';
import { StackHeader } from '@/features/shared/StackHeader';
import { useDeviceQuery } from '@/features/shared/useDeviceQuery';
import { useFormatters } from '@/features/shared/useFormatters';
import { useOnForeground } from '@/features/shared/useOnForeground';
import { useReportSource } from '@/features/shared/useReportSource';
import { useRunAction } from '@/features/shared/useRunAction';
import { useSubmitAction } from '@/features/shared/useSubmitAction';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';
import { Button } from '@/ui/Button';
import { SectionHeader } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Field } from '@/ui/Field';
import { Dot } from '@/ui/Icon';
import { ListCard } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { SelectionRow } from '@/ui/SelectionRows';
import { Skeleton } from '@/ui/Skeleton';

import { BlockImportButton, BlockPreview } from './BlockImport';
import { BusyList } from './BusyList';
import { ReadFailure } from './ReadFailure';

const TARGETS = ['entries', 'block'] as const;

function hasChanges(changes: CalendarChanges | null): boolean {
  return changes !== null && changes.addedParts.length + changes.removedEntries.length > 0;
}

function CalendarSelection({
  calendars,
  selectedIds,
}: {
  calendars: readonly CalendarSummary[];
  selectedIds: string[];
}) {
  const t = useTranslate();
  const runAction = useRunAction();
  return (
    <Field isInset label={t('calendar.calendars')}>
      <ListCard>
        {calendars.map(({ id, title, color }) => (
          <SelectionRow
            key={id}
            role="checkbox"
            leading={<Dot color={color ?? CATEGORY_COLORS.other} />}
            title={title}
            isChecked={selectedIds.includes(id)}
            onPress={() =>
              runAction(actions.updateSettings({ calendarIds: toggleValue(selectedIds, id) }))
            }
          />
        ))}
      </ListCard>
    </Field>
  );
}

/** `changes` is `null` for the import as a planned block. */
function Preview({ busyTime, changes }: { busyTime: BusyTime; changes: CalendarChanges | null }) {
  const t = useTranslate();
  const { parts, skippedCount } = busyTime;
  const skippedNotice = skippedCount > 0 && (
    <Notice message={t('calendar.skipped', { count: skippedCount })} />
  );
  if (parts.length === 0 && !hasChanges(changes)) {
    return (
      <>
        <EmptyState
          icon={CalendarCheck}
          title={t('calendar.noEventsTitle')}
          message={t('calendar.noEventsMessage')}
        />
        {skippedNotice}
      </>
    );
  }
  return (
    <>
      {changes === null && <BlockPreview busyTime={busyTime} />}
      {changes !== null && !hasChanges(changes) && (
        <Notice tone="accent" message={t('calendar.nothingNew')} />
      )}
      <BusyList busyTime={busyTime} changes={changes} />
      {skippedNotice}
    </>
  );
}

export function ImportForm({ calendars }: { calendars: readonly CalendarSummary[] }) {
  const t = useTranslate();
  const { formatDateRange } = useFormatters();
  const { calendar } = useServices().device;
  const { calendarIds, weekStart } = useCollection('settings');
  const activities = useCollection('activities');
  const params = useLocalSearchParams<{ target?: string }>();
  const [target, setTarget] = useState<(typeof TARGETS)[number]>(
    params.target === 'block' ? 'block' : 'entries',
  );
  const submitAction = useSubmitAction();

  const week = getWeekRange(useToday(), weekStart);
  const { startTime, endTime } = toInterval(week);
  const selectedIds = calendars
    .map(({ id }) => id)
    .filter((id) => calendarIds?.includes(id) ?? true);
  const [events, reloadEvents] = useDeviceQuery(
    () => calendar.listEvents(selectedIds, startTime, endTime),
    JSON.stringify([selectedIds, startTime]),
  );
  useOnForeground(reloadEvents);
  const source = useReportSource(week);
  const busyTime = events.status === 'success' && source ? getBusyTime(events.value, week) : null;
  const changes =
    busyTime && source && target === 'entries'
      ? getCalendarChanges(source.history.logEntries, activities, busyTime)
      : null;

  const importEntries = () =>
    busyTime &&
    submitAction(actions.importCalendarEntries(busyTime), {
      message: t('calendar.imported'),
      canUndo: true,
    });
  const footer =
    target === 'block' ? (
      <BlockImportButton busyTime={busyTime} />
    ) : (
      <Button
        label={t('calendar.addToLog')}
        disabled={!hasChanges(changes)}
        onPress={importEntries}
      />
    );

  return (
    <Screen header={<StackHeader title={t('calendar.title')} />} footer={footer}>
      <SegmentedControl
        values={TARGETS}
        value={target}
        getLabel={(value) => t(`calendar.target.${value}`)}
        onChange={setTarget}
      />
      <CalendarSelection calendars={calendars} selectedIds={selectedIds} />
      <SectionHeader title={t('review.thisWeek')} detail={formatDateRange(week)} />
      {events.status === 'error' && <ReadFailure onRetry={reloadEvents} />}
      {events.status !== 'error' && !busyTime && <Skeleton label={t('common.loading')} />}
      {busyTime && <Preview busyTime={busyTime} changes={changes} />}
    </Screen>
  );
}
