import { useEffect, useEffectEvent } from 'react';

import { useCollection, useServices } from '@/features/shared/services';
import { useDeviceQuery } from '@/features/shared/useDeviceQuery';
import { useOnForeground } from '@/features/shared/useOnForeground';

/** Returns whether the reminder is enabled and can appear. A restored backup brings no permission. */
export function useIsReminderActive(): boolean {
  const { notifications } = useServices().device;
  const goal = useCollection('goal');
  const [permission, reloadPermission] = useDeviceQuery(() => notifications.getPermission());
  const reloadAfterChange = useEffectEvent(reloadPermission);
  useOnForeground(reloadPermission);
  useEffect(() => reloadAfterChange(), [goal]);
  return (
    goal.reminderEnabled && (permission.status !== 'success' || permission.value === 'granted')
  );
}
