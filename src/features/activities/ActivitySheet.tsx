import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import { MINUTES_PER_WEEK } from '@/domain/dates';
import { getDayBlocks, getPlan, getWeeklyActivityMinutes } from '@/domain/plan';
import { type Activity, DAY_TYPES, SCHEDULES } from '@/domain/schemas';
import { ActivityTile } from '@/features/shared/ActivityRow';
import { openBlockSheet } from '@/features/shared/BlockRow';
import { MissingRecordSheet } from '@/features/shared/MissingRecordSheet';
import { openTab } from '@/features/shared/navigation';
import { useCollection, useData } from '@/features/shared/services';
import { Sheet } from '@/features/shared/Sheet';
import { useDialogs } from '@/features/shared/useDialogs';
import { useFormatters } from '@/features/shared/useFormatters';
import { useOpenedRecord } from '@/features/shared/useOpenedRecord';
import { useSubmitAction } from '@/features/shared/useSubmitAction';
import { formatActivityName } from '@/i18n/activityName';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';
import { ProgressBar } from '@/ui/Bars';
import { Button, ButtonRow } from '@/ui/Button';
import { List, ListRow } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';

function ActivityPlan({ activity }: { activity: Activity }) {
  const t = useTranslate();
  const { formatDuration } = useFormatters();
  const data = useData();
  const weeklyMinutes = getWeeklyActivityMinutes(getPlan(data), activity.id);
  const blocks = SCHEDULES.flatMap((schedule) =>
    DAY_TYPES.flatMap((dayType) => getDayBlocks(data.planBlocks, { schedule, dayType })),
  ).filter((block) => block.activityId === activity.id);
  if (blocks.length === 0) return <Notice message={t('activity.notPlanned')} />;
  return (
    <Column gap="sm">
      <Row accessible wrap align="baseline" gap="sm">
        <Text variant="title">{formatDuration(weeklyMinutes)}</Text>
        <Text color="textMuted">{t('activity.perWeek')}</Text>
      </Row>
      <ProgressBar fraction={weeklyMinutes / MINUTES_PER_WEEK} color={activity.color} />
      <List>
        {blocks.map((block) => (
          <ListRow
            key={block.id}
            hasChevron
            title={t(`planDay.${block.schedule}.${block.dayType}`)}
            value={formatDuration(block.minutes)}
            onPress={() => openBlockSheet(block)}
          />
        ))}
      </List>
    </Column>
  );
}

export function ActivitySheet() {
  const t = useTranslate();
  const params = useLocalSearchParams<{ activityId?: string }>();
  const activity = useOpenedRecord(useCollection('activities'), params.activityId);
  const submitAction = useSubmitAction();
  const { requestConfirmation } = useDialogs();
  if (!activity) return <MissingRecordSheet />;
  const activityId = activity.id;
  const name = formatActivityName(activity, t);
  const categoryName = t(`category.${activity.category}`);

  async function deleteActivity() {
    const isConfirmed = await requestConfirmation({
      title: t('activity.deleteTitle'),
      message: t('activity.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed)
      await submitAction(actions.deleteActivity(activityId), {
        message: t('activity.deletedToast'),
      });
  }

  return (
    <Sheet
      title={name}
      subtitle={categoryName === name ? undefined : categoryName}
      leading={<ActivityTile activityId={activityId} size={48} />}
    >
      <ActivityPlan activity={activity} />
      <Column gap="xs">
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Pencil}
            label={t('common.edit')}
            onPress={() => router.push({ pathname: '/activity-form', params: { activityId } })}
          />
          <Button
            icon={SlidersHorizontal}
            label={t('whatIf.title')}
            onPress={() => openTab({ pathname: '/what-if', params: { activityId } })}
          />
        </ButtonRow>
        <Button variant="plainDanger" label={t('activity.delete')} onPress={deleteActivity} />
      </Column>
    </Sheet>
  );
}
