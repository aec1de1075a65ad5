import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CheckInDraftItem } from '@/domain/checkIns';
import { MINUTES_PER_DAY } from '@/domain/dates';
import { DELTA_STEP_MINUTES } from '@/domain/delta';
import { useDescribeChoice } from '@/features/shared/activityOptions';
import { DurationField } from '@/features/shared/DurationField';
import { useFormatters } from '@/features/shared/useFormatters';
import { useStepperLabels } from '@/features/shared/useStepperLabels';
import { useTranslate } from '@/i18n/useTranslate';
import { Dot } from '@/ui/Icon';
import { Column, Row } from '@/ui/Stack';
import { Stepper } from '@/ui/Stepper';
import { Text } from '@/ui/Text';
import { SIZES, SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

/** While `isInvalid`, the typed text is no valid duration and `minutes` holds the last valid one. */
export type CheckInFormItem = CheckInDraftItem & { isInvalid?: boolean };

interface CheckInRowProps {
  item: CheckInFormItem;
  onChange: (item: CheckInFormItem, minutes: number | null) => void;
}

export function CheckInRow({ item, onChange }: CheckInRowProps) {
  const { activity, minutes, plannedMinutes, loggedMinutes, isInvalid } = item;
  const [isTyping, setIsTyping] = useState(false);
  const t = useTranslate();
  const { formatDuration } = useFormatters();
  const { name, color } = useDescribeChoice()(activity);
  const stepperLabels = useStepperLabels(name);
  const planText =
    plannedMinutes > 0
      ? t('common.plannedDuration', { duration: formatDuration(plannedMinutes) })
      : t('log.unplanned');
  const isAtLoggedLimit = loggedMinutes > 0 && minutes === loggedMinutes;
  return (
    <Row wrap justify="flex-end" style={styles.row}>
      <Row accessible gap="sm" style={styles.name}>
        <Dot color={color} isHollow={activity.kind !== 'existing'} />
        <Column fill>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" color="textMuted">
            {isAtLoggedLimit
              ? t('checkIn.logged', { duration: formatDuration(loggedMinutes) })
              : planText}
          </Text>
        </Column>
      </Row>
      {isTyping ? (
        <View style={styles.field}>
          <DurationField
            isInitiallyTyping
            label={name}
            minutes={isInvalid ? null : minutes}
            min={loggedMinutes}
            onChange={(nextMinutes) => onChange(item, nextMinutes)}
          />
        </View>
      ) : (
        <Stepper
          {...stepperLabels}
          isSmall
          value={minutes}
          min={loggedMinutes}
          max={MINUTES_PER_DAY}
          step={DELTA_STEP_MINUTES}
          formatValue={formatDuration}
          onChange={(nextMinutes) => onChange(item, nextMinutes)}
        >
          <Touchable
            aria-label={`${name}: ${formatDuration(minutes)}. ${t('common.tapToType')}`}
            style={styles.value}
            onPress={() => setIsTyping(true)}
          >
            <Text
              variant="bodyStrong"
              align="center"
              color={minutes > plannedMinutes ? 'warning' : 'text'}
            >
              {formatDuration(minutes)}
            </Text>
          </Touchable>
        </Stepper>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: 6 },
  name: { flexGrow: 1, flexBasis: 130 },
  value: { justifyContent: 'center', minWidth: 80, minHeight: SIZES.target },
  field: { width: '100%' },
});
