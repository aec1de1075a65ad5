import { Redirect, router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';

import type { ActivityChoice } from '@/domain/activities';
import { ActivityPicker } from '@/features/shared/ActivityPicker';
import { DurationField } from '@/features/shared/DurationField';
import { useCollection, useServices } from '@/features/shared/services';
import { Sheet } from '@/features/shared/Sheet';
import { getTypedName, useValidChoice } from '@/features/shared/useActivityNameError';
import { useRecentChoices } from '@/features/shared/useRecentChoices';
import { useSubmitAction } from '@/features/shared/useSubmitAction';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';
import { Button } from '@/ui/Button';
import { SelectionRow } from '@/ui/SelectionRows';

const TARGET_PRESETS = [15, 25, 50, 90];
const DEFAULT_TARGET_MINUTES = 25;

export function FocusSetupSheet() {
  const t = useTranslate();
  const { notifications } = useServices().device;
  const [wasActiveAtOpening] = useState(useCollection('focusSession') !== null);
  const options = useRecentChoices();
  const [choice, setChoice] = useState<ActivityChoice | null>(null);
  const [hasTarget, setHasTarget] = useState(false);
  const [targetMinutes, setTargetMinutes] = useState<number | null>(DEFAULT_TARGET_MINUTES);
  const submitAction = useSubmitAction({ hasTypedText: getTypedName(choice) !== '' });
  const activity = useValidChoice(choice);
  const canStart = activity !== null && (!hasTarget || targetMinutes !== null);

  async function startSession() {
    if (!canStart) return;
    // The timer works without the notification at its target, so any answer is acceptable.
    if (hasTarget)
      await notifications
        .requestPermission('focusTarget', t('focus.targetChannel'))
        .catch(() => 'denied');
    const action = actions.startFocus({
      activity,
      targetMinutes: hasTarget ? targetMinutes : null,
    });
    await submitAction(action, { onCommit: () => router.replace('/focus') });
  }

  if (wasActiveAtOpening) return <Redirect href="/focus" />;
  return (
    <Sheet title={t('focus.setupTitle')}>
      <ActivityPicker options={options} value={choice} onChange={setChoice} />
      <SelectionRow
        role="switch"
        title={t('focus.target')}
        subtitle={t('focus.targetHint')}
        isChecked={hasTarget}
        onPress={() => setHasTarget(!hasTarget)}
      />
      {hasTarget && (
        <DurationField
          label={t('focus.target')}
          minutes={targetMinutes}
          min={1}
          presets={TARGET_PRESETS}
          onChange={setTargetMinutes}
        />
      )}
      <Button icon={Play} label={t('focus.startNow')} disabled={!canStart} onPress={startSession} />
    </Sheet>
  );
}
