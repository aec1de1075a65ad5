import { useTranslate } from '@/i18n/useTranslate';
/** Returns the accessible names of the buttons that change the value called `name`. */
export function useStepperLabels(name: string) {
  const t = useTranslate();
  return {
    decreaseLabel: t('common.decrease', { name }),
    increaseLabel: t('common.increase', { name }),
  };
}
