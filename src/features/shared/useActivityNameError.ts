import { useState } from 'react';

import { type ActivityChoice, getNameError } from '@/domain/activities';
import { removeById } from '@/domain/records';
import { MAX_ACTIVITY_NAME_LENGTH } from '@/domain/schemas';
import { formatActivityName } from '@/i18n/activityName';
import { useTranslate } from '@/i18n/useTranslate';

import { useCollection } from './services';

/** Returns the message for an invalid activity name, else `null`. */
export function useActivityNameError(name: string, editedActivityId = ''): string | null {
  const t = useTranslate();
  // The activities at opening: after a save, the closing form must not report its own name.
  const [activities] = useState(useCollection('activities'));
  const otherNames = removeById(activities, editedActivityId).map((activity) =>
    formatActivityName(activity, t),
  );
  const error = getNameError(name, otherNames);
  return error && t(`nameError.${error}`, { max: MAX_ACTIVITY_NAME_LENGTH });
}

export function getTypedName(choice: ActivityChoice | null): string {
  return choice?.kind === 'new' ? choice.name : '';
}

/** Returns `choice` if it can be saved, else `null`. */
export function useValidChoice(choice: ActivityChoice | null): ActivityChoice | null {
  const nameError = useActivityNameError(getTypedName(choice));
  return choice?.kind === 'new' && nameError ? null : choice;
}
