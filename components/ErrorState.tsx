import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { isConnectionError, useErrorMessage } from './useErrorMessage';

interface ErrorStateProps {
  /** Names the action that failed. */
  title: string;
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      tone="neutral"
      icon={isConnectionError(error) ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={title}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
