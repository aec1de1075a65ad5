import { ExpoRoot } from 'expo-router';

import type { Device } from '@/device/device';
import { AppProviders } from '@/features/root/AppProviders';

const routeContext = require.context('./app');

export function App({ device }: { device: Device }) {
  return (
    <AppProviders device={device}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
