import { type ActivityChoice, listSuggestedKeys } from '@/domain/activities';
import { BUILT_IN_CATEGORIES } from '@/domain/builtInActivities';
import { CATEGORY_COLORS } from '@/domain/categories';
import { createBuiltInNameGetter } from '@/i18n/activityName';
import { useTranslate } from '@/i18n/useTranslate';

import { useGetAppearance } from './activityAppearance';
import { useCollection } from './services';

export function toExistingChoice(activityId: string): ActivityChoice {
  return { kind: 'existing', activityId };
}

/** Returns a string that identifies `choice` among the options of a form. */
export function getChoiceKey(choice: ActivityChoice): string {
  switch (choice.kind) {
    case 'existing':
      return `existing:${choice.activityId}`;
    case 'builtIn':
      return `builtIn:${choice.builtInKey}`;
    case 'new':
      return `new:${choice.name.trim().toLowerCase()}`;
  }
}

/** Returns the common activities that the user does not have yet. */
export function useSuggestedChoices(): ActivityChoice[] {
  const t = useTranslate();
  return listSuggestedKeys(useCollection('activities'), createBuiltInNameGetter(t)).map(
    (builtInKey) => ({ kind: 'builtIn', builtInKey }),
  );
}

/** Returns the function that gives the name and colour of a choice. An unsaved one has its category's colour. */
export function useDescribeChoice(): (choice: ActivityChoice) => { name: string; color: string } {
  const t = useTranslate();
  const getAppearance = useGetAppearance();
  return (choice) => {
    switch (choice.kind) {
      case 'existing':
        return getAppearance(choice.activityId);
      case 'builtIn':
        return {
          name: t(`builtIn.${choice.builtInKey}`),
          color: CATEGORY_COLORS[BUILT_IN_CATEGORIES[choice.builtInKey]],
        };
      case 'new':
        return { name: choice.name.trim(), color: CATEGORY_COLORS[choice.category] };
    }
  };
}
