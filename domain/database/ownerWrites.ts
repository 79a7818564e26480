import type { LessonProgress } from '@/domain/learning/types';
import type { UserSettings } from '@/domain/settings/types';

/** The only writes that the security rules accept from the app. Everything else is a command. */
export type OwnerWrite =
  | { type: 'set'; collection: 'lessonProgress'; id: string; data: LessonProgress }
  | { type: 'set'; collection: 'userSettings'; id: string; data: UserSettings }
  | { type: 'update'; collection: 'notifications'; id: string; data: { read: boolean } };

export type OwnerCollectionName = OwnerWrite['collection'];
