import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { Platform } from 'react-native';

import { useTranslate } from '@/i18n/useTranslate';

import type { Action } from '@/store/actions';

import { useCloseRoute } from './navigation';
import { useDialogs } from './useDialogs';
import { type RunOptions, useRunAction } from './useRunAction';

interface SubmitOptions extends RunOptions {
  /** Replaces closing the route. */
  onCommit?: () => void;
}

/**
 * Returns the function that commits an action once and then closes the route. After a failure the
 * route stays open with its input. Closing it with typed text asks first.
 */
export function useSubmitAction({ hasTypedText = false } = {}) {
  const t = useTranslate();
  const navigation = useNavigation();
  const closeRoute = useCloseRoute();
  const runAction = useRunAction();
  const { requestConfirmation } = useDialogs();
  const isSubmitted = useRef(false);

  usePreventRemove(hasTypedText, async ({ data: { action } }) => {
    // Android reports a swipe only after the sheet is gone, so only its Back button can be stopped.
    const isNativelyDismissed = Platform.OS === 'android' && action.type === 'POP';
    const canClose =
      isSubmitted.current ||
      isNativelyDismissed ||
      (await requestConfirmation({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        isDestructive: true,
      }));
    if (canClose) navigation.dispatch(action);
  });

  return async (action: Action, { onCommit = closeRoute, ...options }: SubmitOptions = {}) => {
    if (isSubmitted.current) return;
    isSubmitted.current = true;
    if (await runAction(action, options)) onCommit();
    else isSubmitted.current = false;
  };
}
