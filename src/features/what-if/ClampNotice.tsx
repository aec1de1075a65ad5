import type { DayPreview } from '@/domain/scenarios';
import { useFormatters } from '@/features/shared/useFormatters';
import { useTranslate } from '@/i18n/useTranslate';
import { Notice } from '@/ui/Notice';

/** Explains each day on which the applied change differs from the requested one. */
export function ClampNotice({ days }: { days: readonly DayPreview[] }) {
  const t = useTranslate();
  const { formatDuration } = useFormatters();
  const messages = days.flatMap(({ dayType, clampReason, minutesBefore, minutesAfter }) =>
    clampReason
      ? t(`whatIf.clamp.${clampReason}`, {
          days: t(`scenarioDayType.${dayType}`),
          duration: formatDuration(Math.abs(minutesAfter - minutesBefore)),
        })
      : [],
  );
  return messages.length > 0 && <Notice tone="warning" message={messages.join('\n')} />;
}
