import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ComponentProps, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';

import { type DayKey, getDayBlocks } from '@/domain/plan';
import type { PlanBlock } from '@/domain/schemas';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';
import { Button } from '@/ui/Button';
import { SPACING } from '@/ui/theme';

import { BlockRow } from './BlockRow';
import { useCollection } from './services';
import { useRunAction } from './useRunAction';

/**
 * Activation cancels React Native's touches, so only vertical movement may cause it. Taps, long
 * presses and swipe-back then work as they do outside the list.
 */
const DRAG_ACTIVATION_OFFSET = 10;

interface BlockListProps {
  day: DayKey;
  header: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
}

/** The blocks of one day, which can be edited and reordered. It scrolls together with `header`. */
export function BlockList({ day, header, footer, emptyState }: BlockListProps) {
  const runAction = useRunAction();
  const savedBlocks = getDayBlocks(useCollection('planBlocks'), day);
  // The list needs the new order at the drop, before the write has finished.
  const [droppedBlocks, setDroppedBlocks] = useState<PlanBlock[] | null>(null);
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-DRAG_ACTIVATION_OFFSET, DRAG_ACTIVATION_OFFSET]),
    [],
  );
  const blocks = droppedBlocks ?? savedBlocks;

  async function moveBlock(fromIndex: number, toIndex: number) {
    setDroppedBlocks(reorderItems(blocks, fromIndex, toIndex));
    await runAction(actions.moveBlock({ ...day, fromIndex, toIndex }));
    setDroppedBlocks(null);
  }

  return (
    <ReorderableList
      shouldUpdateActiveItem
      data={blocks}
      keyExtractor={(block) => block.id}
      renderItem={({ item, index }) => (
        <BlockRow
          block={item}
          isFirst={index === 0}
          isLast={index === blocks.length - 1}
          onMove={(indexDelta) => moveBlock(index, index + indexDelta)}
        />
      )}
      panGesture={panGesture}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
      onReorder={({ from, to }) => moveBlock(from, to)}
    />
  );
}

export function AddBlockButton({
  day,
  variant,
}: { day: DayKey } & Pick<ComponentProps<typeof Button>, 'variant'>) {
  const t = useTranslate();
  return (
    <Button
      variant={variant}
      icon={Plus}
      label={t('dayEditor.addActivity')}
      onPress={() => router.push({ pathname: '/block', params: { ...day } })}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  header: { paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.md },
});
