import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Returns whether a narrow window or large text leaves too little width for side-by-side content. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale) < MIN_REGULAR_WIDTH;
}
