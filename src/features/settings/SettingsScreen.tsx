import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import Languages from 'lucide-react-native/icons/languages';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Sofa from 'lucide-react-native/icons/sofa';
import Target from 'lucide-react-native/icons/target';

import { getFirstIsoWeekday, parseClockTime } from '@/domain/dates';
import { MenuRow } from '@/features/shared/MenuRow';
import { useCollection, useData, useServices } from '@/features/shared/services';
import { StackHeader } from '@/features/shared/StackHeader';
import { useFormatters } from '@/features/shared/useFormatters';
import { useWeekendDaysText } from '@/features/shared/WeekdayChips';
import { LANGUAGE_INFO } from '@/i18n/languageInfo';
import { useTranslate } from '@/i18n/useTranslate';
import { Field } from '@/ui/Field';
import { ListCard } from '@/ui/List';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { DataSection } from './DataSection';
import { PrivacySection } from './PrivacySection';
import { useIsReminderActive } from './useIsReminderActive';

function WeekSection() {
  const t = useTranslate();
  const { formatHours, formatMinuteOfDay, formatWeekday } = useFormatters();
  const { achievements, goal, settings } = useData();
  const isReminderActive = useIsReminderActive();
  const weekendDaysText = useWeekendDaysText();
  const reminderText = `${formatWeekday(goal.reminderWeekday, 'short')} ${formatMinuteOfDay(parseClockTime(goal.reminderTime))}`;
  const unlockedCount = achievements.filter((badge) => badge.unlockedAt !== null).length;
  return (
    <Field isInset label={t('settings.week')}>
      <ListCard>
        <MenuRow
          icon={Target}
          title={t('goal.title')}
          value={goal.weeklyFreeHours > 0 ? formatHours(goal.weeklyFreeHours) : t('goal.off')}
          onPress={() => router.push('/goal')}
        />
        <MenuRow
          icon={Bell}
          title={t('reminder.title')}
          value={isReminderActive ? reminderText : t('common.off')}
          onPress={() => router.push('/reminder')}
        />
        <MenuRow
          icon={Sofa}
          title={t('weekendDays.title')}
          value={weekendDaysText}
          onPress={() => router.push('/weekend-days')}
        />
        <MenuRow
          icon={Calendar}
          title={t('settings.weekStart')}
          value={formatWeekday(getFirstIsoWeekday(settings.weekStart), 'long')}
          onPress={() => router.push('/week-start')}
        />
        <MenuRow
          icon={Award}
          title={t('achievements.title')}
          value={t('common.progress', { value: unlockedCount, total: achievements.length })}
          onPress={() => router.push('/settings/achievements')}
        />
      </ListCard>
    </Field>
  );
}

export function SettingsScreen() {
  const t = useTranslate();
  const { version } = useServices().device.application;
  const { flag, name } = LANGUAGE_INFO[useCollection('settings').language];
  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <WeekSection />
      <PrivacySection />
      <DataSection />
      <Field isInset label={t('settings.app')}>
        <ListCard>
          <MenuRow
            icon={Languages}
            title={t('settings.language')}
            value={`${flag} ${name}`}
            onPress={() => router.push('/settings/language')}
          />
          <MenuRow
            icon={LayoutGrid}
            title={t('widgets.help')}
            onPress={() => router.push('/settings/widgets')}
          />
        </ListCard>
      </Field>
      <Text variant="caption" color="textMuted" align="center">
        {`${t('settings.version', { version })}\n${t('settings.promise')}`}
      </Text>
    </Screen>
  );
}
