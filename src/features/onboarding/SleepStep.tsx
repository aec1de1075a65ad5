import { router } from 'expo-router';

import { getFreeMinutesAfterSave } from '@/domain/blocks';
import { CATEGORY_COLORS } from '@/domain/categories';
import { DEFAULT_SLEEP_MINUTES, findSleepBlock } from '@/domain/onboarding';
import { getDayBlocks } from '@/domain/plan';
import { DAY_TYPES, type DayType, MIN_BLOCK_MINUTES } from '@/domain/schemas';
import { CATEGORY_ICONS } from '@/features/shared/activityAppearance';
import { DurationField } from '@/features/shared/DurationField';
import { useData } from '@/features/shared/services';
import { useRunExclusiveAction } from '@/features/shared/useRunAction';
import { createBuiltInNameGetter } from '@/i18n/activityName';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconTile } from '@/ui/Icon';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { useOnboardingDraft } from './draft';
import { StepHeader, StepTitle } from './StepHeader';

const SLEEP_STEP_MINUTES = 15;
const SLEEP_PRESETS = [360, 420, 480, 540];

export function SleepStep() {
  const t = useTranslate();
  const data = useData();
  const [draft, updateDraft] = useOnboardingDraft();
  const runAction = useRunExclusiveAction();
  const findBlock = (dayType: DayType) => findSleepBlock(data, dayType, createBuiltInNameGetter(t));
  const sleepMinutes = draft.sleepMinutes ?? {
    weekday: findBlock('weekday')?.minutes ?? DEFAULT_SLEEP_MINUTES.weekday,
    weekend: findBlock('weekend')?.minutes ?? DEFAULT_SLEEP_MINUTES.weekend,
  };
  const { weekday, weekend } = sleepMinutes;

  const getExcessMinutes = (dayType: DayType) =>
    -getFreeMinutesAfterSave(getDayBlocks(data.planBlocks, { schedule: 'current', dayType }), {
      blockId: findBlock(dayType)?.id ?? null,
      minutes: sleepMinutes[dayType] ?? 0,
    });
  const canSave =
    weekday !== null &&
    weekend !== null &&
    DAY_TYPES.every((dayType) => getExcessMinutes(dayType) <= 0);

  async function saveSleep() {
    if (!canSave || !(await runAction(actions.setSleepMinutes({ weekday, weekend })))) return;
    updateDraft({ sleepMinutes: undefined });
    router.navigate('/onboarding/weekday');
  }

  return (
    <Screen
      header={<StepHeader step="sleep" />}
      footer={<Button label={t('common.continue')} disabled={!canSave} onPress={saveSleep} />}
    >
      <StepTitle title={t('onboarding.sleepTitle')} subtitle={t('onboarding.sleepMessage')} />
      {DAY_TYPES.map((dayType) => (
        <Card key={dayType}>
          <Row gap="md">
            <IconTile
              icon={CATEGORY_ICONS.sleep}
              color="onActivity"
              backgroundColor={CATEGORY_COLORS.sleep}
            />
            <Text variant="heading">{t(`dayName.${dayType}`)}</Text>
          </Row>
          <DurationField
            label={t(`onboarding.sleepLabel.${dayType}`)}
            minutes={sleepMinutes[dayType]}
            min={MIN_BLOCK_MINUTES}
            step={SLEEP_STEP_MINUTES}
            presets={SLEEP_PRESETS}
            onChange={(minutes) =>
              updateDraft({ sleepMinutes: { ...sleepMinutes, [dayType]: minutes } })
            }
          />
          {getExcessMinutes(dayType) > 0 && (
            <Notice
              tone="danger"
              message={t('block.overflow', { minutes: getExcessMinutes(dayType) })}
            />
          )}
        </Card>
      ))}
    </Screen>
  );
}
