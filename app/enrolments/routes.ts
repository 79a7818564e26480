import type { RouteTable } from '@/app/navigation/RouteTable';
import type { EnrolmentStatus } from '@/domain/enrolments/types';
import { ChangeCohortScreen } from './ChangeCohortScreen';
import { ChangeStatusScreen } from './ChangeStatusScreen';
import { EditEnrolmentScreen } from './EditEnrolmentScreen';
import { EnrolLearnerScreen } from './EnrolLearnerScreen';
import { EnrolmentDetailScreen } from './EnrolmentDetailScreen';
import { ReassignMentorScreen } from './ReassignMentorScreen';

export type EnrolmentsParamList = {
  EnrolmentDetail: { enrolmentId: string };
  EnrolLearner: { learnerId: string; cohortId?: string };
  EditEnrolment: { enrolmentId: string };
  ChangeEnrolmentStatus: { enrolmentId: string; status: EnrolmentStatus };
  ChangeEnrolmentCohort: { enrolmentId: string };
  ReassignMentor: { mentorId: string };
};

export const enrolmentsRoutes: RouteTable<EnrolmentsParamList> = {
  EnrolmentDetail: {
    component: EnrolmentDetailScreen,
    roles: ['admin'],
    path: 'enrolments/:enrolmentId',
  },
  EnrolLearner: { component: EnrolLearnerScreen, roles: ['admin'] },
  EditEnrolment: { component: EditEnrolmentScreen, roles: ['admin'] },
  ChangeEnrolmentStatus: { component: ChangeStatusScreen, roles: ['admin'] },
  ChangeEnrolmentCohort: { component: ChangeCohortScreen, roles: ['admin'] },
  ReassignMentor: { component: ReassignMentorScreen, roles: ['admin'] },
};
