import { deleteLesson, deleteModule } from './deleteContent';
import { moveLesson, moveModule } from './moveContent';
import { saveLesson, setLessonStatus } from './saveLesson';
import { saveModule } from './saveModule';
import { publishDraftModules, setModuleArchived, setModuleStatus } from './setModuleStatus';

export const authoringCommands = {
  deleteLesson,
  deleteModule,
  moveLesson,
  moveModule,
  publishDraftModules,
  saveLesson,
  saveModule,
  setLessonStatus,
  setModuleArchived,
  setModuleStatus,
};
