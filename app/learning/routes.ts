import type { RouteTable } from '@/app/navigation/RouteTable';
import { LearningScreen } from './LearningScreen';
import { LessonScreen } from './LessonScreen';
import { ModuleScreen } from './ModuleScreen';

export type LearningParamList = {
  Learning: undefined;
  Module: { moduleId: string };
  Lesson: { lessonId: string };
};

export const learningRoutes: RouteTable<LearningParamList> = {
  Learning: { component: LearningScreen, roles: ['learner'], path: 'learning' },
  Module: { component: ModuleScreen, roles: ['learner'], path: 'modules/:moduleId' },
  Lesson: { component: LessonScreen, roles: ['learner'], path: 'lessons/:lessonId' },
};
