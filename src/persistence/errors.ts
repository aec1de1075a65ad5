export type InvalidDataReason =
  | 'tooLarge'
  | 'wrongFormat'
  | 'newerVersion'
  | 'truncated'
  | 'missingField'
  | 'invalidField'
  | 'impossibleDate'
  | 'duplicateId'
  | 'missingActivity'
  | 'dayOverflow';

/** A backup file or a stored value does not satisfy the format. */
export class InvalidDataError extends Error {
  /** `path` locates the field, such as `logEntries[2].date`. It is empty for the whole value. */
  constructor(
    readonly reason: InvalidDataReason,
    readonly path = '',
    options?: ErrorOptions,
  ) {
    super(`Invalid data: reason "${reason}", path "${path}"`, options);
    this.name = 'InvalidDataError';
  }
}

/** A stored value cannot be read. Nothing may be written until the user retries or restores. */
export class UnreadableStorageError extends Error {
  readonly isNewerVersion: boolean;

  constructor(key: string, cause: unknown) {
    super(`The stored value of key "${key}" is unreadable`, { cause });
    this.name = 'UnreadableStorageError';
    this.isNewerVersion = cause instanceof InvalidDataError && cause.reason === 'newerVersion';
  }
}
