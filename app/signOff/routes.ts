import type { RouteTable } from '@/app/navigation/RouteTable';
import { ApprenticeHoursScreen } from './ApprenticeHoursScreen';
import { ApprenticesScreen } from './ApprenticesScreen';
import { SignOffEntryScreen } from './SignOffEntryScreen';
import { SignOffHistoryScreen } from './SignOffHistoryScreen';
import { SignOffScreen } from './SignOffScreen';

export type SignOffParamList = {
  SignOff: undefined;
  SignOffEntry: { entryId: string };
  SignOffHistory: undefined;
  Apprentices: undefined;
  ApprenticeHours: { enrolmentId: string; learnerId: string; learnerName: string };
};

export const signOffRoutes: RouteTable<SignOffParamList> = {
  SignOff: { component: SignOffScreen, roles: ['mentor'], path: 'sign-off' },
  SignOffEntry: { component: SignOffEntryScreen, roles: ['mentor'] },
  SignOffHistory: { component: SignOffHistoryScreen, roles: ['mentor'] },
  Apprentices: { component: ApprenticesScreen, roles: ['mentor'] },
  ApprenticeHours: { component: ApprenticeHoursScreen, roles: ['mentor'] },
};
