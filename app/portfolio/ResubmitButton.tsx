import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import type { Evidence } from '@/domain/portfolio/types';
import { useUnsentEvidence } from './useUnsentEvidence';

/** Starts or continues the next version of returned evidence. */
export function ResubmitButton({ evidence }: { evidence: Evidence }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const nextVersion = useUnsentEvidence().find(({ draft }) => draft.itemId === evidence.itemId);
  if (nextVersion?.syncItem?.status === 'waiting') {
    return (
      <Banner tone="info" icon="cloud-upload-outline" message={t('portfolio.detail.resubmitted')} />
    );
  }
  const params = nextVersion
    ? { draftId: nextVersion.draft.id }
    : { returnedEvidenceId: evidence.id };
  return (
    <Button
      icon="camera-retake-outline"
      label={t('portfolio.detail.resubmit')}
      onPress={() => navigation.navigate('EvidenceForm', params)}
    />
  );
}
