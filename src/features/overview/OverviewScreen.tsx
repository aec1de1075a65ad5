import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings';

import { getPlan, isPlanEmpty, type Plan } from '@/domain/plan';
import { DAY_TYPES } from '@/domain/schemas';
import { DayDonutCard } from '@/features/shared/DayDonutCard';
import { PlanEmptyState } from '@/features/shared/PlanEmptyState';
import { useData } from '@/features/shared/services';
import { useTranslate } from '@/i18n/useTranslate';
import { IconButton } from '@/ui/Button';
import { TabHeader } from '@/ui/Header';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Row } from '@/ui/Stack';

import { Legend } from './Legend';
import { WeekHero } from './WeekHero';
import { WeekSoFar } from './WeekSoFar';
import { WinBackCard } from './WinBackCard';

function PlanOverview({ plan }: { plan: Plan }) {
  const t = useTranslate();
  const emptyDayType = DAY_TYPES.find((dayType) => plan[dayType].length === 0);
  return (
    <>
      <WeekHero plan={plan} />
      <Row gap="md" align="stretch">
        {DAY_TYPES.map((dayType) => (
          <DayDonutCard
            key={dayType}
            title={t(`dayName.${dayType}`)}
            items={plan[dayType]}
            day={{ schedule: 'current', dayType }}
          />
        ))}
      </Row>
      {emptyDayType && <Notice tone="warning" message={t(`overview.emptyDay.${emptyDayType}`)} />}
      <WinBackCard />
      <Legend plan={plan} />
      <WeekSoFar />
    </>
  );
}

export function OverviewScreen() {
  const t = useTranslate();
  const plan = getPlan(useData());
  const header = (
    <TabHeader title={t('tabs.overview')}>
      <IconButton
        icon={Pencil}
        label={t('overview.editDays')}
        onPress={() => router.push('/day-editor')}
      />
      <IconButton
        icon={Settings}
        label={t('settings.title')}
        onPress={() => router.push('/settings')}
      />
    </TabHeader>
  );
  return (
    <Screen isLaunchScreen header={header}>
      {isPlanEmpty(plan) ? (
        <PlanEmptyState message={t('planEmpty.overview')} />
      ) : (
        <PlanOverview plan={plan} />
      )}
    </Screen>
  );
}
