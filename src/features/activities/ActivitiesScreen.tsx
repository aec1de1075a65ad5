import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Shapes from 'lucide-react-native/icons/shapes';

import { getPlan, getWeeklyActivityMinutes } from '@/domain/plan';
import { ActivityRow } from '@/features/shared/ActivityRow';
import { openActivity } from '@/features/shared/navigation';
import { useData } from '@/features/shared/services';
import { StackHeader } from '@/features/shared/StackHeader';
import { useFormatters } from '@/features/shared/useFormatters';
import { useTranslate } from '@/i18n/useTranslate';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ListCard } from '@/ui/List';
import { Screen } from '@/ui/Screen';

export function ActivitiesScreen() {
  const t = useTranslate();
  const { formatDuration } = useFormatters();
  const data = useData();
  const plan = getPlan(data);

  function describeWeeklyTime(activityId: string): string {
    const minutes = getWeeklyActivityMinutes(plan, activityId);
    return minutes > 0
      ? t('common.perWeek', { duration: formatDuration(minutes) })
      : t('activity.notInPlan');
  }

  return (
    <Screen
      header={<StackHeader title={t('activity.all')} />}
      footer={
        <Button
          icon={Plus}
          label={t('activity.new')}
          onPress={() => router.push('/activity-form')}
        />
      }
    >
      {data.activities.length === 0 ? (
        <EmptyState
          icon={Shapes}
          title={t('activity.emptyTitle')}
          message={t('activity.emptyMessage')}
        />
      ) : (
        <ListCard>
          {data.activities.map(({ id }) => (
            <ActivityRow
              key={id}
              hasChevron
              activityId={id}
              subtitle={describeWeeklyTime(id)}
              onPress={() => openActivity(id)}
            />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
