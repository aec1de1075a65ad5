import { registerRootComponent } from 'expo';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { App } from '@/App';
import { runAndroidWidgetTask } from '@/device/expo/androidWidgetTask';
import { createExpoDevice } from '@/device/expo/createExpoDevice';

const device = createExpoDevice();

function Root() {
  return <App device={device} />;
}

registerRootComponent(Root);
registerWidgetTaskHandler(runAndroidWidgetTask);
