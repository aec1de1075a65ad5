import { use, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { Column } from './Stack';
import { Text } from './Text';
import { ColorSchemeContext, RADII, SPACING, useColors, useControlColor } from './theme';
import { MAX_FONT_SCALES, TYPOGRAPHY } from './typography';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  /** Shows a large, centred number that shares its row with sibling fields. */
  isNumeric?: boolean;
}

export function TextField({ label, error, isNumeric, ...props }: TextFieldProps) {
  const colors = useColors();
  const controlColor = useControlColor();
  const colorScheme = use(ColorSchemeContext);
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  const restingBorderColor = isFocused ? colors.accent : controlColor;
  const variant = isNumeric ? 'figure' : 'heading';
  const { fontFamily, fontSize } = TYPOGRAPHY[variant];
  return (
    <Column gap="xs" fill={isNumeric}>
      <Text
        aria-hidden
        variant="captionStrong"
        color="textMuted"
        align={isNumeric ? 'center' : undefined}
      >
        {label}
      </Text>
      <TextInput
        aria-label={label}
        inputMode={isNumeric ? 'decimal' : 'text'}
        selectTextOnFocus={isNumeric}
        returnKeyType="done"
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        style={[
          styles.input,
          isNumeric && styles.numericInput,
          {
            fontFamily,
            fontSize,
            color: colors.text,
            backgroundColor: controlColor,
            borderColor: error ? colors.danger : restingBorderColor,
          },
        ]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...props}
      />
      {error && (
        <Text role="alert" variant="captionStrong" color="danger">
          {error}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 52,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderRadius: RADII.field,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  numericInput: { paddingHorizontal: SPACING.xs, textAlign: 'center' },
});
