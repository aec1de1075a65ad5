import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarX from 'lucide-react-native/icons/calendar-x';

import type { Calendar, CalendarSummary } from '@/device/calendar';
import { useServices } from '@/features/shared/services';
import { StackHeader } from '@/features/shared/StackHeader';
import { useDeviceQuery } from '@/features/shared/useDeviceQuery';
import { useOpenSystemSettings } from '@/features/shared/useOpenSystemSettings';
import { useTranslate } from '@/i18n/useTranslate';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { Skeleton } from '@/ui/Skeleton';

import { ImportForm } from './ImportForm';
import { ReadFailure } from './ReadFailure';

/** Resolves to `null` if permission is denied. */
async function requestCalendars(calendar: Calendar): Promise<CalendarSummary[] | null> {
  return (await calendar.requestPermission()) === 'granted' ? calendar.listCalendars() : null;
}

export function CalendarImportScreen() {
  const t = useTranslate();
  const { calendar } = useServices().device;
  const openSystemSettings = useOpenSystemSettings();
  const [result, retry] = useDeviceQuery(() => requestCalendars(calendar));
  const calendars = result.status === 'success' ? result.value : undefined;
  if (calendars?.length) return <ImportForm calendars={calendars} />;

  return (
    <Screen header={<StackHeader title={t('calendar.title')} />}>
      {result.status === 'loading' && <Skeleton label={t('common.loading')} />}
      {result.status === 'error' && <ReadFailure onRetry={retry} />}
      {calendars === null && (
        <EmptyState
          icon={CalendarOff}
          title={t('calendar.deniedTitle')}
          message={t('calendar.deniedMessage')}
        >
          <Button label={t('common.openSettings')} onPress={openSystemSettings} />
          <Button variant="plain" label={t('common.retry')} onPress={retry} />
        </EmptyState>
      )}
      {calendars?.length === 0 && (
        <EmptyState
          icon={CalendarX}
          title={t('calendar.noCalendarsTitle')}
          message={t('calendar.noCalendarsMessage')}
        >
          <Button variant="secondary" label={t('common.retry')} onPress={retry} />
        </EmptyState>
      )}
    </Screen>
  );
}
