import { LANGUAGES } from '@/domain/languages';
import { useCollection } from '@/features/shared/services';
import { StackHeader } from '@/features/shared/StackHeader';
import { useRunAction } from '@/features/shared/useRunAction';
import { LANGUAGE_INFO } from '@/i18n/languageInfo';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';
import { ListCard } from '@/ui/List';
import { Screen } from '@/ui/Screen';
import { SelectionRow } from '@/ui/SelectionRows';
import { Text } from '@/ui/Text';

export function LanguageScreen() {
  const t = useTranslate();
  const settings = useCollection('settings');
  const runAction = useRunAction();
  return (
    <Screen header={<StackHeader title={t('settings.language')} />}>
      <ListCard>
        {LANGUAGES.map((language) => (
          <SelectionRow
            key={language}
            role="radio"
            aria-label={LANGUAGE_INFO[language].name}
            accessibilityLanguage={language}
            leading={<Text variant="figure">{LANGUAGE_INFO[language].flag}</Text>}
            title={LANGUAGE_INFO[language].name}
            isChecked={language === settings.language}
            onPress={() => runAction(actions.updateSettings({ language }))}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
