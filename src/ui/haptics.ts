import { createContext, use } from 'react';

export type PlayHaptic = (pattern: 'tick' | 'impact' | 'success' | 'warning') => void;

export const HapticsContext = createContext<PlayHaptic>(() => {});

export function usePlayHaptic(): PlayHaptic {
  return use(HapticsContext);
}
