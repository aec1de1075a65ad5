import { type DayKey, getDayBlocks, getFreeMinutes } from '@/domain/plan';
import { DAY_TYPES, SCHEDULES } from '@/domain/schemas';
import { getDaySegments } from '@/features/shared/daySegments';
import { useData } from '@/features/shared/services';
import { Sheet } from '@/features/shared/Sheet';
import { useFormatters } from '@/features/shared/useFormatters';
import { useSubmitAction } from '@/features/shared/useSubmitAction';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';
import { Donut } from '@/ui/Donut';
import { List, ListRow } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { SIZES } from '@/ui/theme';

import { useDayParams } from './useDayParams';

const ALL_DAYS = SCHEDULES.flatMap((schedule) =>
  DAY_TYPES.map((dayType) => ({ schedule, dayType })),
);

export function CopyDaySheet() {
  const t = useTranslate();
  const { formatDuration } = useFormatters();
  const { activities, planBlocks } = useData();
  const target = useDayParams();
  const submitAction = useSubmitAction();
  const getDayName = ({ schedule, dayType }: DayKey) => t(`planDay.${schedule}.${dayType}`);
  const sources = ALL_DAYS.filter(
    (day) => day.schedule !== target.schedule || day.dayType !== target.dayType,
  )
    .map((day) => ({ day, blocks: getDayBlocks(planBlocks, day) }))
    .filter(({ blocks }) => blocks.length > 0);

  return (
    <Sheet title={t('copyDay.title')} subtitle={t('copyDay.replaces', { day: getDayName(target) })}>
      {sources.length === 0 && <Notice message={t('copyDay.empty')} />}
      <List>
        {sources.map(({ day, blocks }) => (
          <ListRow
            key={getDayName(day)}
            hasChevron
            leading={<Donut segments={getDaySegments(blocks, activities)} size={SIZES.target} />}
            title={getDayName(day)}
            subtitle={t('common.freeDuration', {
              duration: formatDuration(getFreeMinutes(blocks)),
            })}
            onPress={() =>
              submitAction(actions.copyDay({ source: day, target }), {
                message: t('copyDay.done'),
                canUndo: true,
              })
            }
          />
        ))}
      </List>
    </Sheet>
  );
}
