import { createContext, use } from 'react';

import type { DayType } from '@/domain/schemas';
import type { TemplateId } from '@/domain/templates';

/** The input that is not saved yet. It outlives each step, so going back keeps it. */
export interface OnboardingDraft {
  selectedTemplateId?: TemplateId;
  /** What the saved plan started from. `null` is the blank start. */
  startedTemplateId?: TemplateId | null;
  sleepMinutes?: Record<DayType, number | null>;
  goalHours?: number | null;
}

type DraftState = [draft: OnboardingDraft, updateDraft: (changes: OnboardingDraft) => void];

export const DraftContext = createContext<DraftState>([{}, () => {}]);

export function useOnboardingDraft(): DraftState {
  return use(DraftContext);
}
