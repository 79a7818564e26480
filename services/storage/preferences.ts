import type { Language } from '@/config/i18n';

/** Choices that apply to the phone, whoever is signed in. */
export interface DevicePreferences {
  /** null follows the phone's language. */
  language: Language | null;
  appearance: 'system' | 'light' | 'dark';
}

/** Choices of one user on this phone. */
export interface UserPreferences {
  selectedEnrolmentId: string | null;
  uploadsOnWifiOnly: boolean;
  hasSeenOnboarding: boolean;
}

export const DEFAULT_DEVICE_PREFERENCES: DevicePreferences = {
  language: null,
  appearance: 'system',
};

export const DEFAULT_USER_PREFERENCES: UserPreferences = {
  selectedEnrolmentId: null,
  uploadsOnWifiOnly: false,
  hasSeenOnboarding: false,
};
