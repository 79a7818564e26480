import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '@/components/StatusChip';
import type { DocumentStatus } from '@/domain/documents/documentStatus';
import { APPEARANCE_BY_STATUS } from './documentAppearance';

export function DocumentStatusChip({ status }: { status: DocumentStatus }): ReactElement {
  const { t } = useTranslation();
  const { tone, chipIcon } = APPEARANCE_BY_STATUS[status];
  return <StatusChip tone={tone} icon={chipIcon} label={t(`documents.statuses.${status}`)} />;
}
