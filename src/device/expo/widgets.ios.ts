import { createWidget } from 'expo-widgets';

import { IOS_WIDGET_NAME } from '@/widgets/constants';
import { IosWidget } from '@/widgets/IosWidget';

import type { Widgets } from '../widgets';

export function createExpoWidgets(): Widgets {
  // `createWidget` stores the serialized layout in the app group.
  const widget = createWidget(IOS_WIDGET_NAME, IosWidget);

  return {
    async update(snapshot) {
      widget.updateSnapshot(snapshot);
    },
  };
}
