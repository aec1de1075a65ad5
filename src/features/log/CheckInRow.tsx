import { StyleSheet } from 'react-native';

import type { CheckInDraftItem } from '@/domain/checkIns';
import { MINUTES_PER_DAY } from '@/domain/dates';
import { DELTA_STEP_MINUTES } from '@/domain/delta';
import { useDescribeChoice } from '@/features/shared/activityOptions';
import { useFormatters } from '@/features/shared/useFormatters';
import { useStepperLabels } from '@/features/shared/useStepperLabels';
import { useTranslate } from '@/i18n/useTranslate';
import { Dot } from '@/ui/Icon';
import { Column, Row } from '@/ui/Stack';
import { Stepper } from '@/ui/Stepper';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

interface CheckInRowProps {
  item: CheckInDraftItem;
  onChange: (item: CheckInDraftItem, minutes: number) => void;
}

export function CheckInRow({ item, onChange }: CheckInRowProps) {
  const { activity, minutes, plannedMinutes, loggedMinutes } = item;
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
        <Text
          variant="bodyStrong"
          align="center"
          color={minutes > plannedMinutes ? 'warning' : 'text'}
          style={styles.value}
        >
          {formatDuration(minutes)}
        </Text>
      </Stepper>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: 6 },
  name: { flexGrow: 1, flexBasis: 130 },
  value: { minWidth: 80 },
});
