import type { Authentication, AuthenticationMethod } from '@/device/authentication';
import type { Dialogs } from '@/device/dialogs';

export function createDialogAuthentication(dialogs: Dialogs) {
  const authentication: Authentication & { method: AuthenticationMethod } = {
    method: 'faceId',
    getMethod: async () => authentication.method,
    async authenticate({ message, cancelLabel }) {
      const actions = [
        { id: 'success', label: 'Simulate a match' },
        { id: 'failed', label: 'Simulate a mismatch' },
      ] as const;
      return (
        (await dialogs.showDialog({ title: 'Face ID', message, actions, cancelLabel })) ??
        'cancelled'
      );
    },
  };
  return authentication;
}
