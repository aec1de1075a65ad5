import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Device } from '@/device/device';
import { listNewlyUnlocked } from '@/domain/achievements';
import { type AppData, EMPTY_HISTORY, type History } from '@/domain/appData';
import type { GetBuiltInName } from '@/domain/builtInActivities';
import { type DateRange, type IsoDate, toIsoDate } from '@/domain/dates';
import { getDefaultLanguage } from '@/domain/languages';
import type { Achievement } from '@/domain/schemas';
import { createInitialData } from '@/domain/settings';
import { UnreadableStorageError } from '@/persistence/errors';
import { removeUnreferencedKeys } from '@/persistence/manifest';
import type { ReportProgress } from '@/persistence/progress';
import { loadRange, readFullHistory, readState, type StoredState } from '@/persistence/read';
import { EMPTY_CACHE } from '@/persistence/shards';
import { replaceState } from '@/persistence/write';

import type { Action } from './actions';
import { commitAction } from './commit';
import { createQueue } from './queue';

export type StoreStatus = 'loading' | 'ready' | 'unreadable' | 'newerVersion';

/** Unless `status` is "ready", `data` is outdated or that of a first launch, and is never written. */
export interface AppState extends StoredState {
  status: StoreStatus;
  today: IsoDate;
  /** Increases with each commit. Only the latest commit can be undone. */
  commitCount: number;
}

export interface CommitResult {
  commitCount: number;
  unlockedAchievements: Achievement[];
  /** Restores the state before the commit. It throws if another commit has followed. */
  undoAction: Action;
}

export interface DataAndHistory {
  data: AppData;
  history: History;
}

export interface AppStore extends Pick<
  StoreApi<AppState>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  /** Reads the stored data. It is also the retry after a failed read, and never rejects. */
  launch(): Promise<void>;
  /** Writes, then publishes. If the action or the write fails, it rejects and publishes nothing. */
  dispatch(action: Action): Promise<CommitResult>;
  /** Makes `selectHistory` answer for `range`. A failed read changes `status` and does not reject. */
  loadHistory(range: DateRange): Promise<void>;
  readAllData(reportProgress: ReportProgress): Promise<DataAndHistory>;
  /** Replaces everything or nothing, in any status, without evaluating the achievements. */
  replaceAllData(content: DataAndHistory, reportProgress?: ReportProgress): Promise<void>;
  deleteAllData(): Promise<void>;
  refreshToday(): void;
  waitForPendingTasks(): Promise<void>;
}

export type StoreDevice = Pick<Device, 'storage' | 'clock' | 'createId' | 'locale'>;

function createFirstLaunchState({ locale }: StoreDevice): StoredState {
  const { languageTags, firstIsoWeekday } = locale.getPreferences();
  const data = createInitialData({
    language: getDefaultLanguage(languageTags),
    weekStart: firstIsoWeekday === 7 ? 'sunday' : 'monday',
  });
  return { data, cache: EMPTY_CACHE };
}

export function createAppStore(device: StoreDevice, getBuiltInName: GetBuiltInName): AppStore {
  const { storage, clock, createId } = device;
  const enqueue = createQueue();
  const getToday = () => toIsoDate(clock.getTime());
  const { getState, getInitialState, setState, subscribe } = createStore<AppState>(() => ({
    ...createFirstLaunchState(device),
    status: 'loading',
    today: getToday(),
    commitCount: 0,
  }));

  function publishCommit(state: StoredState): void {
    setState({
      ...state,
      status: 'ready',
      today: getToday(),
      commitCount: getState().commitCount + 1,
    });
  }

  function publishReadFailure(error: unknown): void {
    const isNewerVersion = error instanceof UnreadableStorageError && error.isNewerVersion;
    setState({ status: isNewerVersion ? 'newerVersion' : 'unreadable' });
  }

  /** Publishes a failure before the next task starts, so that no write follows it. */
  function enqueueRead(task: () => Promise<void>): Promise<void> {
    return enqueue(() => task().catch(publishReadFailure));
  }

  function enqueueIfReady<T>(task: (state: AppState) => Promise<T>): Promise<T> {
    return enqueue(async () => {
      const state = getState();
      if (state.status !== 'ready') {
        throw new Error(`status must be "ready", received "${state.status}"`);
      }
      try {
        return await task(state);
      } catch (error) {
        if (error instanceof UnreadableStorageError) publishReadFailure(error);
        throw error;
      }
    });
  }

  function createUndoAction(inverseAction: Action, commitCount: number): Action {
    return {
      getRange: inverseAction.getRange,
      apply: (state, context) => {
        if (getState().commitCount !== commitCount) {
          throw new Error(
            `Commit ${commitCount} cannot be undone after commit ${getState().commitCount}`,
          );
        }
        return inverseAction.apply(state, context);
      },
    };
  }

  const replaceAllData: AppStore['replaceAllData'] = (content, reportProgress) =>
    enqueue(async () => publishCommit(await replaceState(device, content, reportProgress)));

  return {
    getState,
    getInitialState,
    subscribe,
    replaceAllData,

    launch() {
      const reading = enqueueRead(async () => {
        const state = (await readState(storage)) ?? createFirstLaunchState(device);
        setState({ ...state, status: 'ready', today: getToday() });
      });
      // No commit may precede the cleanup: after a failed one, the stored manifest is unknown.
      void enqueue(async () => {
        const { status, cache } = getState();
        if (status === 'ready') await removeUnreferencedKeys(storage, cache.manifest);
      });
      return reading;
    },

    dispatch: (action) =>
      enqueueIfReady(async (state) => {
        const context = { now: clock.getTime(), createId, getBuiltInName };
        const { nextState, inverseAction } = await commitAction(device, state, action, context);
        publishCommit(nextState);
        const { commitCount } = getState();
        return {
          commitCount,
          unlockedAchievements: listNewlyUnlocked(state.data, nextState.data),
          undoAction: createUndoAction(inverseAction, commitCount),
        };
      }),

    loadHistory: (range) =>
      enqueueRead(async () => {
        const { status, cache } = getState();
        if (status === 'ready') setState({ cache: await loadRange(storage, cache, range) });
      }),

    readAllData: (reportProgress) =>
      enqueueIfReady(async ({ data, cache }) => ({
        data,
        history: await readFullHistory(storage, cache, reportProgress),
      })),

    deleteAllData: () =>
      replaceAllData({ data: createFirstLaunchState(device).data, history: EMPTY_HISTORY }),

    refreshToday: () => {
      if (getState().today !== getToday()) setState({ today: getToday() });
    },

    waitForPendingTasks: () => enqueue(() => Promise.resolve()),
  };
}
