import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { isUploadNeeded } from '@/domain/documents/documentStatus';
import type { ChecklistItem } from '@/domain/documents/listChecklistItems';

/** Renders nothing when no type is required. */
export function ComplianceCard({ items }: { items: ChecklistItem[] }): ReactElement | null {
  const { t } = useTranslation();
  const requiredItems = items.filter((item) => item.group === 'required');
  const requiredCount = requiredItems.length;
  if (requiredCount === 0) {
    return null;
  }

  const outstandingCount = requiredItems.filter(isUploadNeeded).length;
  const verifiedCount = requiredItems.filter((item) => item.status === 'verified').length;
  const uploadedCount = requiredCount - verifiedCount - outstandingCount;
  const completeTitle = t(
    uploadedCount > 0 ? 'documents.noneOutstanding' : 'documents.allVerified',
  );
  const progressText = t('documents.verifiedProgress', { verifiedCount, requiredCount });
  return (
    <Card>
      <Stack gap={2}>
        <Text variant="header" color="figure">
          {outstandingCount > 0
            ? t('documents.outstandingCount', { count: outstandingCount })
            : completeTitle}
        </Text>
        <Text variant="secondary">{progressText}</Text>
      </Stack>
      <ProgressBar
        color="success"
        label={progressText}
        percent={(100 * verifiedCount) / requiredCount}
        pendingPercent={(100 * uploadedCount) / requiredCount}
      />
    </Card>
  );
}
