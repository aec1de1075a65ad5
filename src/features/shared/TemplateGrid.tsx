import { StyleSheet, View } from 'react-native';

import { startPlan } from '@/domain/onboarding';
import { getPlan, getWeeklyFreeMinutes } from '@/domain/plan';
import { TEMPLATE_IDS, type TemplateId } from '@/domain/templates';
import { createBuiltInNameGetter } from '@/i18n/activityName';
import { useTranslate } from '@/i18n/useTranslate';
import { Donut } from '@/ui/Donut';
import { usePlayHaptic } from '@/ui/haptics';
import { CheckIndicator } from '@/ui/SelectionRows';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { RADII, SPACING, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { getDaySegments } from './daySegments';
import { DonutCaption } from './DonutCaption';
import { useData } from './services';
import { useFormatters } from './useFormatters';

const DONUT_SIZE = 106;
const WIDE_CARD_DONUT_SIZE = 44;

/** Returns the data that applying a template to a blank plan gives, with temporary IDs. */
function useTemplatePreview(templateId: TemplateId) {
  const t = useTranslate();
  const idCounter = { count: 0 };
  const context = {
    now: 0,
    createId: () => String((idCounter.count += 1)),
    getBuiltInName: createBuiltInNameGetter(t),
  };
  return startPlan(useData(), templateId, context);
}

interface TemplateCardProps {
  templateId: TemplateId;
  isSelected: boolean;
  onPress: () => void;
}

function TemplateCard({ templateId, isSelected, onPress }: TemplateCardProps) {
  const t = useTranslate();
  const colors = useColors();
  const { formatWeeklyFree } = useFormatters();
  const preview = useTemplatePreview(templateId);
  const plan = getPlan(preview);
  const name = t(`templates.name.${templateId}`);
  const hours = formatWeeklyFree(getWeeklyFreeMinutes(plan));
  const freeText = t('common.freePerWeek', { hours });
  // The fifth template has a row to itself.
  const isWide = templateId === TEMPLATE_IDS.at(-1);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${freeText}`}
      style={[
        styles.card,
        isWide && styles.wideCard,
        {
          backgroundColor: colors.surface,
          borderColor: isSelected ? colors.accent : colors.surface,
        },
      ]}
      onPress={onPress}
    >
      <Donut
        segments={getDaySegments(plan.weekday, preview.activities)}
        size={isWide ? WIDE_CARD_DONUT_SIZE : DONUT_SIZE}
      >
        {!isWide && <DonutCaption isSmall value={hours} caption={t('templates.freePerWeek')} />}
      </Donut>
      <Column fill={isWide}>
        <Text variant="bodyStrong" align={isWide ? undefined : 'center'}>
          {name}
        </Text>
        {isWide && (
          <Text variant="caption" color="textMuted">
            {freeText}
          </Text>
        )}
      </Column>
      {isSelected && (
        <View style={!isWide && styles.check}>
          <CheckIndicator isChecked />
        </View>
      )}
    </Touchable>
  );
}

interface TemplateGridProps {
  selectedId: TemplateId | null;
  onSelect: (templateId: TemplateId) => void;
}

export function TemplateGrid({ selectedId, onSelect }: TemplateGridProps) {
  const playHaptic = usePlayHaptic();
  return (
    <Row role="radiogroup" wrap gap="md" align="stretch">
      {TEMPLATE_IDS.map((templateId) => (
        <TemplateCard
          key={templateId}
          templateId={templateId}
          isSelected={templateId === selectedId}
          onPress={() => {
            playHaptic('tick');
            onSelect(templateId);
          }}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flexBasis: '40%',
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 10,
    borderWidth: 2,
    borderRadius: RADII.card,
  },
  wideCard: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 7,
  },
  check: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
