import type { IconName } from '@/components/Icon';
import type { CollectionName } from '@/domain/database/collections';

/** The collections that audit events refer to, in the order of the filter's options. */
const ICON_BY_RECORD_TYPE = {
  logEntries: 'clock-outline',
  sessions: 'calendar-month-outline',
  evidence: 'camera-outline',
  moduleResults: 'medal-outline',
  statements: 'certificate-outline',
  learnerDocuments: 'file-document-outline',
  users: 'account-outline',
  enrolments: 'card-account-details-outline',
  programmes: 'school-outline',
  cohorts: 'account-multiple-outline',
  modules: 'book-outline',
  lessons: 'book-open-page-variant-outline',
  lessonProgress: 'book-check-outline',
  documentTypes: 'file-cog-outline',
  providers: 'office-building-outline',
  notifications: 'bell-outline',
  userSettings: 'cog-outline',
} satisfies Partial<Record<CollectionName, IconName>>;

type RecordType = keyof typeof ICON_BY_RECORD_TYPE;

export const RECORD_TYPES = Object.keys(ICON_BY_RECORD_TYPE) as RecordType[];

function isRecordType(entity: string): entity is RecordType {
  return entity in ICON_BY_RECORD_TYPE;
}

export function getRecordTypeIcon(entity: string): IconName {
  return isRecordType(entity) ? ICON_BY_RECORD_TYPE[entity] : 'pencil-outline';
}
