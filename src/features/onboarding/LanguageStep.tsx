import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { LANGUAGES } from '@/domain/languages';
import { Logo } from '@/features/shared/Logo';
import { ProgressOverlay } from '@/features/shared/ProgressOverlay';
import { useCollection } from '@/features/shared/services';
import { useBackupImport } from '@/features/shared/useBackupImport';
import { useProgressTask } from '@/features/shared/useProgressTask';
import { useRunAction } from '@/features/shared/useRunAction';
import { LANGUAGE_INFO } from '@/i18n/languageInfo';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';
import { Button } from '@/ui/Button';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Screen } from '@/ui/Screen';
import { Column } from '@/ui/Stack';
import { useIsCompact } from '@/ui/layoutMode';

import { StepTitle } from './StepHeader';

export function LanguageStep() {
  const t = useTranslate();
  const settings = useCollection('settings');
  const isCompact = useIsCompact();
  const runAction = useRunAction();
  const [progress, runWithProgress] = useProgressTask();
  const importBackup = useBackupImport(runWithProgress);
  return (
    <Screen
      isLaunchScreen
      footer={
        <>
          <Button
            label={t('common.continue')}
            onPress={() => router.navigate('/onboarding/template')}
          />
          <Button variant="plain" label={t('backup.restore')} onPress={importBackup} />
        </>
      }
    >
      <Column justify="center" gap="xl" style={styles.introduction}>
        <Logo size={isCompact ? 56 : 96} />
        <StepTitle title={t('onboarding.welcomeTitle')} subtitle={t('onboarding.welcomeMessage')} />
      </Column>
      <Field label={t('settings.language')}>
        <ChipGroup>
          {LANGUAGES.map((language) => {
            const { flag, name } = LANGUAGE_INFO[language];
            return (
              <Chip
                key={language}
                isStretched
                role="radio"
                width="30%"
                label={`${flag} ${name}`}
                accessibilityLabel={name}
                isSelected={language === settings.language}
                onPress={() => runAction(actions.updateSettings({ language }))}
              />
            );
          })}
        </ChipGroup>
      </Field>
      <ProgressOverlay progress={progress} />
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { flexGrow: 1 } });
