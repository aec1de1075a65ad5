import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import ScanFace from 'lucide-react-native/icons/scan-face';

import { MENU_TILE_SIZE } from '@/features/shared/MenuRow';
import { useCollection, useServices } from '@/features/shared/services';
import { useAuthenticate } from '@/features/shared/useAuthenticate';
import { useDeviceQuery } from '@/features/shared/useDeviceQuery';
import { useOnForeground } from '@/features/shared/useOnForeground';
import { useRunAction } from '@/features/shared/useRunAction';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';
import { Field } from '@/ui/Field';
import { IconTile } from '@/ui/Icon';
import { ListCard } from '@/ui/List';
import { SelectionRow } from '@/ui/SelectionRows';

function LockRow() {
  const t = useTranslate();
  const { device, toastStore } = useServices();
  const { biometricLock } = useCollection('settings');
  const runAction = useRunAction();
  const authenticate = useAuthenticate();
  const [result, reloadMethod] = useDeviceQuery(() => device.authentication.getMethod());
  useOnForeground(reloadMethod);

  const method = result.status === 'success' ? result.value : null;
  const biometricMethod = method === 'passcode' || method === 'none' ? null : method;
  const isUnavailable = !biometricLock && result.status !== 'loading' && biometricMethod === null;

  async function toggleLock() {
    // Without a passcode nobody can authenticate, and the lock can only be turned off.
    const outcome = method === 'none' ? 'success' : await authenticate();
    if (outcome === 'success')
      await runAction(actions.updateSettings({ biometricLock: !biometricLock }));
    if (outcome === 'failed') toastStore.showToast({ kind: 'error', message: t('lock.failed') });
  }

  return (
    <SelectionRow
      role="switch"
      leading={<IconTile icon={method === 'faceId' ? ScanFace : Lock} size={MENU_TILE_SIZE} />}
      title={t(`lock.setting.${biometricMethod ?? 'biometrics'}`)}
      subtitle={isUnavailable ? t('lock.unavailable') : undefined}
      disabled={isUnavailable}
      isChecked={biometricLock}
      onPress={toggleLock}
    />
  );
}

export function PrivacySection() {
  const t = useTranslate();
  const { platform } = useServices().device.application;
  const { privacyCover } = useCollection('settings');
  const runAction = useRunAction();
  return (
    <Field isInset label={t('settings.privacy')}>
      <ListCard>
        <LockRow />
        <SelectionRow
          role="switch"
          leading={<IconTile icon={EyeOff} size={MENU_TILE_SIZE} />}
          title={t('settings.privacyCover')}
          subtitle={t(`settings.privacyCoverHint.${platform}`)}
          isChecked={privacyCover}
          onPress={() => runAction(actions.updateSettings({ privacyCover: !privacyCover }))}
        />
      </ListCard>
    </Field>
  );
}
