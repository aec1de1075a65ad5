export type HapticPattern = 'tick' | 'impact' | 'success' | 'warning';

export interface Haptics {
  /** Never throws: haptic feedback is optional. */
  play(pattern: HapticPattern): void;
}
