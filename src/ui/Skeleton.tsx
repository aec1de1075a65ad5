import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Column, Row } from './Stack';
import { RADII, SIZES, useColors } from './theme';

const LINE_WIDTHS = ['70%', '45%', '60%'] as const;

/** Holds the place of a card while its data loads. */
export function Skeleton({ label }: { label: string }) {
  const fill = { backgroundColor: useColors().surfaceMuted };
  return (
    <Card accessible role="progressbar" aria-label={label} aria-busy>
      {LINE_WIDTHS.map((width) => (
        <Row key={width} gap="md">
          <View style={[styles.tile, fill]} />
          <Column fill gap="sm">
            <View style={[styles.line, fill, { width }]} />
            <View style={[styles.line, styles.shortLine, fill]} />
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { width: SIZES.tile, height: SIZES.tile, borderRadius: RADII.tile },
  line: { height: 10, borderRadius: RADII.full },
  shortLine: { width: '25%' },
});
