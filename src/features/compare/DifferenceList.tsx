import { StyleSheet } from 'react-native';

import type { ActivityDifference } from '@/domain/comparison';
import { ActivityRow } from '@/features/shared/ActivityRow';
import { openActivity } from '@/features/shared/navigation';
import { useFormatters } from '@/features/shared/useFormatters';
import { useTranslate } from '@/i18n/useTranslate';
import { useIsCompact } from '@/ui/layoutMode';
import { ListCard } from '@/ui/List';
import { Pill } from '@/ui/Pill';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';

function DifferenceRow({ difference }: { difference: ActivityDifference }) {
  const { activityId, currentMinutes, idealMinutes, dailyDeltaMinutes, weeklyDeltaMinutes } =
    difference;
  const t = useTranslate();
  const { formatDailyDelta, formatDuration, formatWeeklyDelta } = useFormatters();
  const isCompact = useIsCompact();
  const rowProps = { activityId, onPress: () => openActivity(activityId) };
  if (dailyDeltaMinutes === 0) {
    const subtitle = formatDuration(currentMinutes);
    const value = t('compare.unchanged');
    return (
      <ActivityRow
        {...rowProps}
        {...(isCompact ? { subtitle: `${subtitle} · ${value}` } : { subtitle, value })}
      />
    );
  }
  const change = (
    <Column style={isCompact ? styles.stackedChange : styles.change}>
      <Pill
        tone={dailyDeltaMinutes < 0 ? 'accent' : 'neutral'}
        label={t('common.perDay', { duration: formatDailyDelta(dailyDeltaMinutes) })}
      />
      <Text variant="caption" color="textMuted" align="right">
        {t('common.perWeek', { duration: formatWeeklyDelta(weeklyDeltaMinutes) })}
      </Text>
    </Column>
  );
  return (
    <ActivityRow
      {...rowProps}
      subtitle={`${formatDuration(currentMinutes)} → ${formatDuration(idealMinutes)}`}
      {...(isCompact ? { detail: change } : { trailing: change })}
    />
  );
}

export function DifferenceList({ differences }: { differences: readonly ActivityDifference[] }) {
  if (differences.length === 0) return null;
  return (
    <ListCard>
      {differences.map((difference) => (
        <DifferenceRow key={difference.activityId} difference={difference} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  change: { alignItems: 'flex-end', gap: 2, maxWidth: '50%' },
  stackedChange: { alignItems: 'flex-start', gap: 2, marginTop: 4 },
});
