import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { SessionContext, type SessionContextValue } from '@/contexts/SessionContext';
import { OnboardingGate } from './account/OnboardingGate';
import { FeedbackProviders } from './FeedbackProviders';
import { RoleNavigator } from './navigation/RoleNavigator';

/** The screens of one user, whether signed in or in demo mode. */
export function SignedInApp(props: SessionContextValue): ReactElement {
  const { session } = props;

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') {
        session.syncQueue.sendWaitingItems();
      }
    });
    return () => subscription.remove();
  }, [session]);

  return (
    <SessionContext value={props}>
      <QueryClientProvider client={session.queryClient}>
        <FeedbackProviders>
          <OnboardingGate>
            <RoleNavigator />
          </OnboardingGate>
        </FeedbackProviders>
      </QueryClientProvider>
    </SessionContext>
  );
}
