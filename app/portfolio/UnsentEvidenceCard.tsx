import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UploadStatus } from '@/app/media/UploadStatus';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { describeFiles } from './describeFiles';
import { EvidenceCardFrame } from './EvidenceCardFrame';
import { EvidenceStatusChip } from './EvidenceStatusChip';
import type { UnsentEvidence } from './useUnsentEvidence';

export function UnsentEvidenceCard({ draft, syncItem }: UnsentEvidence): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function openEvidence(): void {
    if (syncItem?.status === 'waiting') {
      navigation.navigate('EvidenceDetail', { evidenceId: draft.id });
    } else {
      navigation.navigate('EvidenceForm', { draftId: draft.id });
    }
  }

  return (
    <EvidenceCardFrame
      title={draft.title || draft.task || t('portfolio.untitled')}
      subtitle={describeFiles(draft.files, t)}
      files={draft.files}
      onPress={openEvidence}
    >
      {syncItem ? <UploadStatus item={syncItem} /> : <EvidenceStatusChip status="draft" />}
    </EvidenceCardFrame>
  );
}
