import { useState } from 'react';

import type { TaskProgress } from './ProgressOverlay';

export type RunWithProgress = <T>(
  label: string,
  task: (onProgress: (fraction: number) => void) => Promise<T>,
) => Promise<T>;

/** Returns the progress for a `ProgressOverlay`, and the function that runs a task behind it. */
export function useProgressTask(): [TaskProgress | null, RunWithProgress] {
  const [label, setLabel] = useState<string | null>(null);
  const [percent, setPercent] = useState(0);

  const runWithProgress: RunWithProgress = (taskLabel, task) => {
    setLabel(taskLabel);
    setPercent(0);
    return task((fraction) => setPercent(Math.floor(fraction * 100))).finally(() => setLabel(null));
  };
  return [label === null ? null : { label, percent }, runWithProgress];
}
