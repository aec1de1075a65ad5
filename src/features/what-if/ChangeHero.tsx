import { StyleSheet } from 'react-native';

import { WEEKS_PER_YEAR } from '@/domain/dates';
import { HeroCard } from '@/ui/Card';
import { Figure } from '@/ui/Figure';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { useFormatters } from '@/features/shared/useFormatters';
import { useTranslate } from '@/i18n/useTranslate';
import { SPACING } from '@/ui/theme';
import { useIsCompact } from '@/ui/layoutMode';

interface ChangeHeroProps {
  weeklyFreeMinutesBefore: number;
  weeklyFreeMinutesAfter: number;
}

/** The effect of a change on the free time of a week and of a year. */
export function ChangeHero({ weeklyFreeMinutesBefore, weeklyFreeMinutesAfter }: ChangeHeroProps) {
  const t = useTranslate();
  const isCompact = useIsCompact();
  const { formatWeeklyAmount, formatWeeklyDelta, formatWeeklyFree } = useFormatters();
  const freedMinutes = weeklyFreeMinutesAfter - weeklyFreeMinutesBefore;
  return (
    <HeroCard accessible style={styles.card}>
      <Text variant="bodyStrong" color="onHeroMuted">
        {t(freedMinutes < 0 ? 'whatIf.wouldCost' : 'whatIf.wouldGain')}
      </Text>
      <Row justify="space-between" gap="sm">
        <Figure
          text={formatWeeklyDelta(freedMinutes)}
          color={freedMinutes > 0 ? 'freeTime' : 'onHero'}
        />
        <Column align="flex-end" style={styles.totals}>
          <Text variant="caption" color="onHeroMuted" align="right">
            {t('whatIf.now', { hours: formatWeeklyFree(weeklyFreeMinutesBefore) })}
          </Text>
          <Text variant={isCompact ? 'bodyStrong' : 'figure'} color="onHero" align="right">
            {t('common.freeDuration', { duration: formatWeeklyFree(weeklyFreeMinutesAfter) })}
          </Text>
        </Column>
      </Row>
      <Text variant={isCompact ? 'caption' : 'body'} color="onHeroMuted">
        {t('whatIf.perYear', {
          duration: formatWeeklyAmount(Math.abs(freedMinutes) * WEEKS_PER_YEAR),
        })}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.lg },
  totals: { maxWidth: '48%' },
});
