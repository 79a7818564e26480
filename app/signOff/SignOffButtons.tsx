import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { useFormatters } from '@/components/useFormatters';
import { useCommand } from '@/contexts/data/useCommand';
import { useDialog } from '@/contexts/DialogContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { MAX_COMMENT_LENGTH } from '@/domain/common/schemas';
import { sumMinutes } from '@/domain/logbook/minutes';
import type { LogEntry } from '@/domain/logbook/types';

export function SignOffButtons({ entries }: { entries: LogEntry[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { prompt } = useDialog();
  const { showMessage } = useSnackbar();
  const [unsentReason, setUnsentReason] = useState('');
  const entryIds = entries.map((entry) => entry.id);
  const count = entries.length;
  const duration = formatDuration(sumMinutes(entries));

  const approval = useCommand('approveLogEntries', {
    errorTitle: t('signOff.approveError'),
    onSuccess: () => showMessage(t('signOff.approved', { duration })),
  });
  const rejection = useCommand('rejectLogEntries', {
    errorTitle: t('signOff.rejectError'),
    onSuccess() {
      setUnsentReason('');
      showMessage(t('signOff.rejected', { count }));
    },
  });

  async function rejectEntries(): Promise<void> {
    const reason = await prompt({
      title: t('signOff.rejectTitle', { count }),
      message: t('signOff.rejectMessage'),
      label: t('signOff.reason'),
      confirmLabel: t('signOff.reject'),
      maxLength: MAX_COMMENT_LENGTH,
      initialValue: unsentReason,
    });
    if (reason) {
      setUnsentReason(reason);
      rejection.execute({ entryIds, reason });
    }
  }

  return (
    <Row>
      <Button
        variant="secondary"
        label={t('signOff.reject')}
        isLoading={rejection.isPending}
        isDisabled={count === 0 || approval.isPending}
        onPress={rejectEntries}
      />
      <Button
        flex={1}
        label={t('signOff.approve', { duration })}
        isLoading={approval.isPending}
        isDisabled={count === 0 || rejection.isPending}
        onPress={() => approval.execute({ entryIds })}
      />
    </Row>
  );
}
