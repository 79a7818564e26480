import { useTranslation } from 'react-i18next';

interface CodedError {
  code: string;
  params?: Record<string, unknown>;
}

function isCodedError(error: unknown): error is CodedError {
  return (
    typeof error === 'object' && error !== null && 'code' in error && typeof error.code === 'string'
  );
}

export function isConnectionError(error: unknown): boolean {
  return (
    isCodedError(error) && (error.code === 'common.network' || error.code === 'common.timeout')
  );
}

/** Translates the code 'AREA.name' with the key 'AREA.errors.name'; any other error gets a generic message. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    const defaultValue = t('common.errors.unknown');
    if (!isCodedError(error)) return defaultValue;
    const [area, name] = error.code.split('.');
    return t(`${area}.errors.${name}`, { ...error.params, defaultValue });
  };
}
