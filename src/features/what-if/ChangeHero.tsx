import { useTranslation } from 'react-i18next';

import { WEEKS_PER_YEAR } from '@/domain/dates';
import { HeroCard } from '@/ui/Card';
import { Figure } from '@/ui/Figure';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { useFormatters } from '@/features/shared/useFormatters';

interface ChangeHeroProps {
  weeklyFreeMinutesBefore: number;
  weeklyFreeMinutesAfter: number;
}

/** The effect of a change on the free time of a week and of a year. */
export function ChangeHero({ weeklyFreeMinutesBefore, weeklyFreeMinutesAfter }: ChangeHeroProps) {
  const { t } = useTranslation();
  const { formatDuration, formatWeeklyDelta, formatWeeklyFree } = useFormatters();
  const freedMinutes = weeklyFreeMinutesAfter - weeklyFreeMinutesBefore;
  return (
    <HeroCard accessible style={{ gap: 0 }}>
      <Text variant="bodyStrong" color="onHeroMuted">
        {t(freedMinutes < 0 ? 'whatIf.wouldCost' : 'whatIf.wouldGain')}
      </Text>
      <Figure
        text={formatWeeklyDelta(freedMinutes)}
        color={freedMinutes > 0 ? 'freeTime' : 'onHero'}
      />
      <Row justify="space-between" align="flex-end" gap="md">
        <Text color="onHeroMuted">
          {t('whatIf.perYear', {
            duration: formatDuration(Math.abs(freedMinutes) * WEEKS_PER_YEAR),
          })}
        </Text>
        <Column align="flex-end">
          <Text variant="caption" color="onHeroMuted">
            {t('whatIf.now', { hours: formatWeeklyFree(weeklyFreeMinutesBefore) })}
          </Text>
          <Text variant="figure" color="onHero">
            {t('common.freeDuration', { duration: formatWeeklyFree(weeklyFreeMinutesAfter) })}
          </Text>
        </Column>
      </Row>
    </HeroCard>
  );
}
