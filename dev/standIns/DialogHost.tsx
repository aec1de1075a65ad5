import type { createFakeDialogs } from '@test/fakes/dialogs';
import { Modal, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';

/** Draws the open dialog in place of the system alert. */
export function DialogHost({ dialogs }: { dialogs: ReturnType<typeof createFakeDialogs> }) {
  const { openDialog } = useStore(dialogs.store);
  if (!openDialog) return null;
  const { title, message, actions, cancelLabel, close } = openDialog;
  return (
    <Modal transparent onRequestClose={() => close(null)}>
      <View style={styles.scrim}>
        <Card role="alertdialog" aria-label={title} style={styles.dialog}>
          <Text variant="heading" align="center">
            {title}
          </Text>
          <Text color="textMuted" align="center">
            {message}
          </Text>
          <Column gap="sm">
            {actions.map(({ id, label, isDestructive }) => (
              <Button
                key={id}
                isSmall
                variant={isDestructive ? 'danger' : 'secondary'}
                label={label}
                onPress={() => close(id)}
              />
            ))}
            <Button variant="plain" label={cancelLabel} onPress={() => close(null)} />
          </Column>
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    backgroundColor: '#06100C8C',
  },
  dialog: { width: '100%', maxWidth: 310, padding: 20, paddingBottom: 10 },
});
