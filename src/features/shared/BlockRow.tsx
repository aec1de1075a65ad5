import { router } from 'expo-router';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { Pressable, StyleSheet, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import type { PlanBlock } from '@/domain/schemas';
import { useTranslate } from '@/i18n/useTranslate';
import { usePlayHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/Icon';
import { Divider } from '@/ui/List';
import { Row } from '@/ui/Stack';
import { RADII, SIZES, SPACING, useColors } from '@/ui/theme';

import { ActivityRow } from './ActivityRow';
import { useFormatters } from './useFormatters';

const HANDLE_HOLD_MS = 120;

interface BlockRowProps {
  block: PlanBlock;
  isFirst: boolean;
  isLast: boolean;
  onMove: (indexDelta: -1 | 1) => void;
}

export function openBlockSheet({ id, schedule, dayType }: PlanBlock): void {
  router.push({ pathname: '/block', params: { blockId: id, schedule, dayType } });
}

export function BlockRow({ block, isFirst, isLast, onMove }: BlockRowProps) {
  const t = useTranslate();
  const colors = useColors();
  const { formatDuration } = useFormatters();
  const playHaptic = usePlayHaptic();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const moveActions = [
    ...(isFirst ? [] : [{ name: 'moveUp', label: t('dayEditor.moveUp') }]),
    ...(isLast ? [] : [{ name: 'moveDown', label: t('dayEditor.moveDown') }]),
  ];

  function handleHold() {
    playHaptic('impact');
    startDrag();
  }

  return (
    <View
      style={[
        styles.cell,
        (isFirst || isDragged) && styles.firstCell,
        (isLast || isDragged) && styles.lastCell,
        { backgroundColor: isDragged ? colors.surfaceMuted : colors.surface },
      ]}
    >
      {!isFirst && (
        <View style={isDragged && styles.hidden}>
          <Divider />
        </View>
      )}
      <Row align="stretch">
        <ActivityRow
          activityId={block.activityId}
          value={formatDuration(block.minutes)}
          isValueStrong
          valueColor="textMuted"
          style={styles.row}
          accessibilityActions={moveActions}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
          }
          onPress={() => openBlockSheet(block)}
          onLongPress={handleHold}
        />
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="drag-handle"
          style={styles.handle}
          delayLongPress={HANDLE_HOLD_MS}
          onLongPress={handleHold}
        >
          <Icon icon={GripVertical} color="textMuted" />
        </Pressable>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: SPACING.lg },
  firstCell: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastCell: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  hidden: { opacity: 0 },
  row: { flex: 1 },
  handle: {
    width: SIZES.target,
    marginRight: -SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
