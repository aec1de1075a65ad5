export type AppStatus = 'active' | 'inactive' | 'background';

export interface Application {
  platform: 'ios' | 'android';
  version: string;
  getStatus(): AppStatus;
  /** Returns the function that removes `listener`. */
  subscribeToStatus(listener: (status: AppStatus) => void): () => void;
  hideSplashScreen(): void;
  openSystemSettings(): Promise<void>;
  /** Restarts the JavaScript runtime. */
  reload(): Promise<void>;
}
