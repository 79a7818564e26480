import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

interface FailedScreenProps {
  error: unknown;
  onRetry: () => void;
}

function FailedScreen(props: FailedScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <ErrorState title={t('common.states.screenError')} {...props} />
    </Screen>
  );
}

interface BoundaryState {
  error: unknown;
}

/** Confines an error in rendering to its screen. Uncaught, it would close a release build. */
class ScreenErrorBoundary extends Component<{ children: ReactNode }, BoundaryState> {
  override state: BoundaryState = { error: null };

  static getDerivedStateFromError(error: unknown): BoundaryState {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <FailedScreen error={error} onRetry={() => this.setState({ error: null })} />;
  }
}

/** A navigator's screenLayout. */
export function renderInErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}
