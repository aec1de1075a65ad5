import type { Device } from '@/device/device';
import { getTargetTime } from '@/domain/focusTime';
import type { AppStore } from '@/store/appStore';

/** A timer that fires later than this was suspended with the app, and the moment has passed. */
const MAX_TIMER_DELAY_MS = 5000;

/** Plays haptic feedback when the running session reaches its target, on whichever screen. */
export function watchFocusTarget(store: AppStore, { clock, haptics }: Device): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  const unsubscribe = store.subscribe(({ data: { focusSession } }, previous) => {
    if (focusSession === previous.data.focusSession) return;
    clearTimeout(timeoutId);
    const targetTime = focusSession && getTargetTime(focusSession);
    if (targetTime === null || targetTime <= clock.getTime()) return;
    timeoutId = setTimeout(() => {
      if (clock.getTime() - targetTime < MAX_TIMER_DELAY_MS) haptics.play('success');
    }, targetTime - clock.getTime());
  });
  return () => {
    clearTimeout(timeoutId);
    unsubscribe();
  };
}
