import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { useErrorMessage } from './useErrorMessage';

interface ErrorBannerProps {
  /** Names the action that failed. */
  title: string;
  /** Nothing is rendered while this is null or undefined. */
  error: unknown;
  onRetry?: () => void;
}

export function ErrorBanner({ title, error, onRetry }: ErrorBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error) return null;
  return (
    <Banner
      tone="error"
      title={title}
      message={getErrorMessage(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
