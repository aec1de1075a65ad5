import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import {
  type DateRange,
  DAYS_PER_WEEK,
  getIsoWeekday,
  type IsoDate,
  listDates,
  shiftDate,
  toLocalDate,
} from '@/domain/dates';
import { useToday } from '@/features/shared/services';
import { useFormatters } from '@/features/shared/useFormatters';
import { useTranslate } from '@/i18n/useTranslate';
import { usePlayHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { RADII, SPACING, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

const SWIPE_DISTANCE = 24;

interface DayButtonProps {
  date: IsoDate;
  isSelected: boolean;
  isConfirmed: boolean;
  onSelect: (date: IsoDate) => void;
}

function DayButton({ date, isSelected, isConfirmed, onSelect }: DayButtonProps) {
  const t = useTranslate();
  const colors = useColors();
  const { formatDate, formatNumber, formatWeekday } = useFormatters();
  const playHaptic = usePlayHaptic();
  const restingColor = useToday() === date ? 'accent' : 'text';
  const dateText = formatDate(date, 'long');
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isConfirmed ? `${dateText}, ${t('checkIn.confirmed')}` : dateText}
      style={[styles.day, { backgroundColor: isSelected ? colors.text : colors.background }]}
      onPress={() => {
        playHaptic('tick');
        onSelect(date);
      }}
    >
      <Text
        variant="caption"
        color={isSelected ? 'background' : 'textMuted'}
        maxFontSizeMultiplier={1.3}
      >
        {formatWeekday(getIsoWeekday(date), 'narrow')}
      </Text>
      <Text
        variant="heading"
        color={isSelected ? 'background' : restingColor}
        maxFontSizeMultiplier={1.3}
      >
        {formatNumber(toLocalDate(date).getDate())}
      </Text>
      {isConfirmed && (
        <View
          style={[styles.badge, { backgroundColor: colors.accent, borderColor: colors.background }]}
        >
          <Icon icon={Check} color="onAccent" size={10} />
        </View>
      )}
    </Touchable>
  );
}

interface WeekStripProps {
  week: DateRange;
  selectedDate: IsoDate;
  confirmedDates: readonly IsoDate[];
  onSelect: (date: IsoDate) => void;
}

/** The days of one week. A horizontal swipe moves by a week, as the date picker also can. */
export function WeekStrip({ week, selectedDate, confirmedDates, onSelect }: WeekStripProps) {
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) =>
      onSelect(shiftDate(selectedDate, translationX > 0 ? -DAYS_PER_WEEK : DAYS_PER_WEEK)),
    );
  return (
    <GestureDetector gesture={swipeGesture}>
      <View role="radiogroup" collapsable={false} style={styles.strip}>
        {listDates(week).map((date) => (
          <DayButton
            key={date}
            date={date}
            isSelected={date === selectedDate}
            isConfirmed={confirmedDates.includes(date)}
            onSelect={onSelect}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: SPACING.xs },
  day: { flex: 1, maxWidth: 48, alignItems: 'center', paddingVertical: 9, borderRadius: 20 },
  badge: {
    position: 'absolute',
    bottom: -11,
    width: 19,
    height: 19,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.full,
  },
});
