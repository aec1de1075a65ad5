import type { LiveActivityContent } from '@/domain/liveActivityContent';

/** The iOS live activity or the Android ongoing notification. Both methods are idempotent. */
export interface LiveActivity {
  /** Starts it, or updates the one that exists, also after a kill. Rejects if the system refuses. */
  show(content: LiveActivityContent): Promise<void>;
  end(): Promise<void>;
}
