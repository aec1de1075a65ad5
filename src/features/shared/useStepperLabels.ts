import { useTranslation } from 'react-i18next';

/** Returns the accessible names of the buttons that change the value called `name`. */
export function useStepperLabels(name: string) {
  const { t } = useTranslation();
  return {
    decreaseLabel: t('common.decrease', { name }),
    increaseLabel: t('common.increase', { name }),
  };
}
