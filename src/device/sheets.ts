import type { NativeStackNavigationOptions } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

export interface SheetContainerProps {
  backgroundColor: string;
  children: ReactNode;
}

/** The presentation of routes as bottom sheets. */
export interface Sheets {
  getScreenOptions(backgroundColor: string): NativeStackNavigationOptions;
  /**
   * The root view of a sheet route. It takes the height of `children`, scrolls when they exceed
   * the window, and keeps them clear of the grabber, the keyboard and the bottom inset.
   */
  Container: ComponentType<SheetContainerProps>;
}
