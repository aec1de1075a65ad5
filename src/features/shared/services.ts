import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Device } from '@/device/device';
import type { AppData } from '@/domain/appData';
import type { IsoDate } from '@/domain/dates';
import type { AppState, AppStore } from '@/store/appStore';
import type { LockState, LockStore } from '@/store/lockStore';

import type { ToastStore } from './toastStore';

export interface Services {
  device: Device;
  store: AppStore;
  lockStore: LockStore;
  toastStore: ToastStore;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

export function useAppState<T>(select: (state: AppState) => T): T {
  return useStore(useServices().store, select);
}

export function useLockState<T>(select: (state: LockState) => T): T {
  return useStore(useServices().lockStore, select);
}

export function useData(): AppData {
  return useAppState((state) => state.data);
}

export function useCollection<Name extends keyof AppData>(name: Name): AppData[Name] {
  return useAppState((state) => state.data[name]);
}

export function useToday(): IsoDate {
  return useAppState((state) => state.today);
}
