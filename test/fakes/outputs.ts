import type { HapticPattern, Haptics } from '@/device/haptics';
import type { LiveActivity } from '@/device/liveActivity';
import type { Screen } from '@/device/screen';
import type { Widgets } from '@/device/widgets';
import type { LiveActivityContent } from '@/domain/liveActivityContent';
import type { WidgetSnapshot } from '@/domain/widgetSnapshot';

export function createFakeHaptics() {
  const playedPatterns: HapticPattern[] = [];
  const haptics: Haptics = { play: (pattern) => void playedPatterns.push(pattern) };
  return { ...haptics, playedPatterns };
}

export function createFakeScreen() {
  const screen = {
    isKeptAwake: false,
    isProtected: false,
    async setKeepAwake(isEnabled: boolean) {
      screen.isKeptAwake = isEnabled;
    },
    async setProtection(isEnabled: boolean) {
      screen.isProtected = isEnabled;
    },
  };
  return screen satisfies Screen;
}

export function createFakeWidgets() {
  const widgets = {
    snapshot: null as WidgetSnapshot | null,
    async update(snapshot: WidgetSnapshot) {
      widgets.snapshot = snapshot;
    },
  };
  return widgets satisfies Widgets;
}

export function createFakeLiveActivity() {
  const liveActivity = {
    content: null as LiveActivityContent | null,
    isRefusing: false,
    async show(content: LiveActivityContent) {
      if (liveActivity.isRefusing) throw new Error('Live activities are disabled');
      liveActivity.content = content;
    },
    async end() {
      liveActivity.content = null;
    },
  };
  return liveActivity satisfies LiveActivity;
}
