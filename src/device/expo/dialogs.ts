import { Alert, type AlertButton } from 'react-native';

import type { Dialogs } from '../dialogs';

export function createExpoDialogs(): Dialogs {
  return {
    showDialog: ({ title, message, actions, cancelLabel }) =>
      new Promise((resolve) => {
        const cancel = () => resolve(null);
        // Android makes the last button the positive one; iOS positions the cancel button itself.
        const buttons: AlertButton[] = [
          { text: cancelLabel, style: 'cancel', onPress: cancel },
          ...actions.map(({ id, label, isDestructive }): AlertButton => ({
            text: label,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(id),
          })),
        ];
        Alert.alert(title, message, buttons, { cancelable: true, onDismiss: cancel });
      }),
  };
}
