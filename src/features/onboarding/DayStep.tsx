import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { type DayKey, getDayBlocks } from '@/domain/plan';

import type { DayType } from '@/domain/schemas';
import { getChoiceKey, useDescribeChoice } from '@/features/shared/activityOptions';
import { AddBlockButton, BlockList } from '@/features/shared/BlockList';
import { DaySummaryCard } from '@/features/shared/DaySummaryCard';
import { useCollection } from '@/features/shared/services';
import { useBlockOptions } from '@/features/shared/useBlockOptions';
import { WeekendDaysCard } from '@/features/shared/WeekendDaysCard';
import { useTranslate } from '@/i18n/useTranslate';
import { Button, ButtonRow } from '@/ui/Button';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Screen } from '@/ui/Screen';
import { Column } from '@/ui/Stack';

import { StepHeader, StepTitle } from './StepHeader';

const SUGGESTION_COUNT = 8;

/** The activities that the day lacks. A tap opens the block sheet with that activity selected. */
function Suggestions({ day }: { day: DayKey }) {
  const describeChoice = useDescribeChoice();
  const { unplanned } = useBlockOptions(getDayBlocks(useCollection('planBlocks'), day));
  return (
    <ChipGroup>
      {unplanned.slice(0, SUGGESTION_COUNT).map((choice) => {
        const choiceKey = getChoiceKey(choice);
        return (
          <Chip
            key={choiceKey}
            icon={Plus}
            label={describeChoice(choice).name}
            onPress={() => router.push({ pathname: '/block', params: { ...day, choiceKey } })}
          />
        );
      })}
    </ChipGroup>
  );
}

function DayStep({ dayType, nextPath }: { dayType: DayType; nextPath: string }) {
  const t = useTranslate();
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
      <BlockList
        day={day}
        header={header}
        footer={
          <Column gap="md">
            <Suggestions day={day} />
            {dayType === 'weekend' && <WeekendDaysCard />}
          </Column>
        }
      />
    </Screen>
  );
}

export function WeekdayStep() {
  return <DayStep dayType="weekday" nextPath="/onboarding/weekend" />;
}

export function WeekendStep() {
  return <DayStep dayType="weekend" nextPath="/onboarding/goal" />;
}
