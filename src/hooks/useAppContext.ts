import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { AppStores } from '../store/createAppStores';
import type { AppServices } from '../types/services';
import type { Settings, UserData } from '../types/userData';

export interface AppDependencies {
  services: AppServices;
  stores: AppStores;
}

export const AppContext = createContext<AppDependencies | null>(null);

function useAppContext(): AppDependencies {
  const dependencies = useContext(AppContext);
  if (!dependencies) throw new Error('AppContext has no provider');
  return dependencies;
}

export const useServices = () => useAppContext().services;
export const useAppState = () => useAppContext().stores.state;
export const useActions = () => useAppContext().stores.actions;

export function useUserData<Slice>(selectSlice: (userData: UserData) => Slice): Slice {
  return useStore(useAppState().userData, selectSlice);
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useUserData(({ settings }) => settings[name]);
}
