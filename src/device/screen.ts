export interface Screen {
  setKeepAwake(isEnabled: boolean): Promise<void>;
  /** Hides the app's content in the app switcher. On Android it also blocks screenshots. */
  setProtection(isEnabled: boolean): Promise<void>;
}
