import { useTranslate } from '@/i18n/useTranslate';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

import { useFormatters } from './useFormatters';

/** The free time of one day, with a secondary figure beside it. */
export function FreeTimeSummary({ freeMinutes, detail }: { freeMinutes: number; detail: string }) {
  const t = useTranslate();
  const { formatDuration } = useFormatters();
  return (
    <Row accessible wrap justify="space-between" align="baseline" style={{ columnGap: SPACING.md }}>
      <Text color="textMuted">
        <Text variant="figure" color="accent">
          {formatDuration(freeMinutes)}
        </Text>
        {` ${t('common.free')}`}
      </Text>
      <Text variant="caption" color="textMuted">
        {detail}
      </Text>
    </Row>
  );
}
