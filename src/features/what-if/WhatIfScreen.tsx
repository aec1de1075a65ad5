import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useEffect, useState } from 'react';

import { getPlan, isPlanEmpty } from '@/domain/plan';
import { sortByCutPriority, suggestCuts } from '@/domain/suggestedCuts';
import { CalloutCard } from '@/features/shared/CalloutCard';
import { PlanEmptyState } from '@/features/shared/PlanEmptyState';
import { useData } from '@/features/shared/services';
import { useTranslate } from '@/i18n/useTranslate';
import { TabHeader } from '@/ui/Header';
import { Screen } from '@/ui/Screen';

import { ActivityChips } from './ActivityChips';
import { SavedScenarios } from './SavedScenarios';
import { ScenarioEditor } from './ScenarioEditor';

type LinkParams = { activityId?: string };

function SuggestedCutsCard() {
  const t = useTranslate();
  const cutCount = suggestCuts(useData()).length;
  if (cutCount === 0) return null;
  return (
    <CalloutCard
      title={t('cuts.title')}
      subtitle={t('cuts.count', { count: cutCount })}
      onPress={() => router.push('/suggested-cuts')}
    />
  );
}

/** Returns the activity IDs in the order of the chips, and the selection. */
function useActivitySelection() {
  const data = useData();
  const navigation = useNavigation<{ setParams: (params: LinkParams) => void }>();
  const { activityId: linkedId } = useLocalSearchParams<LinkParams>();
  const [{ firstId, selectedId }, setSelection] = useState({ firstId: '', selectedId: '' });

  // A link selects its activity once, and moves its chip to the visible start of the row.
  if (linkedId && (linkedId !== firstId || linkedId !== selectedId)) {
    setSelection({ firstId: linkedId, selectedId: linkedId });
  }
  useEffect(() => {
    if (linkedId) navigation.setParams({ activityId: undefined });
  }, [navigation, linkedId]);

  const activityIds = sortByCutPriority(data.activities, getPlan(data))
    .map((activity) => activity.id)
    .sort((a, b) => Number(b === firstId) - Number(a === firstId));
  return {
    activityIds,
    selectedId: activityIds.includes(selectedId) ? selectedId : activityIds[0],
    onSelect: (activityId: string) => setSelection({ firstId, selectedId: activityId }),
  };
}

export function WhatIfScreen() {
  const t = useTranslate();
  const hasPlan = !isPlanEmpty(getPlan(useData()));
  const { selectedId, ...chipProps } = useActivitySelection();
  return (
    <Screen header={<TabHeader title={t('whatIf.title')} />}>
      {hasPlan && selectedId ? (
        <>
          <ScenarioEditor
            activityId={selectedId}
            activityChips={<ActivityChips selectedId={selectedId} {...chipProps} />}
          />
          <SuggestedCutsCard />
          <SavedScenarios />
        </>
      ) : (
        <PlanEmptyState icon={SlidersHorizontal} message={t('planEmpty.whatIf')} />
      )}
    </Screen>
  );
}
