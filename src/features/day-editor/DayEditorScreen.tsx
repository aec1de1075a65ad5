import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { type DayKey, getDayBlocks } from '@/domain/plan';
import { DAY_TYPES, SCHEDULES } from '@/domain/schemas';
import { AddBlockButton, BlockList } from '@/features/shared/BlockList';
import { DaySummaryCard } from '@/features/shared/DaySummaryCard';
import { useCollection } from '@/features/shared/services';
import { StackHeader } from '@/features/shared/StackHeader';
import { useRunExclusiveAction } from '@/features/shared/useRunAction';
import { WeekendDaysCard } from '@/features/shared/WeekendDaysCard';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';
import { Button, IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Column, Row } from '@/ui/Stack';

import { useDayParams } from './useDayParams';

function EmptyDay({ day }: { day: DayKey }) {
  const t = useTranslate();
  const runAction = useRunExclusiveAction();
  const source = { ...day, schedule: 'current' } as const;
  const canCopy = getDayBlocks(useCollection('planBlocks'), source).length > 0;
  return (
    <EmptyState
      icon={Sunrise}
      title={t('dayEditor.emptyTitle')}
      message={t(canCopy ? 'dayEditor.emptyIdealMessage' : 'dayEditor.emptyMessage')}
    >
      {canCopy && (
        <Button
          variant="secondary"
          icon={Copy}
          label={t('dayEditor.copyFromCurrent')}
          onPress={() => runAction(actions.copyDay({ source, target: day }))}
        />
      )}
      <Button
        variant={canCopy ? 'plain' : 'secondary'}
        label={t('templates.start')}
        onPress={() => router.push({ pathname: '/templates', params: { schedule: day.schedule } })}
      />
    </EmptyState>
  );
}

export function DayEditorScreen() {
  const t = useTranslate();
  const [day, setDay] = useState(useDayParams());
  const hasBlocks = getDayBlocks(useCollection('planBlocks'), day).length > 0;

  const menuButton = (
    <IconButton
      icon={Ellipsis}
      label={t('common.menu')}
      onPress={() => router.push({ pathname: '/day-menu', params: { ...day } })}
    />
  );
  const listHeader = (
    <Column gap="md">
      <Row wrap gap="sm">
        <SegmentedControl
          values={SCHEDULES}
          value={day.schedule}
          getLabel={(schedule) => t(`schedule.${schedule}`)}
          style={styles.control}
          onChange={(schedule) => setDay({ ...day, schedule })}
        />
        <SegmentedControl
          values={DAY_TYPES}
          value={day.dayType}
          getLabel={(dayType) => t(`dayType.${dayType}`)}
          style={styles.control}
          onChange={(dayType) => setDay({ ...day, dayType })}
        />
      </Row>
      {hasBlocks && <DaySummaryCard day={day} />}
    </Column>
  );
  return (
    <Screen
      hasOwnScroll
      header={<StackHeader title={t('dayEditor.title')} trailing={menuButton} />}
      footer={<AddBlockButton day={day} />}
    >
      <BlockList
        day={day}
        header={listHeader}
        footer={day.dayType === 'weekend' ? <WeekendDaysCard /> : undefined}
        emptyState={<EmptyDay day={day} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ control: { flexGrow: 1, maxWidth: '100%' } });
