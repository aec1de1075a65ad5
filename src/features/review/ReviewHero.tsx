import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { DAYS_PER_WEEK } from '@/domain/dates';
import type { WeekReport } from '@/domain/review';
import { useFormatters } from '@/features/shared/useFormatters';
import { useTranslate } from '@/i18n/useTranslate';
import { HeroCard } from '@/ui/Card';
import { Figure } from '@/ui/Figure';
import { Icon, type IconComponent } from '@/ui/Icon';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { RADII, SIZES, SPACING, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

function ArrowButton({
  icon,
  label,
  onPress,
}: {
  icon: IconComponent;
  label: string;
  onPress: (() => void) | null;
}) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={!onPress}
      style={[styles.arrow, { backgroundColor: colors.heroTrack }, !onPress && styles.disabled]}
      onPress={onPress}
    >
      <Icon icon={icon} color="onHero" />
    </Touchable>
  );
}

interface ReviewHeroProps {
  week: WeekReport;
  isCurrentWeek: boolean;
  /** `null` disables the button. */
  onPrevious: (() => void) | null;
  onNext: (() => void) | null;
}

export function ReviewHero({ week, isCurrentWeek, onPrevious, onNext }: ReviewHeroProps) {
  const t = useTranslate();
  const { formatDateRange, formatHours, formatWeeklyFree } = useFormatters();
  const { confirmedDayCount, goalHours } = week;
  const isOpen = isCurrentWeek && confirmedDayCount < DAYS_PER_WEEK;
  const daysText = t('review.confirmedDays', { count: confirmedDayCount });
  return (
    <HeroCard style={styles.card}>
      <Row gap="sm">
        <Column fill>
          <Text variant="heading" color="onHero">
            {formatDateRange(week.range)}
          </Text>
          <Text variant="bodyStrong" color="onHeroMuted">
            {t(isOpen ? 'review.onTrackFor' : 'common.freeTime')}
          </Text>
        </Column>
        <ArrowButton icon={ChevronLeft} label={t('review.previousWeek')} onPress={onPrevious} />
        <ArrowButton icon={ChevronRight} label={t('review.nextWeek')} onPress={onNext} />
      </Row>
      <Row accessible justify="space-between" gap="sm">
        <Figure text={formatWeeklyFree(week.projectedFreeMinutes)} color="freeTime" />
        <Column align="flex-end" style={styles.targets}>
          <Text variant="captionStrong" color="onHero" align="right">
            {t('common.plannedDuration', { duration: formatWeeklyFree(week.plannedFreeMinutes) })}
          </Text>
          {goalHours > 0 && (
            <Text variant="caption" color="onHeroMuted" align="right">
              {t('goal.label', { hours: formatHours(goalHours) })}
            </Text>
          )}
        </Column>
      </Row>
      <Text variant="caption" color="onHeroMuted">
        {confirmedDayCount < DAYS_PER_WEEK
          ? `${daysText} · ${t('review.restAsPlanned')}`
          : daysText}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  arrow: {
    width: SIZES.target,
    height: SIZES.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  disabled: { opacity: 0.35 },
  targets: { maxWidth: '42%' },
});
