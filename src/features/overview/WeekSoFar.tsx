import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { getIsoWeekday, getWeekRange, toLocalDate } from '@/domain/dates';
import { type DayReport, isConfirmed } from '@/domain/dayReport';
import { buildWeekReport, getEstimatedFreeMinutes, type WeekReport } from '@/domain/review';
import { MenuRow } from '@/features/shared/MenuRow';
import { openLog } from '@/features/shared/navigation';
import { useCollection, useToday } from '@/features/shared/services';
import { useFormatters } from '@/features/shared/useFormatters';
import { useNow } from '@/features/shared/useNow';
import { useReportSource } from '@/features/shared/useReportSource';
import { useTranslate } from '@/i18n/useTranslate';
import { Card, SectionHeader } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Divider, List, ListRow } from '@/ui/List';
import { Skeleton } from '@/ui/Skeleton';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { RADII, SPACING, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

function DayMarker({ day }: { day: DayReport }) {
  const t = useTranslate();
  const colors = useColors();
  const { formatDate, formatNumber, formatWeekday } = useFormatters();
  const isToday = useToday() === day.date;
  const isDone = isConfirmed(day);
  const backgroundColor = isDone ? colors.accent : colors.surfaceMuted;
  return (
    <Touchable
      aria-label={`${formatDate(day.date, 'long')}, ${t(isDone ? 'checkIn.confirmed' : 'checkIn.notConfirmed')}`}
      style={styles.day}
      onPress={() => openLog(isToday ? undefined : day.date)}
    >
      <Text variant="label" color={isToday ? 'text' : 'textMuted'}>
        {formatWeekday(getIsoWeekday(day.date), 'narrow')}
      </Text>
      <View
        style={[
          styles.marker,
          { backgroundColor, borderColor: isToday && !isDone ? colors.text : backgroundColor },
        ]}
      >
        {isDone ? (
          <Icon icon={Check} color="onAccent" size={18} />
        ) : (
          <Text
            variant="captionStrong"
            color={isToday ? 'text' : 'textMuted'}
            maxFontSizeMultiplier={1.2}
          >
            {formatNumber(toLocalDate(day.date).getDate())}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

function EstimateRow({ week }: { week: WeekReport }) {
  const t = useTranslate();
  const { formatDuration } = useFormatters();
  const minutes = getEstimatedFreeMinutes(week, useNow());
  return (
    <ListRow
      title={t('overview.estimate')}
      subtitle={t('overview.estimateMethod')}
      value={formatDuration(minutes)}
    />
  );
}

function WeekCard({ week }: { week: WeekReport }) {
  const t = useTranslate();
  const { formatWeeklyFree } = useFormatters();
  return (
    <Card style={styles.card}>
      <Row accessible wrap justify="space-between" align="baseline" gap="sm">
        <Text variant="bodyStrong">{t('review.onTrackFor')}</Text>
        <Text variant="figure" color="accent">
          {formatWeeklyFree(week.projectedFreeMinutes)}
        </Text>
      </Row>
      <Row style={styles.days}>
        {week.days.map((day) => (
          <DayMarker key={day.date} day={day} />
        ))}
      </Row>
      <View>
        <Divider />
        <List>
          <EstimateRow week={week} />
          <MenuRow
            icon={ChartColumn}
            title={t('review.title')}
            onPress={() => router.push('/review')}
          />
        </List>
      </View>
    </Card>
  );
}

export function WeekSoFar() {
  const t = useTranslate();
  const range = getWeekRange(useToday(), useCollection('settings').weekStart);
  const source = useReportSource(range);
  const week = source && buildWeekReport(source, range);
  return (
    <>
      <SectionHeader
        title={t('overview.weekSoFar')}
        detail={week ? t('review.confirmedDays', { count: week.confirmedDayCount }) : undefined}
      />
      {week ? <WeekCard week={week} /> : <Skeleton label={t('common.loading')} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 2 },
  days: { marginHorizontal: -SPACING.sm },
  day: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  marker: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.full,
  },
});
