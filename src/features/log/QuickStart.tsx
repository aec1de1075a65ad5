import { router } from 'expo-router';

import { sortByRecency } from '@/domain/activities';
import { useGetAppearance } from '@/features/shared/activityAppearance';
import { toExistingChoice } from '@/features/shared/activityOptions';
import { useData } from '@/features/shared/services';
import { useRunExclusiveAction } from '@/features/shared/useRunAction';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';
import { SectionHeader } from '@/ui/Card';
import { Chip, ChipGroup } from '@/ui/Chip';

const CHIP_COUNT = 5;

export function QuickStart() {
  const t = useTranslate();
  const getAppearance = useGetAppearance();
  const runAction = useRunExclusiveAction();
  const activities = sortByRecency(useData()).slice(0, CHIP_COUNT);
  if (activities.length === 0) return null;

  /** While a session is active, the action changes nothing and that session opens. */
  async function startFocus(activityId: string) {
    const action = actions.startFocus({
      activity: toExistingChoice(activityId),
      targetMinutes: null,
    });
    if (await runAction(action)) router.navigate('/focus');
  }

  return (
    <>
      <SectionHeader title={t('log.quickStart')} />
      <ChipGroup>
        {activities.map(({ id, color }) => {
          const { name } = getAppearance(id);
          return (
            <Chip
              key={id}
              label={name}
              accessibilityLabel={t('log.startActivity', { name })}
              dotColor={color}
              onPress={() => startFocus(id)}
            />
          );
        })}
      </ChipGroup>
    </>
  );
}
