import { router } from 'expo-router';
import ChartPie from 'lucide-react-native/icons/chart-pie';

import { useTranslate } from '@/i18n/useTranslate';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import type { IconComponent } from '@/ui/Icon';

/** Shown by every screen that needs a Current plan while there is none. */
export function PlanEmptyState({
  message,
  icon = ChartPie,
}: {
  message: string;
  icon?: IconComponent;
}) {
  const t = useTranslate();
  return (
    <EmptyState icon={icon} title={t('planEmpty.title')} message={message}>
      <Button label={t('planEmpty.describe')} onPress={() => router.push('/day-editor')} />
      <Button
        variant="plain"
        label={t('templates.start')}
        onPress={() => router.push('/templates')}
      />
    </EmptyState>
  );
}
