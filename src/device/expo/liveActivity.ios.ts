import { createLiveActivity } from 'expo-widgets';

import { FOCUS_ACTIVITY_NAME, FOCUS_URL } from '@/widgets/constants';
import { getFocusActivityProps } from '@/widgets/focusActivityProps';
import { IosFocusActivity } from '@/widgets/IosFocusActivity';

import type { LiveActivity } from '../liveActivity';
import { serializeCalls } from './serializeCalls';

export function createExpoLiveActivity(): LiveActivity {
  // `getInstances` queries ActivityKit, so it also returns an activity started before a kill.
  const factory = createLiveActivity(FOCUS_ACTIVITY_NAME, IosFocusActivity);

  return serializeCalls({
    async show(content) {
      const props = getFocusActivityProps(content);
      const [instance] = factory.getInstances();
      if (instance) await instance.update(props);
      else factory.start(props, FOCUS_URL);
    },

    async end() {
      // `end` rejects for an instance that the user has just dismissed.
      await Promise.allSettled(factory.getInstances().map((instance) => instance.end('immediate')));
    },
  });
}
