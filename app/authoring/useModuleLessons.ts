import { useQueuedUploads } from '@/app/media/useUploads';
import type { Loadable } from '@/components/Loadable';
import { combineLoadables, mapLoadable } from '@/contexts/data/loadables';
import { useDocuments } from '@/contexts/data/useDocuments';
import { useDrafts, type DraftsState } from '@/contexts/data/useDrafts';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import { buildModuleLessonsQuery } from '@/domain/authoring/queries';
import type { LessonFormValues } from '@/domain/authoring/schemas';
import type { Lesson, Module } from '@/domain/learning/types';
import type { SyncItem, UploadOperation } from '@/services/sync/types';

export interface LessonContent extends LessonFormValues {
  id: string;
  moduleId: string;
}

/** A lesson with the changes that exist only on this phone. */
export interface EditableLesson {
  /** The newest of the unsaved, the queued and the stored content. */
  content: LessonContent;
  hasUnsavedChanges: boolean;
  syncItem?: SyncItem<UploadOperation<'saveLesson'>>;
  storedLesson?: Lesson;
}

interface ModuleLessons {
  module: Module;
  lessons: EditableLesson[];
}

export function useUnsavedLessons(): DraftsState<LessonContent> {
  return useDrafts('lesson');
}

function getStoredContent({ id, moduleId, title, body, attachments }: Lesson): LessonContent {
  return { id, moduleId, title, body, files: attachments };
}

export function useModuleLessons(moduleId: string): Loadable<ModuleLessons> {
  const { drafts } = useUnsavedLessons();
  const syncItems = useQueuedUploads('saveLesson');
  const documentsQuery = combineLoadables({
    module: useRequiredDocument('modules', moduleId),
    storedLessons: useDocuments(buildModuleLessonsQuery(moduleId)),
  });
  return mapLoadable(documentsQuery, ({ module, storedLessons }) => {
    const contents: LessonContent[] = [
      ...storedLessons.map(getStoredContent),
      ...syncItems.map(({ operation }) => ({ ...operation.input, files: operation.files })),
      ...drafts,
    ].filter((content) => content.moduleId === moduleId);
    const newestContentById = new Map(contents.map((content) => [content.id, content]));
    const lessons = [...newestContentById].map(([lessonId, content]) => ({
      content,
      hasUnsavedChanges: drafts.some(({ id }) => id === lessonId),
      syncItem: syncItems.filter(({ entityId }) => entityId === lessonId).at(-1),
      storedLesson: storedLessons.find(({ id }) => id === lessonId),
    }));
    return { module, lessons };
  });
}
