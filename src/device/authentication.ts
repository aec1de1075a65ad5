/** The strongest enrolled method. Every biometric method falls back to the passcode. */
export type AuthenticationMethod = 'faceId' | 'touchId' | 'biometrics' | 'passcode' | 'none';

export type AuthenticationResult = 'success' | 'cancelled' | 'failed';

export interface Authentication {
  getMethod(): Promise<AuthenticationMethod>;
  /** Never rejects. The prompt can change the app status while it is open. */
  authenticate(prompt: { message: string; cancelLabel: string }): Promise<AuthenticationResult>;
}
