import { useEffect, useEffectEvent, useState, type ComponentType, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import {
  DateTimePickerProvider,
  type DateTimePickerProps,
} from '@/components/form/DateTimePickerContext';
import { NativeDateTimePicker } from '@/components/form/NativeDateTimePicker';
import { ThemeProvider, type Appearance } from '@/components/ThemeProvider';
import { AuthContext } from '@/contexts/AuthContext';
import { DevicePreferencesContext } from '@/contexts/PreferencesContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { useObservable } from '@/contexts/useObservable';
import { AuthStore } from '@/services/auth/AuthStore';
import type { AppServices } from '@/services/Services';
import { DEFAULT_DEVICE_PREFERENCES } from '@/services/storage/preferences';
import { PreferenceStore } from '@/services/storage/PreferenceStore';
import { AuthGate } from './AuthGate';
import { useAppLanguage } from './useAppLanguage';

interface AppRootProps {
  services: AppServices;
  dateTimePicker?: ComponentType<DateTimePickerProps>;
  /** Called once the first screen can render, which needs device storage and no network. */
  onReady?: () => void;
  onAppearanceChange?: (appearance: Appearance) => void;
}

export function AppRoot({
  services,
  dateTimePicker = NativeDateTimePicker,
  onReady,
  onAppearanceChange,
}: AppRootProps): ReactElement {
  const [authStore] = useState(() => new AuthStore(services));
  const [preferenceStore] = useState(
    () => new PreferenceStore(services.storage, 'device', DEFAULT_DEVICE_PREFERENCES),
  );
  const [isReady, setIsReady] = useState(false);
  const { appearance, language } = useObservable(preferenceStore);
  useAppLanguage(language);
  useEffect(() => onAppearanceChange?.(appearance), [appearance, onAppearanceChange]);

  const markReady = useEffectEvent(() => {
    setIsReady(true);
    onReady?.();
  });
  useEffect(() => {
    void Promise.all([preferenceStore.load(), authStore.start()]).then(() => markReady());
    return () => void authStore.stop();
  }, [authStore, preferenceStore]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AuthContext value={authStore}>
        <DevicePreferencesContext value={preferenceStore}>
          <DateTimePickerProvider picker={dateTimePicker}>
            <ThemeProvider appearance={appearance}>
              <ServicesContext value={services}>{isReady && <AuthGate />}</ServicesContext>
            </ThemeProvider>
          </DateTimePickerProvider>
        </DevicePreferencesContext>
      </AuthContext>
    </SafeAreaProvider>
  );
}
