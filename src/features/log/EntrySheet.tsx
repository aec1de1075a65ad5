import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import type { DayReport } from '@/domain/dayReport';
import { createInterval, findOverlappingEntry, getEntryRange } from '@/domain/entries';
import { findById } from '@/domain/records';
import type { LogEntry } from '@/domain/schemas';
import { toTimelineItem } from '@/domain/timeline';
import { getZonedMinuteOfDay, getZonedTime } from '@/domain/zonedTime';
import { useGetAppearance } from '@/features/shared/activityAppearance';
import { toExistingChoice } from '@/features/shared/activityOptions';
import { ActivityPicker } from '@/features/shared/ActivityPicker';
import { ActivityTile } from '@/features/shared/ActivityRow';
import { DURATION_PRESETS, DurationField } from '@/features/shared/DurationField';
import { MissingRecordSheet } from '@/features/shared/MissingRecordSheet';
import { useServices } from '@/features/shared/services';
import { Sheet } from '@/features/shared/Sheet';
import { SheetActions } from '@/features/shared/SheetActions';
import { TimeField } from '@/features/shared/TimeField';
import { getTypedName, useValidChoice } from '@/features/shared/useActivityNameError';
import { useFormatters } from '@/features/shared/useFormatters';
import { useIntervalText } from '@/features/shared/useIntervalText';
import { useRecentChoices } from '@/features/shared/useRecentChoices';
import { useSubmitAction } from '@/features/shared/useSubmitAction';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import { DaySheet } from './DaySheet';
import { type GapParams, getDefaultTimes, getEntryTimes, parseGapParams } from './entryDefaults';

function useDeleteEntry(submitAction: ReturnType<typeof useSubmitAction>) {
  const t = useTranslate();
  return (entry: LogEntry) =>
    submitAction(actions.deleteEntry(entry), { message: t('entry.deleted'), canUndo: true });
}

function EntryForm({
  report,
  entry,
  gapParams,
}: {
  report: DayReport;
  entry?: LogEntry;
  gapParams: GapParams;
}) {
  const { date, entries } = report;
  const t = useTranslate();
  const { formatDate } = useFormatters();
  const { clock } = useServices().device;
  const getAppearance = useGetAppearance();
  const getIntervalText = useIntervalText();
  const options = useRecentChoices(entry?.activityId);
  const [initialTimes] = useState(() =>
    entry
      ? getEntryTimes(entry)
      : (parseGapParams(gapParams) ?? getDefaultTimes(date, entries, clock.getTime())),
  );
  const [choice, setChoice] = useState(entry ? toExistingChoice(entry.activityId) : null);
  const [startTime, setStartTime] = useState(initialTimes.startTime);
  const [minutes, setMinutes] = useState<number | null>(initialTimes.minutes);
  const submitAction = useSubmitAction({ hasTypedText: getTypedName(choice) !== '' });
  const deleteEntry = useDeleteEntry(submitAction);

  const { zoneOffset } = initialTimes;
  const validChoice = useValidChoice(choice);
  const isActivityKept =
    validChoice?.kind === 'existing' && validChoice.activityId === entry?.activityId;
  const input = {
    entryId: entry?.id ?? null,
    date,
    activity: isActivityKept ? null : validChoice,
    startTime,
    zoneOffset,
    minutes: minutes ?? 0,
  };
  const overlappingEntry = findOverlappingEntry(entries, input);

  return (
    <Sheet title={t(entry ? 'entry.edit' : 'log.addEntry')} subtitle={formatDate(date, 'long')}>
      <ActivityPicker
        options={options}
        collapsedCount={entry ? 1 : undefined}
        value={choice}
        onChange={setChoice}
      />
      <TimeField
        label={t('entry.start')}
        detail={
          minutes === null
            ? undefined
            : getIntervalText(createInterval(startTime, minutes), zoneOffset)
        }
        minuteOfDay={getZonedMinuteOfDay(startTime, zoneOffset)}
        onChange={(minuteOfDay) => setStartTime(getZonedTime(date, minuteOfDay, zoneOffset))}
      />
      <DurationField
        label={t('duration.label')}
        minutes={minutes}
        min={1}
        presets={DURATION_PRESETS}
        onChange={setMinutes}
      />
      {overlappingEntry && (
        <Notice
          tone="warning"
          message={t('entry.overlap', { name: getAppearance(overlappingEntry.activityId).name })}
        />
      )}
      {getEntryRange(input).to > date && <Notice message={t('entry.crossesMidnight')} />}
      <SheetActions
        onSave={
          validChoice && minutes !== null ? () => submitAction(actions.saveEntry(input)) : null
        }
        onDelete={entry && (() => deleteEntry(entry))}
      />
    </Sheet>
  );
}

function CalendarEntry({ entry }: { entry: LogEntry }) {
  const t = useTranslate();
  const { name } = useGetAppearance()(entry.activityId);
  const item = toTimelineItem(entry);
  const timeText = useIntervalText()(item, item.zoneOffset);
  const deleteEntry = useDeleteEntry(useSubmitAction());
  return (
    <Sheet
      title={name}
      subtitle={timeText}
      leading={<ActivityTile activityId={entry.activityId} size={48} />}
    >
      <Notice message={t('entry.imported')} />
      <Button
        variant="danger"
        icon={Trash}
        label={t('common.delete')}
        onPress={() => deleteEntry(entry)}
      />
    </Sheet>
  );
}

function EntryContent({ report }: { report: DayReport }) {
  const { entryId, startTime, minutes, zoneOffset } =
    useLocalSearchParams<Record<string, string>>();
  const entry = findById(report.entries, entryId);
  if (entryId && !entry) return <MissingRecordSheet />;
  if (entry?.source === 'calendar') return <CalendarEntry entry={entry} />;
  return <EntryForm report={report} entry={entry} gapParams={{ startTime, minutes, zoneOffset }} />;
}

export function EntrySheet() {
  return <DaySheet Content={EntryContent} />;
}
