import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

export type LayoutMode = 'regular' | 'narrowWindow' | 'largeText';

export const LayoutModeContext = createContext<LayoutMode>('regular');

export function useWindowLayoutMode(): LayoutMode {
  const { width, fontScale } = useWindowDimensions();
  if (width < MIN_REGULAR_WIDTH) return 'narrowWindow';
  return width / fontScale < MIN_REGULAR_WIDTH ? 'largeText' : 'regular';
}

/** Returns whether a narrow window or large text leaves little width for side-by-side content. */
export function useIsCompact(): boolean {
  return use(LayoutModeContext) !== 'regular';
}
