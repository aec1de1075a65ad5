import { useRef } from 'react';

import { DayOverflowError } from '@/domain/errors';
import { useTranslate } from '@/i18n/useTranslate';
import type { Action } from '@/store/actions';
import type { CommitResult } from '@/store/appStore';

import { useServices } from './services';

export interface RunOptions {
  /** Confirms the commit with a toast. */
  message?: string;
  canUndo?: boolean;
}

/** Resolves to whether the action was committed. It never rejects: a failure shows a toast. */
export type RunAction = (action: Action, options?: RunOptions) => Promise<boolean>;

export function useRunAction(): RunAction {
  const t = useTranslate();
  const { device, store, toastStore } = useServices();

  function reportCommit(commit: CommitResult, { message, canUndo }: RunOptions): void {
    const badgeNames = commit.unlockedAchievements.map(({ kind, threshold }) =>
      t(`achievements.badge.${kind}`, { count: threshold }),
    );
    if (badgeNames.length > 0) {
      const badgeMessage = t('achievements.unlocked', {
        count: badgeNames.length,
        names: badgeNames.join(', '),
      });
      toastStore.showToast({ kind: 'badge', message: badgeMessage });
    }
    if (message) {
      device.haptics.play('success');
      toastStore.showToast({
        kind: 'success',
        message,
        undoableCommit: canUndo ? commit : undefined,
      });
    }
  }

  function reportFailure(error: unknown): void {
    const message =
      error instanceof DayOverflowError
        ? t('block.overflow', { minutes: error.excessMinutes })
        : t('errors.write');
    device.haptics.play('warning');
    toastStore.showToast({ kind: 'error', message });
  }

  return (action, options = {}) =>
    store.dispatch(action).then(
      (commit) => {
        reportCommit(commit, options);
        return true;
      },
      (error: unknown) => {
        reportFailure(error);
        return false;
      },
    );
}

/** Like `useRunAction`, but ignores a second tap while the first is being written. */
export function useRunExclusiveAction(): RunAction {
  const runAction = useRunAction();
  const isRunning = useRef(false);
  return async (action, options) => {
    if (isRunning.current) return false;
    isRunning.current = true;
    const isCommitted = await runAction(action, options);
    isRunning.current = false;
    return isCommitted;
  };
}
