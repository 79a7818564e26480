import type { RouteTable } from '@/app/navigation/RouteTable';

export type ResultsParamList = {
  AssessorLearners: undefined;
  Enrolment: undefined;
  LearnerResults: { enrolmentId: string };
  ResultDetail: { resultId: string };
};

export const resultsRoutes: Partial<RouteTable<ResultsParamList>> = {};
