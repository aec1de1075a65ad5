import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { type DayReport, getUnloggedMinutes, isConfirmed } from '@/domain/dayReport';
import { PlanActualBars } from '@/features/shared/PlanActualBars';
import { useToday } from '@/features/shared/services';
import { useFormatters } from '@/features/shared/useFormatters';
import { useTranslate } from '@/i18n/useTranslate';
import { Button, ButtonRow } from '@/ui/Button';
import { Card, HeroCard } from '@/ui/Card';
import { Figure } from '@/ui/Figure';
import { Icon } from '@/ui/Icon';
import { Pill } from '@/ui/Pill';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { openCheckIn } from './useCheckIn';

export function ConfirmedDayCard({
  report,
  freeMinutes,
}: {
  report: DayReport;
  freeMinutes: number;
}) {
  const t = useTranslate();
  const { formatDuration } = useFormatters();
  return (
    <Touchable accessibilityHint={t('checkIn.edit')} onPress={() => openCheckIn(report.date)}>
      <HeroCard style={styles.hero}>
        <Row gap="md">
          <Column fill>
            <Text variant="bodyStrong" color="onHeroMuted">
              {t('checkIn.saved')}
            </Text>
            <Figure
              variant="title"
              color="freeTime"
              text={t('common.freeDuration', { duration: formatDuration(freeMinutes) })}
            />
            <Text variant="caption" color="onHeroMuted">
              {t('common.plannedFree', { duration: formatDuration(report.plannedFreeMinutes) })}
            </Text>
          </Column>
          <Icon icon={Pencil} color="onHeroMuted" />
        </Row>
      </HeroCard>
    </Touchable>
  );
}

export function PlanActualCard({ report }: { report: DayReport }) {
  const t = useTranslate();
  const { formatDuration } = useFormatters();
  const isFuture = report.date > useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const isOpen = !isConfirmed(report);
  const totals = report.activities.filter(
    (item) => isExpanded || !isOpen || item.actualMinutes > 0,
  );
  const hiddenCount = report.activities.length - totals.length;
  return (
    <Card>
      <Row wrap justify="space-between" gap="sm">
        <Text variant="heading" role="heading">
          {t('log.planAndActual')}
        </Text>
        {isOpen && (
          <Pill
            label={t('log.unloggedDuration', {
              duration: formatDuration(getUnloggedMinutes(report)),
            })}
          />
        )}
      </Row>
      <PlanActualBars totals={totals} />
      {isOpen && (hiddenCount > 0 || !isFuture) && (
        <Column style={styles.actions}>
          <ButtonRow>
            {hiddenCount > 0 && (
              <Button
                variant="plainMuted"
                icon={ChevronDown}
                label={t('log.morePlanned', { count: hiddenCount })}
                onPress={() => setIsExpanded(true)}
              />
            )}
            {!isFuture && (
              <Button
                isSmall
                variant="secondary"
                icon={Check}
                label={t('checkIn.confirm')}
                onPress={() => openCheckIn(report.date)}
              />
            )}
          </ButtonRow>
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { paddingVertical: SPACING.lg },
  actions: { marginTop: SPACING.xs },
});
