import { requestWidgetUpdate } from 'react-native-android-widget';

import { renderAndroidWidget } from '@/widgets/AndroidWidget';
import { ANDROID_WIDGET_NAMES } from '@/widgets/constants';

import type { Widgets } from '../widgets';
import { writeWidgetSnapshot } from './widgetSnapshotStorage';

export function createExpoWidgets(): Widgets {
  return {
    async update(snapshot) {
      await writeWidgetSnapshot(snapshot);
      await Promise.all(
        Object.values(ANDROID_WIDGET_NAMES).map((widgetName) =>
          requestWidgetUpdate({
            widgetName,
            renderWidget: (widgetInfo) => renderAndroidWidget(widgetInfo, snapshot),
          }),
        ),
      );
    },
  };
}
