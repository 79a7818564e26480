import type { RouteTable } from '@/app/navigation/RouteTable';

export type LearningParamList = {
  Learning: undefined;
};

export const learningRoutes: Partial<RouteTable<LearningParamList>> = {};
