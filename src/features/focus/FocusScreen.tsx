import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import Sun from 'lucide-react-native/icons/sun';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getSessionParts, isPaused, exceedsExpectedDuration } from '@/domain/focusTime';
import { sumMinutes } from '@/domain/plan';
import type { FocusSession } from '@/domain/schemas';
import { useGetAppearance } from '@/features/shared/activityAppearance';
import { openLog, useCloseRoute } from '@/features/shared/navigation';
import { useCollection, useServices } from '@/features/shared/services';
import { StackHeader } from '@/features/shared/StackHeader';
import { useDialogs } from '@/features/shared/useDialogs';
import { useFormatters } from '@/features/shared/useFormatters';
import { useRunAction, useRunExclusiveAction } from '@/features/shared/useRunAction';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';
import { Button, ButtonRow, IconButton } from '@/ui/Button';
import { Dot } from '@/ui/Icon';
import { Screen } from '@/ui/Screen';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { ColorSchemeContext, RADII, SIZES, SPACING, useColors } from '@/ui/theme';

import { FocusTimer } from './FocusTimer';
import { useKeepAwake } from './useKeepAwake';

function FocusControls({ session }: { session: FocusSession }) {
  const t = useTranslate();
  const { formatDuration } = useFormatters();
  const { clock } = useServices().device;
  const runAction = useRunExclusiveAction();
  const { requestConfirmation } = useDialogs();
  const isSessionPaused = isPaused(session);

  async function stopSession() {
    const now = clock.getTime();
    if (exceedsExpectedDuration(session, now)) return router.push('/focus-end');
    const minutes = sumMinutes(getSessionParts(session, now));
    const message =
      minutes > 0 ? t('focus.logged', { duration: formatDuration(minutes) }) : t('focus.tooShort');
    await runAction(minutes > 0 ? actions.stopFocus({}) : actions.discardFocus(), { message });
  }

  async function discardSession() {
    const isConfirmed = await requestConfirmation({
      title: t('focus.discardTitle'),
      message: t('focus.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await runAction(actions.discardFocus());
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          icon={isSessionPaused ? Play : Pause}
          label={t(isSessionPaused ? 'focus.resume' : 'focus.pause')}
          onPress={() => runAction(actions.setFocusPaused(!isSessionPaused))}
        />
        <Button icon={Square} label={t('focus.stop')} onPress={stopSession} />
      </ButtonRow>
      <Button variant="plainMuted" label={t('common.discard')} onPress={discardSession} />
    </>
  );
}

function ActiveSession({ session }: { session: FocusSession }) {
  const t = useTranslate();
  const colors = useColors();
  const { formatTime } = useFormatters();
  const { name, color } = useGetAppearance()(session.activityId);
  const { keepAwake } = useCollection('settings');
  const closeRoute = useCloseRoute();
  const runAction = useRunAction();
  useKeepAwake(keepAwake && !isPaused(session));

  const toggleKeepAwake = () =>
    runAction(actions.updateSettings({ keepAwake: !keepAwake }), {
      message: t(keepAwake ? 'focus.keepAwakeOff' : 'focus.keepAwakeOn'),
    });
  const header = (
    <StackHeader
      title={t('focus.title')}
      leading={<IconButton icon={ChevronDown} label={t('focus.minimize')} onPress={closeRoute} />}
      trailing={
        <IconButton
          icon={Sun}
          role="switch"
          aria-checked={keepAwake}
          label={t('focus.keepAwake')}
          isActive={keepAwake}
          onPress={toggleKeepAwake}
        />
      }
    />
  );
  return (
    <Screen header={header} footer={<FocusControls session={session} />}>
      <Column align="center" justify="space-evenly" gap="md" style={styles.content}>
        <Row gap="sm" style={[styles.activity, { backgroundColor: colors.surface }]}>
          <Dot color={color} />
          <Text variant="bodyStrong">{name}</Text>
        </Row>
        <FocusTimer session={session} />
        <Text color="textMuted">
          {t('focus.startedAt', { time: formatTime(Date.parse(session.startedAt)) })}
        </Text>
      </Column>
    </Screen>
  );
}

/** Is dark in both themes. When the session ends, it returns to the Log. */
export function FocusScreen() {
  const session = useCollection('focusSession');
  const isFocused = useIsFocused();
  const [lastSession, setLastSession] = useState(session);
  if (session && session !== lastSession) setLastSession(session);

  const hasEnded = session === null;
  useEffect(() => {
    if (hasEnded && isFocused) openLog();
  }, [hasEnded, isFocused]);

  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      {lastSession && <ActiveSession session={lastSession} />}
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  activity: {
    maxWidth: '100%',
    minHeight: SIZES.target,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.full,
  },
});
