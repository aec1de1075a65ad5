import { useTranslation } from 'react-i18next';

import { MINUTES_PER_WEEK } from '@/domain/dates';
import {
  getActivityMinutes,
  getFreeMinutes,
  getWeeklyFreeMinutes,
  listWeeklyActivityMinutes,
  type Plan,
} from '@/domain/plan';
import { useGetAppearance } from '@/features/shared/activityAppearance';
import { openActivity } from '@/features/shared/navigation';
import { useDayMinutesText } from '@/features/shared/useDayMinutesText';
import { useFormatters } from '@/features/shared/useFormatters';
import { SectionHeader } from '@/ui/Card';
import { Dot } from '@/ui/Icon';
import { ListCard, ListRow } from '@/ui/List';
import { useColors } from '@/ui/theme';

export function Legend({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDuration, formatWeeklyFree } = useFormatters();
  const getAppearance = useGetAppearance();
  const getDayMinutesText = useDayMinutesText(formatDuration);
  return (
    <>
      <SectionHeader
        title={t('overview.legendTitle')}
        detail={t('common.ofDuration', { duration: formatDuration(MINUTES_PER_WEEK) })}
      />
      <ListCard>
        {listWeeklyActivityMinutes(plan).map(({ activityId, minutes }) => (
          <ListRow
            key={activityId}
            isValueStrong
            leading={<Dot color={getAppearance(activityId).color} />}
            title={getAppearance(activityId).name}
            subtitle={getDayMinutesText((dayType) => getActivityMinutes(plan[dayType], activityId))}
            value={formatDuration(minutes)}
            onPress={() => openActivity(activityId)}
          />
        ))}
        <ListRow
          isValueStrong
          leading={<Dot color={colors.freeTime} />}
          title={t('common.freeTime')}
          titleColor="accent"
          subtitle={getDayMinutesText((dayType) => getFreeMinutes(plan[dayType]))}
          value={formatWeeklyFree(getWeeklyFreeMinutes(plan))}
        />
      </ListCard>
    </>
  );
}
