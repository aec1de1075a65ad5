import { listCorrections, type PlanCorrection } from '@/domain/corrections';
import type { ReportSource } from '@/domain/dayReport';
import { useGetAppearance } from '@/features/shared/activityAppearance';
import { ActivityTile } from '@/features/shared/ActivityRow';
import { useCollection } from '@/features/shared/services';
import { useFormatters } from '@/features/shared/useFormatters';
import { useRunExclusiveAction } from '@/features/shared/useRunAction';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';
import { Button } from '@/ui/Button';
import { Card, SectionHeader } from '@/ui/Card';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';

function CorrectionCard({ correction }: { correction: PlanCorrection }) {
  const { activityId, dayType, confirmedDayCount, plannedMinutes, suggestedMinutes } = correction;
  const t = useTranslate();
  const { formatDuration } = useFormatters();
  const { name } = useGetAppearance()(activityId);
  const runAction = useRunExclusiveAction();
  const actual = formatDuration(suggestedMinutes);
  return (
    <Card>
      <Row gap="md">
        <ActivityTile activityId={activityId} />
        <Text>
          {t(`review.correction.${dayType}`, {
            name,
            actual,
            count: confirmedDayCount,
            planned: formatDuration(plannedMinutes),
          })}
        </Text>
      </Row>
      <Button
        isSmall
        variant="secondary"
        label={t('review.updatePlan', { duration: actual })}
        onPress={() =>
          runAction(actions.applyCorrection(correction), {
            message: t('whatIf.appliedToast'),
            canUndo: true,
          })
        }
      />
    </Card>
  );
}

export function Corrections({ source }: { source: ReportSource }) {
  const t = useTranslate();
  const corrections = listCorrections(source, useCollection('activities'));
  if (corrections.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('review.correctionsTitle')} detail={t('review.correctionsPeriod')} />
      {corrections.map((correction) => (
        <CorrectionCard
          key={`${correction.dayType} ${correction.activityId}`}
          correction={correction}
        />
      ))}
    </>
  );
}
