import { Stack } from 'expo-router';
import { useState } from 'react';

import { DraftContext, type OnboardingDraft } from './draft';

export function OnboardingStack() {
  const [draft, setDraft] = useState<OnboardingDraft>({});
  const updateDraft = (changes: OnboardingDraft) =>
    setDraft((previous) => ({ ...previous, ...changes }));
  return (
    <DraftContext value={[draft, updateDraft]}>
      <Stack screenOptions={{ headerShown: false }} />
    </DraftContext>
  );
}
