import type { Sheets } from '../sheets';
import { SheetContainer } from './SheetContainer';

export function createExpoSheets(): Sheets {
  return {
    getScreenOptions: (backgroundColor) => ({
      presentation: 'formSheet',
      headerShown: false,
      sheetAllowedDetents: 'fitToContents',
      sheetCornerRadius: 28,
      sheetGrabberVisible: true,
      // On iOS this also colours the bottom inset, which lies outside the container.
      contentStyle: { backgroundColor },
    }),
    Container: SheetContainer,
  };
}
