import { useDeferredValue } from 'react';

/** Returns false in the first render of a component, and true in a render that follows its paint. */
export function useHasPainted(): boolean {
  return useDeferredValue(true, false);
}

const FIRST_PAINT_ITEM_COUNT = 8;

/** Returns the items that fit on a screen for the first paint, and all of them after it. */
export function useDeferredItems<T>(items: readonly T[]): readonly T[] {
  return useHasPainted() || items.length <= FIRST_PAINT_ITEM_COUNT
    ? items
    : items.slice(0, FIRST_PAINT_ITEM_COUNT);
}
