import './fixtures/urlParams';

import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';

import { App } from '@/App';

import { createDevDevice } from './createDevDevice';
import { applyUrlFixtures } from './fixtures/applyUrlFixtures';
import { PhoneFrame } from './PhoneFrame';
import { DialogHost } from './standIns/DialogHost';

const device = createDevDevice();
const fixturesApplied = applyUrlFixtures(device);

function DevApp() {
  use(fixturesApplied);
  return <App device={device} />;
}

function Root() {
  return (
    <PhoneFrame>
      <Suspense>
        <DevApp />
      </Suspense>
      <DialogHost dialogs={device.dialogs} />
    </PhoneFrame>
  );
}

registerRootComponent(Root);
