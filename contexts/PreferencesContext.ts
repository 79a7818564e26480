import { createContext } from 'react';
import type { DevicePreferences, UserPreferences } from '@/services/storage/preferences';
import type { PreferenceStore } from '@/services/storage/PreferenceStore';
import { useDeviceWrite } from './data/useDeviceWrite';
import { useSession } from './SessionContext';
import { useObservable } from './useObservable';
import { useRequiredContext } from './useRequiredContext';

type PreferencesState<Preferences> = [Preferences, (changes: Partial<Preferences>) => void];

export const DevicePreferencesContext = createContext<PreferenceStore<DevicePreferences> | null>(
  null,
);

function usePreferences<Preferences extends object>(
  store: PreferenceStore<Preferences>,
): PreferencesState<Preferences> {
  const awaitWrite = useDeviceWrite();
  return [useObservable(store), (changes) => void awaitWrite(store.update(changes))];
}

export function useDevicePreferences(): PreferencesState<DevicePreferences> {
  return usePreferences(useRequiredContext(DevicePreferencesContext, 'DevicePreferencesContext'));
}

export function useUserPreferences(): PreferencesState<UserPreferences> {
  return usePreferences(useSession().session.preferences);
}
