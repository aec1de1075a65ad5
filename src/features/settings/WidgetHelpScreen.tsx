import { StyleSheet, View } from 'react-native';

import { MENU_TILE_SIZE } from '@/features/shared/MenuRow';
import { useServices } from '@/features/shared/services';
import { StackHeader } from '@/features/shared/StackHeader';
import { useTranslate } from '@/i18n/useTranslate';
import { Field } from '@/ui/Field';
import { ListCard, ListRow } from '@/ui/List';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { RADII, useColors } from '@/ui/theme';

import { WidgetPreviews } from './WidgetPreviews';

const STEPS = ['hold', 'open', 'add'] as const;

export function WidgetHelpScreen() {
  const t = useTranslate();
  const colors = useColors();
  const { platform } = useServices().device.application;
  return (
    <Screen header={<StackHeader title={t('widgets.help')} />}>
      <WidgetPreviews />
      <Field isInset label={t('widgets.stepsTitle')}>
        <ListCard>
          {STEPS.map((step, index) => (
            <ListRow
              key={step}
              title={t(`widgets.steps.${platform}.${step}`)}
              leading={
                <View style={[styles.number, { backgroundColor: colors.accentMuted }]}>
                  <Text variant="bodyStrong" color="accent" maxFontSizeMultiplier={1.3}>
                    {index + 1}
                  </Text>
                </View>
              }
            />
          ))}
        </ListCard>
      </Field>
      <Text variant="caption" color="textMuted" align="center">
        {t('widgets.privacy')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  number: {
    width: MENU_TILE_SIZE,
    height: MENU_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
