import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import type { IsoDate } from '@/domain/dates';
import { type DayReport, isConfirmed } from '@/domain/dayReport';
import { getIntervalMinutes } from '@/domain/intervals';
import { buildTimeline, type TimelineItem } from '@/domain/timeline';
import { ActivityRow } from '@/features/shared/ActivityRow';
import { useFormatters } from '@/features/shared/useFormatters';
import { useIntervalText } from '@/features/shared/useIntervalText';
import { useTranslate } from '@/i18n/useTranslate';
import { Icon } from '@/ui/Icon';
import { ListCard, ListRow } from '@/ui/List';
import { RADII, SIZES, useColors } from '@/ui/theme';

function TimelineRow({ date, item }: { date: IsoDate; item: TimelineItem }) {
  const t = useTranslate();
  const colors = useColors();
  const { formatDuration } = useFormatters();
  const { entry, startTime, zoneOffset } = item;
  const timeText = useIntervalText()(item, zoneOffset);
  const minutes = getIntervalMinutes(item);
  if (entry) {
    return (
      <ActivityRow
        isValueStrong
        activityId={entry.activityId}
        subtitle={
          entry.source === 'manual' ? timeText : `${timeText} · ${t(`log.source.${entry.source}`)}`
        }
        value={formatDuration(minutes)}
        onPress={() => router.push({ pathname: '/entry', params: { date, entryId: entry.id } })}
      />
    );
  }
  const tile = (
    <View style={[styles.gapTile, { borderColor: colors.textMuted }]}>
      <Icon icon={Plus} color="textMuted" />
    </View>
  );
  return (
    <ListRow
      isValueStrong
      leading={tile}
      title={t('log.unlogged')}
      titleColor="textMuted"
      subtitle={timeText}
      value={formatDuration(minutes)}
      accessibilityHint={t('log.addEntry')}
      onPress={() =>
        router.push({
          pathname: '/entry',
          params: { date, startTime, minutes, zoneOffset: zoneOffset ?? '' },
        })
      }
    />
  );
}

/** On a confirmed date the time between the entries is accounted for, so it shows no gaps. */
export function Timeline({ report }: { report: DayReport }) {
  const { date, entries } = report;
  const items = buildTimeline(entries).filter(
    (item) => item.entry !== null || !isConfirmed(report),
  );
  return (
    <ListCard>
      {items.map((item) => (
        <TimelineRow key={item.entry?.id ?? item.startTime} date={date} item={item} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  gapTile: {
    width: SIZES.tile,
    height: SIZES.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADII.tile,
  },
});
