import { StyleSheet, View } from 'react-native';

import { MINUTES_PER_HOUR } from '@/domain/dates';
import type { WeekReport } from '@/domain/review';
import { useFormatters } from '@/features/shared/useFormatters';
import { useTranslate } from '@/i18n/useTranslate';
import { VerticalBar } from '@/ui/Bars';
import { Card } from '@/ui/Card';
import { Dot } from '@/ui/Icon';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { RADII, SPACING, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useIsCompact } from '@/ui/layoutMode';

const PLOT_HEIGHT = 136;
const SCALE_HEADROOM = 1.08;

interface WeekColumnProps {
  week: WeekReport;
  scaleMinutes: number;
  isSelected: boolean;
  onSelect: () => void;
}

function WeekColumn({ week, scaleMinutes, isSelected, onSelect }: WeekColumnProps) {
  const t = useTranslate();
  const colors = useColors();
  const { formatDateRange, formatNumber, formatWeeklyFree } = useFormatters();
  const barWidth = useIsCompact() ? 12 : 16;
  const { hasData, confirmedDayCount, plannedFreeMinutes, projectedFreeMinutes, goalHours } = week;
  const getBottom = (minutes: number) => (minutes / scaleMinutes) * PLOT_HEIGHT;
  const summary = [
    t('common.freeDuration', { duration: formatWeeklyFree(projectedFreeMinutes) }),
    t('common.plannedDuration', { duration: formatWeeklyFree(plannedFreeMinutes) }),
    t('review.confirmedDays', { count: confirmedDayCount }),
  ];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDateRange(week.range)}: ${hasData ? summary.join(', ') : t('review.noData')}`}
      disabled={!hasData}
      style={[styles.column, { backgroundColor: isSelected ? colors.accentMuted : colors.surface }]}
      onPress={onSelect}
    >
      <View style={styles.plot}>
        {hasData ? (
          <>
            <VerticalBar
              fraction={projectedFreeMinutes / scaleMinutes}
              width={barWidth}
              color={confirmedDayCount > 0 ? colors.freeTime : colors.border}
            />
            {goalHours > 0 && (
              <View
                style={[
                  styles.goalLine,
                  {
                    bottom: getBottom(goalHours * MINUTES_PER_HOUR),
                    backgroundColor: colors.warning,
                  },
                ]}
              />
            )}
            <View
              style={[
                styles.planTick,
                {
                  bottom: getBottom(plannedFreeMinutes),
                  width: barWidth,
                  backgroundColor: colors.text,
                },
              ]}
            />
          </>
        ) : (
          <View
            style={[
              styles.placeholder,
              { width: barWidth, height: barWidth, backgroundColor: colors.surfaceMuted },
            ]}
          />
        )}
      </View>
      <Text variant="label" color={isSelected ? 'accent' : 'textMuted'} maxFontSizeMultiplier={1.1}>
        {hasData ? formatNumber(confirmedDayCount) : '–'}
      </Text>
    </Touchable>
  );
}

function ChartLegend({ hasGoal }: { hasGoal: boolean }) {
  const t = useTranslate();
  const colors = useColors();
  const items = [
    { label: t('review.actual'), symbol: <Dot color={colors.freeTime} /> },
    {
      label: t('review.planned'),
      symbol: <View style={[styles.planSymbol, { backgroundColor: colors.text }]} />,
    },
    ...(hasGoal
      ? [
          {
            label: t('review.goal'),
            symbol: <View style={[styles.goalSymbol, { backgroundColor: colors.warning }]} />,
          },
        ]
      : []),
  ];
  return (
    <Row aria-hidden wrap gap="md">
      {items.map(({ label, symbol }) => (
        <Row key={label} style={styles.legendItem}>
          {symbol}
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

interface WeekChartProps {
  weeks: readonly WeekReport[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function WeekChart({ weeks, selectedIndex, onSelect }: WeekChartProps) {
  const t = useTranslate();
  const { formatDate } = useFormatters();
  const weeksWithData = weeks.filter((week) => week.hasData);
  const values = weeksWithData.flatMap((week) => [
    week.plannedFreeMinutes,
    week.projectedFreeMinutes,
    week.goalHours * MINUTES_PER_HOUR,
  ]);
  const scaleMinutes = Math.max(1, ...values) * SCALE_HEADROOM;
  return (
    <Card>
      <Column gap="xs">
        <Text variant="heading" role="heading">
          {t('review.chartTitle')}
        </Text>
        <ChartLegend hasGoal={weeksWithData.some((week) => week.goalHours > 0)} />
      </Column>
      <Row role="radiogroup" style={styles.columns}>
        {weeks.map((week, index) => (
          <WeekColumn
            key={week.range.from}
            week={week}
            scaleMinutes={scaleMinutes}
            isSelected={index === selectedIndex}
            onSelect={() => onSelect(index)}
          />
        ))}
      </Row>
      <Row aria-hidden justify="space-between" style={styles.axis}>
        <Text variant="label" color="textMuted">
          {weeks[0] && formatDate(weeks[0].range.from, 'dayMonth')}
        </Text>
        <Text variant="label" color="textMuted">
          {t('review.thisWeek')}
        </Text>
      </Row>
      <Text variant="caption" color="textMuted">
        {t(weeksWithData.length > 1 ? 'review.chartHint' : 'review.firstWeekHint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { marginHorizontal: -SPACING.xs },
  column: { flex: 1, alignItems: 'center', gap: 6, paddingVertical: 6, borderRadius: RADII.tile },
  plot: { alignSelf: 'stretch', alignItems: 'center', height: PLOT_HEIGHT },
  placeholder: { marginTop: 'auto', borderRadius: RADII.full },
  goalLine: { position: 'absolute', left: 0, right: 0, height: 1.5 },
  planTick: { position: 'absolute', height: 3, marginBottom: -1.5, borderRadius: 2 },
  axis: { marginTop: -SPACING.sm },
  legendItem: { gap: 6 },
  planSymbol: { width: 12, height: 3, borderRadius: 2 },
  goalSymbol: { width: 16, height: 1.5 },
});
