import { router } from 'expo-router';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';

import { isPaused } from '@/domain/focusTime';
import { useGetAppearance } from '@/features/shared/activityAppearance';
import { ActivityTile } from '@/features/shared/ActivityRow';
import { useCollection } from '@/features/shared/services';
import { useTranslate } from '@/i18n/useTranslate';
import { Icon } from '@/ui/Icon';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { SPACING, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { CompactTimer } from './FocusTimer';

/** Leads from every tab to the active session. */
export function FocusBar() {
  const t = useTranslate();
  const colors = useColors();
  const getAppearance = useGetAppearance();
  const session = useCollection('focusSession');
  if (!session) return null;
  return (
    <View style={[styles.frame, { backgroundColor: colors.hero }]}>
      <Touchable
        accessibilityHint={t('focus.open')}
        style={styles.bar}
        onPress={() => router.navigate('/focus')}
      >
        <ActivityTile activityId={session.activityId} size={34} />
        <Column fill>
          <Text variant="bodyStrong" color="onHero" numberOfLines={1}>
            {getAppearance(session.activityId).name}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {t(isPaused(session) ? 'focus.paused' : 'focus.title')}
          </Text>
        </Column>
        <CompactTimer session={session} />
        <Icon icon={ChevronUp} color="onHeroMuted" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderTopLeftRadius: 20, borderTopRightRadius: 20 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
