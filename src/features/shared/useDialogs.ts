import type { DialogOptions } from '@/device/dialogs';
import { useTranslate } from '@/i18n/useTranslate';

import { useServices } from './services';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

/**
 * A system dialog can stay visible above the lock screen. Therefore its text names no activity,
 * and an answer that is given while the app is locked cancels it.
 */
export function useDialogs() {
  const t = useTranslate();
  const { device, lockStore } = useServices();

  async function showDialog<ActionId extends string>(
    options: Omit<DialogOptions<ActionId>, 'cancelLabel'> & { cancelLabel?: string },
  ): Promise<ActionId | null> {
    const actionId = await device.dialogs.showDialog({
      cancelLabel: t('common.cancel'),
      ...options,
    });
    return lockStore.getState().isLocked ? null : actionId;
  }

  async function requestConfirmation({
    confirmLabel,
    isDestructive,
    ...text
  }: ConfirmOptions): Promise<boolean> {
    const actions = [{ id: 'confirm', label: confirmLabel, isDestructive }];
    return (await showDialog({ ...text, actions })) === 'confirm';
  }

  return { showDialog, requestConfirmation };
}
