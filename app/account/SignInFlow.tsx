import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';

export function SignInFlow({ onStartDemo }: { onStartDemo: () => void }): ReactElement {
  const { t } = useTranslation();
  return <Button variant="secondary" label={t('demo.start')} onPress={onStartDemo} />;
}
