import { router } from 'expo-router';

import { getRecoverableTime } from '@/domain/comparison';
import { useGetAppearance } from '@/features/shared/activityAppearance';
import { CalloutCard } from '@/features/shared/CalloutCard';
import { useData } from '@/features/shared/services';
import { useFormatters } from '@/features/shared/useFormatters';
import { joinUnbreakable } from '@/i18n/formatters';
import { useTranslate } from '@/i18n/useTranslate';

export function WinBackCard() {
  const t = useTranslate();
  const { formatWeeklyAmount } = useFormatters();
  const getAppearance = useGetAppearance();
  const { source, minutes, largestActivityId } = getRecoverableTime(useData());
  if (minutes === 0 || largestActivityId === null) return null;
  return (
    <CalloutCard
      title={t('overview.winBack', { duration: joinUnbreakable([formatWeeklyAmount(minutes)]) })}
      subtitle={t('overview.winBackSource', { name: getAppearance(largestActivityId).name })}
      onPress={() => router.navigate(source === 'ideal' ? '/compare' : '/suggested-cuts')}
    />
  );
}
