import { createStore } from 'zustand/vanilla';

import type { DialogOptions, Dialogs } from '@/device/dialogs';

export interface OpenDialog extends DialogOptions<string> {
  /** Closes the dialog with an action ID, or with `null` to cancel it. */
  close(actionId: string | null): void;
}

export function createFakeDialogs() {
  const store = createStore<{ openDialog: OpenDialog | null }>(() => ({ openDialog: null }));
  const dialogs: Dialogs = {
    showDialog: (options) =>
      new Promise((resolve) => {
        const close = (actionId: string | null) => {
          store.setState({ openDialog: null });
          resolve(options.actions.find((action) => action.id === actionId)?.id ?? null);
        };
        store.setState({ openDialog: { ...options, close } });
      }),
  };
  return { ...dialogs, store };
}
