import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { isPaused } from '@/domain/focusTime';
import type { FocusSession } from '@/domain/schemas';
import { useGetAppearance } from '@/features/shared/activityAppearance';
import { useFormatters } from '@/features/shared/useFormatters';
import { formatTimer } from '@/i18n/formatters';
import { useTranslate } from '@/i18n/useTranslate';
import { ProgressRing } from '@/ui/ProgressRing';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';

import { useElapsedSeconds } from './useElapsedSeconds';

const MAX_RING_SIZE = 300;
const SECONDS_PER_HOUR = 3600;

export function FocusTimer({ session }: { session: FocusSession }) {
  const t = useTranslate();
  const colors = useColors();
  const { formatDuration } = useFormatters();
  const { width, height } = useWindowDimensions();
  const { color } = useGetAppearance()(session.activityId);
  const elapsedSeconds = useElapsedSeconds(session);
  const { targetMinutes } = session;
  const size = Math.min(MAX_RING_SIZE, width * 0.8, height * 0.4);
  // Without a target, the ring makes one turn an hour.
  const fraction = targetMinutes
    ? elapsedSeconds / (targetMinutes * 60)
    : (elapsedSeconds % SECONDS_PER_HOUR) / SECONDS_PER_HOUR;
  const fontSize = size * (elapsedSeconds < SECONDS_PER_HOUR ? 0.21 : 0.16);

  function getCaption(): string {
    if (isPaused(session)) return t('focus.paused');
    if (!targetMinutes) return t('focus.noTarget');
    const duration = formatDuration(targetMinutes);
    return t(fraction >= 1 ? 'focus.targetReached' : 'common.ofDuration', { duration });
  }

  return (
    <View accessible role="timer">
      <ProgressRing
        fraction={fraction}
        size={size}
        strokeWidth={size * 0.06}
        color={isPaused(session) ? colors.textMuted : color}
      >
        <Text
          variant="display"
          maxFontSizeMultiplier={1}
          style={[styles.time, { fontSize, lineHeight: fontSize * 1.2 }]}
        >
          {formatTimer(elapsedSeconds * 1000)}
        </Text>
        <Text color="textMuted" align="center" maxFontSizeMultiplier={1.4}>
          {getCaption()}
        </Text>
      </ProgressRing>
    </View>
  );
}

export function CompactTimer({ session }: { session: FocusSession }) {
  const elapsedSeconds = useElapsedSeconds(session);
  return (
    <Text variant="heading" color="onHero" style={styles.time}>
      {formatTimer(elapsedSeconds * 1000)}
    </Text>
  );
}

const styles = StyleSheet.create({ time: { flexShrink: 0, fontVariant: ['tabular-nums'] } });
