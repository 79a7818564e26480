import type { ReactElement } from 'react';
import { useUserPreferences } from '@/contexts/PreferencesContext';
import { useSession } from '@/contexts/SessionContext';
import { OnboardingScreen } from './OnboardingScreen';

/** Shows the introduction in place of children after a learner's first sign-in on this phone. */
export function OnboardingGate({ children }: { children: ReactElement }): ReactElement {
  const { user, isDemo } = useSession();
  const [{ hasSeenOnboarding }, updatePreferences] = useUserPreferences();
  if (hasSeenOnboarding || isDemo || user.role !== 'learner') return children;
  return <OnboardingScreen onFinish={() => updatePreferences({ hasSeenOnboarding: true })} />;
}
