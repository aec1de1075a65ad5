import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';

import { previewScenario } from '@/domain/scenarios';
import type { Scenario } from '@/domain/schemas';
import { ActivityRow } from '@/features/shared/ActivityRow';
import { useCollection, useData } from '@/features/shared/services';
import { useFormatters } from '@/features/shared/useFormatters';
import { useTranslate } from '@/i18n/useTranslate';
import { SectionHeader } from '@/ui/Card';
import { ListCard } from '@/ui/List';
import { Pill } from '@/ui/Pill';

import { useDescribeChange } from './useDescribeChange';

export function ScenarioResultPill({ scenario }: { scenario: Scenario }) {
  const t = useTranslate();
  const { formatWeeklyDelta } = useFormatters();
  const { freedMinutes } = previewScenario(useData(), scenario);
  if (scenario.appliedAt) return <Pill icon={Check} label={t('whatIf.isApplied')} />;
  return (
    <Pill tone={freedMinutes > 0 ? 'accent' : 'neutral'} label={formatWeeklyDelta(freedMinutes)} />
  );
}

export function SavedScenarios() {
  const t = useTranslate();
  const scenarios = useCollection('scenarios');
  const describeChange = useDescribeChange();
  if (scenarios.length === 0) return null;
  const pendingFirst = [...scenarios].sort(
    (a, b) => Number(a.appliedAt !== null) - Number(b.appliedAt !== null),
  );
  return (
    <>
      <SectionHeader title={t('whatIf.savedTitle')} />
      <ListCard>
        {pendingFirst.map((scenario) => (
          <ActivityRow
            key={scenario.id}
            activityId={scenario.activityId}
            title={scenario.name}
            subtitle={describeChange(scenario)}
            trailing={<ScenarioResultPill scenario={scenario} />}
            onPress={() =>
              router.push({ pathname: '/scenario', params: { scenarioId: scenario.id } })
            }
          />
        ))}
      </ListCard>
    </>
  );
}
