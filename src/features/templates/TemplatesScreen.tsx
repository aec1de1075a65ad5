import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { SCHEDULES } from '@/domain/schemas';
import type { TemplateId } from '@/domain/templates';
import { parseDayKey } from '@/features/shared/navigation';
import { StackHeader } from '@/features/shared/StackHeader';
import { TemplateGrid } from '@/features/shared/TemplateGrid';
import { useDialogs } from '@/features/shared/useDialogs';
import { useSubmitAction } from '@/features/shared/useSubmitAction';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';

export function TemplatesScreen() {
  const t = useTranslate();
  const params = useLocalSearchParams<{ schedule?: string }>();
  const [schedule, setSchedule] = useState(parseDayKey(params).schedule);
  const [templateId, setTemplateId] = useState<TemplateId | null>(null);
  const submitAction = useSubmitAction();
  const { requestConfirmation } = useDialogs();

  async function applyTemplate() {
    if (!templateId) return;
    const isConfirmed = await requestConfirmation({
      title: t('templates.confirmTitle', { name: t(`templates.name.${templateId}`) }),
      message: t(`templates.confirmMessage.${schedule}`),
      confirmLabel: t('common.replace'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await submitAction(actions.applyTemplate({ templateId, schedule }), {
      message: t('templates.applied'),
      canUndo: true,
    });
  }

  return (
    <Screen
      header={<StackHeader title={t('templates.title')} />}
      footer={
        <Button
          label={t(`templates.apply.${schedule}`)}
          disabled={!templateId}
          onPress={applyTemplate}
        />
      }
    >
      <SegmentedControl
        values={SCHEDULES}
        value={schedule}
        getLabel={(value) => t(`schedule.${value}`)}
        onChange={setSchedule}
      />
      <TemplateGrid selectedId={templateId} onSelect={setTemplateId} />
      <Text variant="caption" color="textMuted" align="center">
        {t('templates.hint')}
      </Text>
    </Screen>
  );
}
