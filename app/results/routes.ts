import type { RouteTable } from '@/app/navigation/RouteTable';

export type ResultsParamList = {
  AssessorLearners: undefined;
  Enrolment: undefined;
  LearnerResults: { enrolmentId: string };
};

export const resultsRoutes: Partial<RouteTable<ResultsParamList>> = {};
