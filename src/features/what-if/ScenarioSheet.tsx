import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { getNameError } from '@/domain/activities';
import { previewScenario } from '@/domain/scenarios';
import { MAX_SCENARIO_NAME_LENGTH, type Scenario, scenarioNameSchema } from '@/domain/schemas';
import { ActivityRow } from '@/features/shared/ActivityRow';
import { MissingRecordSheet } from '@/features/shared/MissingRecordSheet';
import { useCollection, useData } from '@/features/shared/services';
import { Sheet } from '@/features/shared/Sheet';
import { SheetActions } from '@/features/shared/SheetActions';
import { useOpenedRecord } from '@/features/shared/useOpenedRecord';
import { useSubmitAction } from '@/features/shared/useSubmitAction';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';
import { TextField } from '@/ui/TextField';

import { ClampNotice } from './ClampNotice';
import { ScenarioResultPill } from './SavedScenarios';
import { useDescribeChange } from './useDescribeChange';

function ScenarioForm({ scenario }: { scenario: Scenario }) {
  const t = useTranslate();
  const describeChange = useDescribeChange();
  const preview = previewScenario(useData(), scenario);
  const [savedName] = useState(scenario.name);
  const [name, setName] = useState(savedName);
  const isNameChanged = name !== savedName;
  const submitAction = useSubmitAction({ hasTypedText: isNameChanged });
  const nameError = getNameError(name, [], scenarioNameSchema);
  const isApplied = scenario.appliedAt !== null;

  const renameScenario = () =>
    submitAction(actions.renameScenario({ scenarioId: scenario.id, name }));
  const applyScenario = () =>
    submitAction(actions.applyScenario(scenario.id), {
      message: t('whatIf.appliedToast'),
      canUndo: true,
    });
  const deleteScenario = () =>
    submitAction(actions.deleteScenario(scenario.id), {
      message: t('whatIf.deleted'),
      canUndo: true,
    });
  const canApply = !isApplied && preview.freedMinutes !== 0;

  return (
    <Sheet title={t('whatIf.scenario')}>
      <TextField
        label={t('activity.name')}
        value={name}
        error={nameError && t(`nameError.${nameError}`, { max: MAX_SCENARIO_NAME_LENGTH })}
        onChangeText={setName}
      />
      <ActivityRow
        activityId={scenario.activityId}
        subtitle={describeChange(scenario)}
        trailing={<ScenarioResultPill scenario={scenario} />}
      />
      {!isApplied && <ClampNotice days={preview.days} />}
      {isNameChanged ? (
        <SheetActions onSave={nameError ? null : renameScenario} onDelete={deleteScenario} />
      ) : (
        <SheetActions
          saveLabel={t(isApplied ? 'whatIf.isApplied' : 'common.apply')}
          onSave={canApply ? applyScenario : null}
          onDelete={deleteScenario}
        />
      )}
    </Sheet>
  );
}

export function ScenarioSheet() {
  const { scenarioId } = useLocalSearchParams<{ scenarioId?: string }>();
  const scenario = useOpenedRecord(useCollection('scenarios'), scenarioId);
  return scenario ? <ScenarioForm scenario={scenario} /> : <MissingRecordSheet />;
}
