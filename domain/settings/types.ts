import type { ProviderDocument } from '@/domain/common/types';
import type { NotificationKind } from '@/domain/notifications/types';

/** The document id is the user's id. Written by its owner. */
export interface UserSettings extends ProviderDocument {
  /** Kinds that the phone does not display. They still appear in the in-app list. */
  mutedNotificationKinds: NotificationKind[];
}
