import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { getIsoWeekday, listIsoWeekdays } from '@/domain/dates';
import {
  getDayType,
  getFreeMinutes,
  getGoalProgress,
  getWeeklyFreeMinutes,
  type Plan,
} from '@/domain/plan';
import { useCollection, useToday } from '@/features/shared/services';
import { useFormatters } from '@/features/shared/useFormatters';
import { describeGoal } from '@/i18n/goalText';
import { useTranslate } from '@/i18n/useTranslate';
import { ProgressBar, VerticalBar } from '@/ui/Bars';
import { HeroCard } from '@/ui/Card';
import { Figure } from '@/ui/Figure';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { SIZES, SPACING, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useIsCompact } from '@/ui/layoutMode';

/** The bar of the freest day fills this fraction of its track. */
const MAX_BAR_FRACTION = 0.8;

/** Decorative: the two donuts give the same figures to a screen reader. */
function WeekBars({ plan }: { plan: Plan }) {
  const colors = useColors();
  const { formatWeekday } = useFormatters();
  const { weekStart } = useCollection('settings');
  const todayIsoWeekday = getIsoWeekday(useToday());
  const barWidth = useIsCompact() ? 10 : 14;
  const maxMinutes = Math.max(1, getFreeMinutes(plan.weekday), getFreeMinutes(plan.weekend));
  return (
    <Row aria-hidden gap="xs">
      {listIsoWeekdays(weekStart).map((isoWeekday) => {
        const freeMinutes = getFreeMinutes(plan[getDayType(isoWeekday, plan.weekendDays)]);
        return (
          <Column key={isoWeekday} align="center" gap="xs">
            <View style={styles.bar}>
              <VerticalBar
                fraction={(freeMinutes / maxMinutes) * MAX_BAR_FRACTION}
                width={barWidth}
                color={colors.freeTime}
                trackColor={colors.heroTrack}
              />
            </View>
            <Text
              variant="label"
              color={isoWeekday === todayIsoWeekday ? 'onHero' : 'onHeroMuted'}
              maxFontSizeMultiplier={1}
            >
              {formatWeekday(isoWeekday, 'narrow')}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

export function WeekHero({ plan }: { plan: Plan }) {
  const t = useTranslate();
  const colors = useColors();
  const formatters = useFormatters();
  const progress = getGoalProgress(plan);
  const { goalLabel, goalStatus } = describeGoal(progress, t, formatters);
  return (
    <HeroCard style={styles.card}>
      <Row justify="space-between" gap="sm">
        <Column accessible fill>
          <Text variant="bodyStrong" color="onHeroMuted">
            {t('overview.freePerWeek')}
          </Text>
          <Figure text={formatters.formatWeeklyFree(getWeeklyFreeMinutes(plan))} color="onHero" />
        </Column>
        <WeekBars plan={plan} />
      </Row>
      <Touchable style={styles.goal} onPress={() => router.push('/goal')}>
        <ProgressBar
          fraction={progress?.fraction ?? 0}
          color={colors.freeTime}
          trackColor={colors.heroTrack}
        />
        <Row wrap justify="space-between" gap="sm">
          <Text variant="caption" color="onHeroMuted">
            {goalLabel}
          </Text>
          <Text variant="captionStrong" color={progress ? 'onHero' : 'freeTime'}>
            {progress ? goalStatus : t('goal.set')}
          </Text>
        </Row>
      </Touchable>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  bar: { height: 58 },
  goal: { justifyContent: 'flex-end', gap: 10, minHeight: SIZES.target },
});
