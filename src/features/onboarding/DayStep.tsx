import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { DayType } from '@/domain/schemas';
import { AddBlockButton, BlockList } from '@/features/shared/BlockList';
import { DaySummaryCard } from '@/features/shared/DaySummaryCard';
import { Button, ButtonRow } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { Column } from '@/ui/Stack';

import { StepHeader, StepTitle } from './StepHeader';

function DayStep({ dayType, nextPath }: { dayType: DayType; nextPath: string }) {
  const { t } = useTranslation();
  const day = { schedule: 'current', dayType } as const;
  const footer = (
    <ButtonRow>
      <AddBlockButton day={day} variant="secondary" />
      <Button label={t('common.continue')} onPress={() => router.navigate(nextPath)} />
    </ButtonRow>
  );
  const header = (
    <Column gap="md">
      <StepTitle
        title={t(`onboarding.dayTitle.${dayType}`)}
        subtitle={t('onboarding.dayMessage')}
      />
      <DaySummaryCard day={day} />
    </Column>
  );
  return (
    <Screen hasOwnScroll header={<StepHeader step={dayType} />} footer={footer}>
      <BlockList day={day} header={header} />
    </Screen>
  );
}

export function WeekdayStep() {
  return <DayStep dayType="weekday" nextPath="/onboarding/weekend" />;
}

export function WeekendStep() {
  return <DayStep dayType="weekend" nextPath="/onboarding/goal" />;
}
