import type { IconName } from '@/components/Icon';
import type { Role } from '@/domain/people/types';
import type { englishMessages } from '@/locales/en';

interface TabDefinition {
  labelKey: keyof typeof englishMessages.common.tabs;
  icon: IconName;
  focusedIcon: IconName;
}

export const TABS = {
  Home: { labelKey: 'home', icon: 'home-outline', focusedIcon: 'home' },
  Learning: { labelKey: 'learning', icon: 'school-outline', focusedIcon: 'school' },
  Portfolio: { labelKey: 'portfolio', icon: 'camera-outline', focusedIcon: 'camera' },
  Logbook: { labelKey: 'logbook', icon: 'clock-outline', focusedIcon: 'clock' },
  Profile: { labelKey: 'profile', icon: 'account-outline', focusedIcon: 'account' },
  Today: { labelKey: 'today', icon: 'clipboard-check-outline', focusedIcon: 'clipboard-check' },
  Schedule: { labelKey: 'schedule', icon: 'calendar-month-outline', focusedIcon: 'calendar-month' },
  CohortLearners: {
    labelKey: 'learners',
    icon: 'account-multiple-outline',
    focusedIcon: 'account-multiple',
  },
  Content: { labelKey: 'content', icon: 'book-edit-outline', focusedIcon: 'book-edit' },
  EvidenceQueue: {
    labelKey: 'queue',
    icon: 'inbox-multiple-outline',
    focusedIcon: 'inbox-multiple',
  },
  AssessorLearners: {
    labelKey: 'learners',
    icon: 'account-multiple-outline',
    focusedIcon: 'account-multiple',
  },
  Statements: { labelKey: 'statements', icon: 'certificate-outline', focusedIcon: 'certificate' },
  SignOff: { labelKey: 'signOff', icon: 'check-circle-outline', focusedIcon: 'check-circle' },
  Apprentices: {
    labelKey: 'apprentices',
    icon: 'account-multiple-outline',
    focusedIcon: 'account-multiple',
  },
  SignOffHistory: { labelKey: 'history', icon: 'clock-outline', focusedIcon: 'clock' },
  Overview: { labelKey: 'overview', icon: 'view-dashboard-outline', focusedIcon: 'view-dashboard' },
  People: { labelKey: 'people', icon: 'account-multiple-outline', focusedIcon: 'account-multiple' },
  Programmes: { labelKey: 'programmes', icon: 'school-outline', focusedIcon: 'school' },
  Audit: { labelKey: 'audit', icon: 'shield-check-outline', focusedIcon: 'shield-check' },
} satisfies Record<string, TabDefinition>;

export type TabName = keyof typeof TABS;

export const TAB_NAMES_BY_ROLE: Record<Role, TabName[]> = {
  learner: ['Home', 'Learning', 'Portfolio', 'Logbook', 'Profile'],
  facilitator: ['Today', 'Schedule', 'CohortLearners', 'Content', 'Profile'],
  assessor: ['EvidenceQueue', 'AssessorLearners', 'Statements', 'Profile'],
  mentor: ['SignOff', 'Apprentices', 'SignOffHistory', 'Profile'],
  admin: ['Overview', 'People', 'Programmes', 'Audit', 'Profile'],
};
