import type { ReactElement } from 'react';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import type { Tone } from '@/config/theme';
import type { NotificationKind } from '@/domain/notifications/types';

const KIND_TILES: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  class_reminder: { icon: 'calendar-clock-outline', tone: 'primary' },
  assessment_result: { icon: 'clipboard-check-outline', tone: 'info' },
  document_alert: { icon: 'file-document-outline', tone: 'warning' },
  signoff_request: { icon: 'clock-outline', tone: 'figure' },
};

export function NotificationKindTile({ kind }: { kind: NotificationKind }): ReactElement {
  return <IconTile {...KIND_TILES[kind]} />;
}
