import { useState } from 'react';

import {
  getIsoWeekday,
  getMinuteOfDay,
  MS_PER_MINUTE,
  shiftDate,
  toIsoDate,
  toLocalDate,
} from '@/domain/dates';
import { getElapsedMs, getSessionParts, getTimeAtElapsed } from '@/domain/focusTime';
import { getActivityMinutes, getDayType, getPlan, sumMinutes } from '@/domain/plan';
import type { FocusSession } from '@/domain/schemas';
import { DurationField } from '@/features/shared/DurationField';
import { MissingRecordSheet } from '@/features/shared/MissingRecordSheet';
import { openLog } from '@/features/shared/navigation';
import { useCollection, useData, useServices } from '@/features/shared/services';
import { Sheet } from '@/features/shared/Sheet';
import { TimeField } from '@/features/shared/TimeField';
import { useFormatters } from '@/features/shared/useFormatters';
import { useSubmitAction } from '@/features/shared/useSubmitAction';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Stack';

const DEFAULT_MINUTES = 60;

/** Returns the first instant after `startTime` at which the clock shows `minuteOfDay`. */
function getNextOccurrence(startTime: number, minuteOfDay: number): number {
  const date = toIsoDate(startTime);
  const time = toLocalDate(date, minuteOfDay).getTime();
  return time > startTime ? time : toLocalDate(shiftDate(date, 1), minuteOfDay).getTime();
}

function EndTimeForm({ session }: { session: FocusSession }) {
  const t = useTranslate();
  const { formatDate, formatDuration, formatTime } = useFormatters();
  const { clock } = useServices().device;
  const submitAction = useSubmitAction();
  const [now] = useState(() => clock.getTime());
  const startTime = Date.parse(session.startedAt);
  const totalMinutes = Math.round(getElapsedMs(session, now) / MS_PER_MINUTE);
  const plan = getPlan(useData());
  const dayType = getDayType(getIsoWeekday(toIsoDate(startTime)), plan.weekendDays);
  const plannedMinutes = getActivityMinutes(plan[dayType], session.activityId);
  const [minutes, setMinutes] = useState<number | null>(
    Math.min(totalMinutes, session.targetMinutes ?? (plannedMinutes || DEFAULT_MINUTES)),
  );
  const endTime = getTimeAtElapsed(session, minutes ?? 0, now);

  function selectEndTime(minuteOfDay: number) {
    const parts = getSessionParts(session, now, getNextOccurrence(startTime, minuteOfDay));
    setMinutes(Math.max(1, sumMinutes(parts)));
  }

  function stopSession(loggedMinutes: number, stopTime: number) {
    const endDate = toIsoDate(stopTime);
    const message = t('focus.logged', { duration: formatDuration(loggedMinutes) });
    return submitAction(actions.stopFocus({ endTime: stopTime }), {
      message,
      onCommit: () => openLog(endDate === toIsoDate(now) ? undefined : endDate),
    });
  }

  return (
    <Sheet
      title={t('focus.endTitle')}
      subtitle={t('focus.endMessage', {
        duration: formatDuration(totalMinutes),
        time: formatTime(startTime),
      })}
    >
      <TimeField
        label={t('focus.endedAt')}
        detail={formatDate(toIsoDate(endTime), 'long')}
        minuteOfDay={getMinuteOfDay(new Date(endTime))}
        onChange={selectEndTime}
      />
      <DurationField
        label={t('duration.label')}
        minutes={minutes}
        min={1}
        max={totalMinutes}
        onChange={setMinutes}
      />
      <Column gap="xs">
        <Button
          label={t('focus.logCorrected', { duration: formatDuration(minutes ?? 0) })}
          disabled={!minutes}
          onPress={() => stopSession(minutes ?? 0, endTime)}
        />
        <Button
          variant="plain"
          label={t('focus.logAll', { duration: formatDuration(totalMinutes) })}
          onPress={() => stopSession(totalMinutes, now)}
        />
      </Column>
    </Sheet>
  );
}

export function FocusEndSheet() {
  const [session] = useState(useCollection('focusSession'));
  return session ? <EndTimeForm session={session} /> : <MissingRecordSheet />;
}
