import type { RouteTable } from '@/app/navigation/RouteTable';
import { AssessorLearnersScreen } from './AssessorLearnersScreen';
import { EnrolmentScreen } from './EnrolmentScreen';
import { LearnerResultsScreen } from './LearnerResultsScreen';
import { ModuleAssessmentScreen } from './ModuleAssessmentScreen';
import { ResultDetailScreen } from './ResultDetailScreen';
import { ResultFormScreen } from './ResultFormScreen';

export type ResultsParamList = {
  AssessorLearners: undefined;
  Enrolment: undefined;
  LearnerResults: { enrolmentId: string };
  ModuleAssessment: { enrolmentId: string; moduleId: string };
  ResultDetail: { resultId: string };
  ResultForm: { enrolmentId: string; moduleId: string; attemptNumber: number };
};

export const resultsRoutes: RouteTable<ResultsParamList> = {
  AssessorLearners: { component: AssessorLearnersScreen, roles: ['assessor'] },
  Enrolment: { component: EnrolmentScreen, roles: ['learner'], path: 'enrolment' },
  LearnerResults: { component: LearnerResultsScreen, roles: ['learner', 'assessor', 'admin'] },
  ModuleAssessment: { component: ModuleAssessmentScreen, roles: ['learner', 'assessor', 'admin'] },
  ResultDetail: { component: ResultDetailScreen, roles: ['learner'], path: 'results/:resultId' },
  ResultForm: { component: ResultFormScreen, roles: ['assessor'] },
};
