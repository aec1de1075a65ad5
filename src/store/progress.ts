import type { ReportProgress } from '@/persistence/progress';

/** Returns a reporter that yields to the event loop after each report, so that the UI can respond. */
export function createYieldingReporter(onProgress: (fraction: number) => void): ReportProgress {
  return (fraction) => {
    onProgress(fraction);
    return new Promise((resolve) => setTimeout(resolve, 0));
  };
}
