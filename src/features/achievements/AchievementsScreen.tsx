import Lock from 'lucide-react-native/icons/lock';
import Shapes from 'lucide-react-native/icons/shapes';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';

import { getAchievementProgress } from '@/domain/achievements';
import { CATEGORY_COLORS } from '@/domain/categories';
import { toIsoDate } from '@/domain/dates';
import { type Achievement, ACHIEVEMENT_KINDS } from '@/domain/schemas';
import { useData, useToday } from '@/features/shared/services';
import { StackHeader } from '@/features/shared/StackHeader';
import { useFormatters } from '@/features/shared/useFormatters';
import { useTranslate } from '@/i18n/useTranslate';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { useIsCompact } from '@/ui/layoutMode';
import { ProgressRing } from '@/ui/ProgressRing';
import { Screen } from '@/ui/Screen';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { COLORS, RADII, SPACING } from '@/ui/theme';

const RING_WIDTH = 6;

const APPEARANCES = {
  activities: { icon: Shapes, color: CATEGORY_COLORS.chores },
  focus: { icon: Timer, color: CATEGORY_COLORS.study },
  weekly_goal: { icon: Trophy, color: COLORS.light.accent },
};

function Badge({
  badge: { kind, threshold, unlockedAt },
  progress,
}: {
  badge: Achievement;
  progress: number;
}) {
  const t = useTranslate();
  const { formatDate } = useFormatters();
  const size = useIsCompact() ? 64 : 76;
  const { icon, color } = APPEARANCES[kind];
  const name = t(`achievements.badge.${kind}`, { count: threshold });
  const detail = unlockedAt
    ? formatDate(toIsoDate(Date.parse(unlockedAt)), 'medium')
    : t('common.progress', { value: Math.min(progress, threshold), total: threshold });
  return (
    <Column
      accessible
      role="img"
      aria-label={t(unlockedAt ? 'achievements.unlockedLabel' : 'achievements.lockedLabel', {
        name,
        detail,
      })}
      align="center"
      gap="sm"
      style={styles.badge}
    >
      {unlockedAt ? (
        <View style={[styles.medal, { width: size, height: size, backgroundColor: `${color}B8` }]}>
          <View style={[styles.medalCenter, { backgroundColor: color }]}>
            <Icon icon={icon} color="onActivity" size={32} />
          </View>
        </View>
      ) : (
        <ProgressRing
          fraction={progress / threshold}
          size={size}
          strokeWidth={RING_WIDTH}
          color={color}
        >
          <Icon icon={Lock} color="textMuted" size={24} />
        </ProgressRing>
      )}
      <Column>
        <Text variant="captionStrong" align="center">
          {name}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {detail}
        </Text>
      </Column>
    </Column>
  );
}

export function AchievementsScreen() {
  const t = useTranslate();
  const data = useData();
  const progress = getAchievementProgress(data, useToday());
  return (
    <Screen header={<StackHeader title={t('achievements.title')} />}>
      {ACHIEVEMENT_KINDS.map((kind) => (
        <Card key={kind}>
          <Text variant="heading" role="heading">
            {t(`achievements.kind.${kind}`)}
          </Text>
          <Row align="flex-start" style={styles.badges}>
            {data.achievements
              .filter((badge) => badge.kind === kind)
              .map((badge) => (
                <Badge key={badge.id} badge={badge} progress={progress[kind]} />
              ))}
          </Row>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  badges: { marginHorizontal: -SPACING.md },
  badge: { width: '33.3%', paddingHorizontal: 2 },
  medal: { padding: RING_WIDTH, borderRadius: RADII.full },
  medalCenter: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
