import { LockScreen } from '@/features/lock/LockScreen';
import { PrivacyCover } from '@/features/lock/PrivacyCover';
import { RootStack } from '@/features/root/RootStack';
import { ToastHost } from '@/features/root/ToastHost';

export { CrashScreen as ErrorBoundary } from '@/features/recovery/CrashScreen';

/** A deep link opens its route above the tabs, so that Back leads into the app. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <>
      <RootStack />
      <ToastHost />
      <PrivacyCover />
      <LockScreen />
    </>
  );
}
