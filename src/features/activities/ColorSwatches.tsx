import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { ACTIVITY_COLORS } from '@/domain/categories';
import { useTranslate } from '@/i18n/useTranslate';
import { Field } from '@/ui/Field';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Stack';
import { RADII, SIZES } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

const COLUMN_COUNT = 6;

export function ColorSwatches({
  value,
  onChange,
}: {
  value: string;
  onChange: (color: string) => void;
}) {
  const t = useTranslate();
  return (
    <Field label={t('activity.color')}>
      <Row role="radiogroup" wrap>
        {ACTIVITY_COLORS.map((color, index) => {
          const isSelected = color === value.toUpperCase();
          return (
            <Touchable
              key={color}
              role="radio"
              aria-checked={isSelected}
              aria-label={t('activity.colorOption', { number: index + 1 })}
              style={styles.target}
              onPress={() => onChange(color)}
            >
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {isSelected && <Icon icon={Check} color="onActivity" />}
              </View>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  target: {
    width: `${Math.floor(1000 / COLUMN_COUNT) / 10}%`,
    height: SIZES.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
