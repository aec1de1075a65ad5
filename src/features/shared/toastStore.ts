import { createStore } from 'zustand/vanilla';

import type { CommitResult } from '@/store/appStore';

export interface ToastContent {
  kind: 'success' | 'info' | 'error' | 'badge';
  message: string;
  /** Offers Undo for as long as this is the latest commit. */
  undoableCommit?: CommitResult;
}

export type ToastItem = ToastContent & { id: number };

export type ToastStore = ReturnType<typeof createToastStore>;

export function createToastStore() {
  const { getState, getInitialState, setState, subscribe } = createStore(() => ({
    toasts: [] as ToastItem[],
    /** The window coordinate above which toasts appear, or `null` before the first screen. */
    footerTop: null as number | null,
  }));
  let toastCount = 0;

  return {
    getState,
    getInitialState,
    subscribe,
    /** Replaces the visible toast. A badge has a slot of its own, so that it never hides an Undo. */
    showToast(content: ToastContent): void {
      toastCount += 1;
      const otherSlot = getState().toasts.filter(
        (toast) => (toast.kind === 'badge') !== (content.kind === 'badge'),
      );
      setState({ toasts: [...otherSlot, { ...content, id: toastCount }] });
    },
    dismissToast(id: number): void {
      setState({ toasts: getState().toasts.filter((toast) => toast.id !== id) });
    },
    setFooterTop(footerTop: number): void {
      setState({ footerTop });
    },
  };
}
