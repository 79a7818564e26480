import type { RouteTable } from '@/app/navigation/RouteTable';
import type { Role } from '@/domain/people/types';
import { EditPersonScreen } from './EditPersonScreen';
import { EditProviderScreen } from './EditProviderScreen';
import { IncompleteAccountsScreen } from './IncompleteAccountsScreen';
import { InvitePersonScreen } from './InvitePersonScreen';
import { PeopleScreen } from './PeopleScreen';
import { PersonDetailScreen } from './PersonDetailScreen';

export type PeopleParamList = {
  People: undefined;
  PersonDetail: { userId: string };
  /** With a cohortId, the person is a learner and the role step is skipped. */
  InvitePerson: { role?: Role; cohortId?: string };
  EditPerson: { userId: string };
  IncompleteAccounts: undefined;
  EditProvider: undefined;
};

export const peopleRoutes: RouteTable<PeopleParamList> = {
  People: { component: PeopleScreen, roles: ['admin'], path: 'people' },
  PersonDetail: { component: PersonDetailScreen, roles: ['admin'], path: 'people/:userId' },
  InvitePerson: { component: InvitePersonScreen, roles: ['admin'] },
  EditPerson: { component: EditPersonScreen, roles: ['admin'] },
  IncompleteAccounts: { component: IncompleteAccountsScreen, roles: ['admin'] },
  EditProvider: { component: EditProviderScreen, roles: ['admin'] },
};
