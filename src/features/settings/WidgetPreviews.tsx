import ChartPie from 'lucide-react-native/icons/chart-pie';
import { StyleSheet } from 'react-native';

import { getPlan } from '@/domain/plan';
import { buildWidgetContent, type WidgetContent } from '@/effects/syncWidgets';
import { useData } from '@/features/shared/services';
import { useFormatters } from '@/features/shared/useFormatters';
import { useTranslate } from '@/i18n/useTranslate';
import { ProgressBar } from '@/ui/Bars';
import { HeroCard } from '@/ui/Card';
import { Field } from '@/ui/Field';
import { Figure } from '@/ui/Figure';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { RADII, SPACING, useColors } from '@/ui/theme';

const WIDGET_SIZE = 160;

function GoalBar({ content }: { content: WidgetContent }) {
  const colors = useColors();
  return (
    content.goalH > 0 && (
      <ProgressBar
        fraction={content.goalProgress}
        color={colors.freeTime}
        trackColor={colors.heroTrack}
      />
    )
  );
}

function SmallContent({ content }: { content: WidgetContent }) {
  return (
    <>
      <Text variant="captionStrong" color="onHeroMuted">
        {content.text.title}
      </Text>
      <Figure text={content.text.weekValue} color="onHero" scale={0.75} />
      <GoalBar content={content} />
    </>
  );
}

function MediumContent({ content }: { content: WidgetContent }) {
  const { text } = content;
  const figures = [
    { label: text.weekdayLabel, value: text.weekdayValue, color: 'onHero' },
    { label: text.weekendLabel, value: text.weekendValue, color: 'onHero' },
    { label: text.weekLabel, value: text.weekValue, color: 'freeTime' },
  ] as const;
  return (
    <>
      <Row wrap justify="space-between" gap="sm">
        {figures.map(({ label, value, color }) => (
          <Column key={label}>
            <Text variant="captionStrong" color="onHeroMuted">
              {label}
            </Text>
            <Text variant="figure" color={color}>
              {value}
            </Text>
          </Column>
        ))}
      </Row>
      <Column gap="sm">
        <GoalBar content={content} />
        <Row wrap justify="space-between" gap="sm">
          <Text variant="caption" color="onHeroMuted">
            {text.goalLabel}
          </Text>
          <Text variant="captionStrong" color="onHero">
            {text.goalStatus}
          </Text>
        </Row>
      </Column>
    </>
  );
}

/** Pictures of both widget sizes, with the user's own figures. */
export function WidgetPreviews() {
  const t = useTranslate();
  const content = buildWidgetContent(getPlan(useData()), t, useFormatters());
  const emptyText = (
    <>
      <Icon icon={ChartPie} color="freeTime" size={28} />
      <Text variant="captionStrong" color="onHero">
        {content.text.emptyMessage}
      </Text>
    </>
  );
  return (
    <>
      <Field isInset label={t('widgets.small')}>
        <HeroCard accessible style={[styles.widget, styles.small]}>
          {content.hasPlan ? <SmallContent content={content} /> : emptyText}
        </HeroCard>
      </Field>
      <Field isInset label={t('widgets.medium')}>
        <HeroCard accessible style={styles.widget}>
          {content.hasPlan ? <MediumContent content={content} /> : emptyText}
        </HeroCard>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  widget: {
    justifyContent: 'space-between',
    minHeight: WIDGET_SIZE - SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
  small: { width: WIDGET_SIZE },
});
