import { useState, type ReactElement } from 'react';
import { useAuthStore } from '@/contexts/AuthContext';
import { useObservable } from '@/contexts/useObservable';
import { SignInFlow } from './account/SignInFlow';
import { DemoApp } from './demo/DemoApp';
import { FeedbackProviders } from './FeedbackProviders';
import { SignedInApp } from './SignedInApp';

export function AuthGate(): ReactElement {
  const authStore = useAuthStore();
  const authState = useObservable(authStore);
  const [isDemo, setIsDemo] = useState(false);

  if (isDemo) {
    return <DemoApp onExit={() => setIsDemo(false)} />;
  }
  if (authState.status === 'signedIn') {
    const { user, session } = authState;
    return (
      <SignedInApp
        key={user.id}
        user={user}
        session={session}
        isDemo={false}
        signOut={() => void authStore.signOut()}
      />
    );
  }
  return (
    <FeedbackProviders>
      <SignInFlow onStartDemo={() => setIsDemo(true)} />
    </FeedbackProviders>
  );
}
