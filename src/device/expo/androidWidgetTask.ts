import type { WidgetTaskHandlerProps } from 'react-native-android-widget';

import { renderAndroidWidget } from '@/widgets/AndroidWidget';

import { readWidgetSnapshot } from './widgetSnapshotStorage';

/** The headless task that draws an added, resized or restored widget while the app is closed. */
export async function runAndroidWidgetTask({
  widgetInfo,
  renderWidget,
}: WidgetTaskHandlerProps): Promise<void> {
  renderWidget(renderAndroidWidget(widgetInfo, await readWidgetSnapshot()));
}
