import { StyleSheet, View } from 'react-native';

import { MINUTES_PER_WEEK } from '@/domain/dates';
import {
  getActivityMinutes,
  getFreeMinutes,
  getWeeklyFreeMinutes,
  listWeeklyActivityMinutes,
  type Plan,
} from '@/domain/plan';
import { useGetAppearance } from '@/features/shared/activityAppearance';
import { openActivity } from '@/features/shared/navigation';
import { useDayMinutesTexts } from '@/features/shared/useDayMinutesTexts';
import { useFormatters } from '@/features/shared/useFormatters';
import { joinUnbreakable } from '@/i18n/formatters';
import { useTranslate } from '@/i18n/useTranslate';
import { SectionHeader } from '@/ui/Card';
import { Dot } from '@/ui/Icon';
import { ListCard } from '@/ui/List';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { SPACING, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface LegendRowProps {
  /** `null` for the free time. */
  activityId: string | null;
  name: string;
  color: string;
  weekText: string;
  dayTexts: readonly string[];
}

function LegendRow({ activityId, name, color, weekText, dayTexts }: LegendRowProps) {
  const textColor = activityId === null ? 'accent' : 'text';
  const content = (
    <>
      <Dot color={color} />
      <Column fill>
        <Row justify="space-between" align="flex-start" gap="md">
          <Text variant="bodyStrong" color={textColor}>
            {name}
          </Text>
          <Text variant="bodyStrong" color={textColor} style={styles.value}>
            {weekText}
          </Text>
        </Row>
        <Text variant="caption" color="textMuted">
          {joinUnbreakable(dayTexts, ' · ')}
        </Text>
      </Column>
    </>
  );
  if (activityId === null)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable style={styles.row} onPress={() => openActivity(activityId)}>
      {content}
    </Touchable>
  );
}

export function Legend({ plan }: { plan: Plan }) {
  const t = useTranslate();
  const colors = useColors();
  const { formatDuration, formatWeeklyFree } = useFormatters();
  const getAppearance = useGetAppearance();
  const getDayMinutesTexts = useDayMinutesTexts(formatDuration);
  return (
    <>
      <SectionHeader
        title={t('overview.legendTitle')}
        detail={t('common.ofDuration', { duration: formatDuration(MINUTES_PER_WEEK) })}
      />
      <ListCard>
        {listWeeklyActivityMinutes(plan).map(({ activityId, minutes }) => {
          const { name, color } = getAppearance(activityId);
          return (
            <LegendRow
              key={activityId}
              activityId={activityId}
              name={name}
              color={color}
              weekText={formatDuration(minutes)}
              dayTexts={getDayMinutesTexts((dayType) =>
                getActivityMinutes(plan[dayType], activityId),
              )}
            />
          );
        })}
        <LegendRow
          activityId={null}
          name={t('common.freeTime')}
          color={colors.freeTime}
          weekText={formatWeeklyFree(getWeeklyFreeMinutes(plan))}
          dayTexts={getDayMinutesTexts((dayType) => getFreeMinutes(plan[dayType]))}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 11 },
  value: { flexShrink: 0 },
});
