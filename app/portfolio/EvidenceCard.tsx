import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/components/useFormatters';
import type { Evidence } from '@/domain/portfolio/types';
import { describeFiles } from './describeFiles';
import { EvidenceCardFrame } from './EvidenceCardFrame';
import { EvidenceStatusChip } from './EvidenceStatusChip';
import { useOpenEvidence } from './useOpenEvidence';

export function EvidenceCard({ evidence }: { evidence: Evidence }): ReactElement {
  const { t } = useTranslation();
  const { formatTimestampDate } = useFormatters();
  const openEvidence = useOpenEvidence('EvidenceDetail');
  return (
    <EvidenceCardFrame
      title={evidence.title}
      subtitle={`${describeFiles(evidence.media, t)} · ${formatTimestampDate(evidence.submittedAt)}`}
      files={evidence.media}
      onPress={() => openEvidence(evidence)}
    >
      <EvidenceStatusChip status={evidence.status} />
    </EvidenceCardFrame>
  );
}
