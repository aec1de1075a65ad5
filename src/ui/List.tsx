import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { useDeferredItems } from './deferredRendering';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { type ColorName, SPACING, useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

export function Divider() {
  const colors = useColors();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}

/** Separates its children with dividers. */
export function List({ children }: { children: ReactNode }) {
  const rows = useDeferredItems(Children.toArray(children));
  return (
    <View>
      {rows.map((child, index) => (
        <View key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </View>
      ))}
    </View>
  );
}

export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.card}>
      <List>{children}</List>
    </Card>
  );
}

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Shows below the subtitle. */
  detail?: ReactNode;
  leading?: ReactNode;
  value?: string;
  /** Shows `value` as a figure rather than as a secondary detail. */
  isValueStrong?: boolean;
  valueColor?: ColorName;
  trailing?: ReactNode;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  detail,
  leading,
  value,
  isValueStrong,
  valueColor = isValueStrong ? titleColor : 'textMuted',
  trailing,
  hasChevron,
  style,
  ...props
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <Column fill>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
        {detail}
      </Column>
      {value && (
        <Text
          variant={isValueStrong ? 'bodyStrong' : 'body'}
          color={valueColor}
          align="right"
          style={styles.value}
        >
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} color="textMuted" size={18} />
        </View>
      )}
    </>
  );
  if (!props.onPress)
    return (
      <View accessible style={[styles.row, style]}>
        {content}
      </View>
    );
  return (
    <Touchable style={[styles.row, style]} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 54,
    paddingVertical: 11,
  },
  value: { maxWidth: '45%' },
  chevron: { marginLeft: -SPACING.sm, marginRight: -SPACING.xs },
});
