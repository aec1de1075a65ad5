import { useState } from 'react';

import { GoalField, useSuggestedGoalHours } from '@/features/shared/GoalField';
import { useCollection } from '@/features/shared/services';
import { Sheet } from '@/features/shared/Sheet';
import { SheetActions } from '@/features/shared/SheetActions';
import { useSubmitAction } from '@/features/shared/useSubmitAction';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';

export function GoalSheet() {
  const t = useTranslate();
  const [savedHours] = useState(useCollection('goal').weeklyFreeHours);
  const suggestedHours = useSuggestedGoalHours();
  const [hours, setHours] = useState<number | null>(savedHours > 0 ? savedHours : suggestedHours);
  const submitAction = useSubmitAction();
  const saveGoal = (weeklyFreeHours: number) =>
    submitAction(actions.updateGoal({ weeklyFreeHours }));
  return (
    <Sheet title={t('goal.title')} subtitle={t('goal.hint')}>
      <GoalField hours={hours} onChange={setHours} />
      <SheetActions
        deleteLabel={t('goal.remove')}
        onSave={hours === null ? null : () => saveGoal(hours)}
        onDelete={savedHours > 0 ? () => saveGoal(0) : undefined}
      />
    </Sheet>
  );
}
