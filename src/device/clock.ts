export interface Clock {
  /** Returns Unix time in milliseconds. It follows changes to the system clock. */
  getTime(): number;
  /** Returns milliseconds since an arbitrary origin. It may stop while the device sleeps. */
  getMonotonicTime(): number;
}
