import { createActivity, updateActivity } from '@/domain/activities';
import type { AppData, DataAndLog, UpdateContext } from '@/domain/appData';
import { copyCurrentToIdeal, copyDay, deleteBlock, moveBlock, saveBlock } from '@/domain/blocks';
import { importCalendarBlocks } from '@/domain/calendarBlock';
import { type BusyTime, importCalendarEntries } from '@/domain/calendarImport';
import { clearCheckIn, saveCheckIn, setDayTypeOverride } from '@/domain/checkIns';
import { applyCorrection } from '@/domain/corrections';
import { type DateRange, getDayRange, type IsoDate } from '@/domain/dates';
import { applyDayDeltas } from '@/domain/delta';
import { deleteEntry, getEntryRange, saveEntry } from '@/domain/entries';
import {
  deleteActivity,
  discardFocus,
  getFocusRange,
  setFocusPaused,
  startFocus,
  stopFocus,
} from '@/domain/focus';
import { setSleepMinutes, startPlan } from '@/domain/onboarding';
import {
  applyScenario,
  deleteScenario,
  renameScenario,
  saveAndApplyScenario,
  saveScenario,
} from '@/domain/scenarios';
import type { LogEntry } from '@/domain/schemas';
import { updateGoal, updateSettings } from '@/domain/settings';
import { applyTemplate } from '@/domain/templates';

/** A pure update, which the store applies to the latest state when its turn in the queue comes. */
export interface Action {
  /** Returns the dates whose log `apply` receives and replaces, or `null` if it uses no log. */
  getRange: (data: AppData, now: number) => DateRange | null;
  apply: (state: DataAndLog, context: UpdateContext) => DataAndLog;
}

function defineDataAction<Input = void>(
  updateData: (data: AppData, input: Input, context: UpdateContext) => AppData,
) {
  return (input: Input): Action => ({
    getRange: () => null,
    apply: ({ data, log }, context) => ({ data: updateData(data, input, context), log }),
  });
}

function defineLogAction<Input>(
  updateState: (state: DataAndLog, input: Input, context: UpdateContext) => DataAndLog,
  getRange: (input: NoInfer<Input>, data: AppData, now: number) => DateRange,
) {
  return (input: Input): Action => ({
    getRange: (data, now) => getRange(input, data, now),
    apply: (state, context) => updateState(state, input, context),
  });
}

const getInputDayRange = ({ date }: { date: IsoDate }) => getDayRange(date);
const getSessionRange = (_input: unknown, data: AppData, now: number) => getFocusRange(data, now);

export const actions = {
  updateSettings: defineDataAction(updateSettings),
  updateGoal: defineDataAction(updateGoal),

  startPlan: defineDataAction(startPlan),
  setSleepMinutes: defineDataAction(setSleepMinutes),

  createActivity: defineDataAction(createActivity),
  updateActivity: defineDataAction(updateActivity),
  deleteActivity: defineLogAction(deleteActivity, getSessionRange),

  saveBlock: defineDataAction(saveBlock),
  deleteBlock: defineDataAction(deleteBlock),
  moveBlock: defineDataAction(moveBlock),
  copyDay: defineDataAction(copyDay),
  copyCurrentToIdeal: defineDataAction<void>((data, _input, context) =>
    copyCurrentToIdeal(data, context),
  ),
  applyTemplate: defineDataAction(applyTemplate),
  applyCorrection: defineDataAction(applyCorrection),

  saveScenario: defineDataAction(saveScenario),
  saveAndApplyScenario: defineDataAction(saveAndApplyScenario),
  applyScenario: defineDataAction(applyScenario),
  renameScenario: defineDataAction(renameScenario),
  deleteScenario: defineDataAction(deleteScenario),
  applyDayDeltas: defineDataAction(applyDayDeltas),

  saveEntry: defineLogAction(saveEntry, getEntryRange),
  deleteEntry: defineLogAction<Pick<LogEntry, 'id' | 'date'>>(deleteEntry, getInputDayRange),
  saveCheckIn: defineLogAction(saveCheckIn, getInputDayRange),
  clearCheckIn: defineLogAction(clearCheckIn, getInputDayRange),
  setDayTypeOverride: defineLogAction(setDayTypeOverride, getInputDayRange),

  startFocus: defineDataAction(startFocus),
  setFocusPaused: defineDataAction(setFocusPaused),
  discardFocus: defineDataAction<void>(discardFocus),
  stopFocus: defineLogAction(stopFocus, getSessionRange),

  importCalendarEntries: defineLogAction(importCalendarEntries, ({ week }: BusyTime) => week),
  importCalendarBlocks: defineDataAction(importCalendarBlocks),
};
