import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useTranslate } from '@/i18n/useTranslate';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

export function ReadFailure({ onRetry }: { onRetry: () => void }) {
  const t = useTranslate();
  return (
    <EmptyState
      isError
      icon={TriangleAlert}
      title={t('calendar.failureTitle')}
      message={t('calendar.failureMessage')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
