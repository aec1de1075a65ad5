import { StyleSheet } from 'react-native';

import { type DayKey, getFreeMinutes } from '@/domain/plan';
import type { ActivityMinutes } from '@/domain/schemas';
import { useTranslate } from '@/i18n/useTranslate';
import { Card } from '@/ui/Card';
import { Donut } from '@/ui/Donut';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';
import { useIsCompact } from '@/ui/layoutMode';

import { getDaySegments, openSegment, useDayDescription } from './daySegments';
import { DonutCaption } from './DonutCaption';
import { useCollection } from './services';
import { useFormatters } from './useFormatters';

interface DayDonutCardProps {
  title: string;
  items: readonly ActivityMinutes[];
  day: DayKey;
}

/** One of two cards in a row. */
export function DayDonutCard({ title, items, day }: DayDonutCardProps) {
  const t = useTranslate();
  const { formatDuration } = useFormatters();
  const activities = useCollection('activities');
  const isCompact = useIsCompact();
  const description = useDayDescription(title, items);
  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong" align="center">
        {title}
      </Text>
      <Donut
        segments={getDaySegments(items, activities)}
        size={isCompact ? 122 : 142}
        label={description}
        onPressSegment={(key) => openSegment(key, day)}
      >
        <DonutCaption
          value={formatDuration(getFreeMinutes(items))}
          caption={t('common.free')}
          isSmall={isCompact}
        />
      </Donut>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
});
