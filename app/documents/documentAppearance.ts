import type { IconName } from '@/components/Icon';
import type { Tone } from '@/config/theme';
import type { DocumentStatus } from '@/domain/documents/documentStatus';

interface StatusAppearance {
  tone: Tone;
  chipIcon: IconName;
  tileIcon: IconName;
}

export const APPEARANCE_BY_STATUS: Record<DocumentStatus, StatusAppearance> = {
  outstanding: { tone: 'warning', chipIcon: 'alert-outline', tileIcon: 'file-plus-outline' },
  uploaded: { tone: 'info', chipIcon: 'clock-outline', tileIcon: 'file-upload-outline' },
  verified: { tone: 'success', chipIcon: 'check', tileIcon: 'file-check-outline' },
  rejected: { tone: 'error', chipIcon: 'close', tileIcon: 'file-remove-outline' },
  expired: { tone: 'error', chipIcon: 'calendar-remove-outline', tileIcon: 'file-clock-outline' },
};
