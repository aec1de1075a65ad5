import type { ReactNode } from 'react';

import { Column } from './Stack';
import { Text } from './Text';
import { SPACING } from './theme';

interface FieldProps {
  label: string;
  /** Aligns the label with the content of a card. */
  isInset?: boolean;
  children: ReactNode;
}

/** A labelled group of controls or rows. */
export function Field({ label, isInset, children }: FieldProps) {
  return (
    <Column gap="sm">
      <Text
        variant="captionStrong"
        color="textMuted"
        role="heading"
        style={isInset && { paddingHorizontal: SPACING.lg }}
      >
        {label}
      </Text>
      {children}
    </Column>
  );
}
