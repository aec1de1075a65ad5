import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import ScanFace from 'lucide-react-native/icons/scan-face';

import { MENU_TILE_SIZE } from '@/features/shared/MenuRow';
import { useCollection, useServices } from '@/features/shared/services';
import { useAuthorize } from '@/features/shared/useAuthenticate';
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
  const { device } = useServices();
  const { biometricLock } = useCollection('settings');
  const runAction = useRunAction();
  const authorize = useAuthorize();
  const [result, reloadMethod] = useDeviceQuery(() => device.authentication.getMethod());
  useOnForeground(reloadMethod);

  const method = result.status === 'success' ? result.value : null;
  const biometricMethod = method === 'passcode' || method === 'none' ? null : method;
  const isUnavailable = !biometricLock && result.status !== 'loading' && biometricMethod === null;

  const hint =
    device.application.platform === 'android' ? t('settings.privacyCoverHint.android') : undefined;

  async function toggleLock() {
    if (await authorize())
      await runAction(actions.updateSettings({ biometricLock: !biometricLock }));
  }

  return (
    <SelectionRow
      role="switch"
      leading={<IconTile icon={method === 'faceId' ? ScanFace : Lock} size={MENU_TILE_SIZE} />}
      title={t(`lock.setting.${biometricMethod ?? 'biometrics'}`)}
      subtitle={isUnavailable ? t('lock.unavailable') : hint}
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
