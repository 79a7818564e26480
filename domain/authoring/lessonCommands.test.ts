import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleModules } from '@/demo/sampleData/modules';
import { sampleProgramme } from '@/demo/sampleData/provider';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { calculateCompletion } from '@/domain/learning/completion';
import { completeLesson, saveLesson } from '@/tests/support/builders/learning';
import { uploadTestFile } from '@/tests/support/builders/media';
import { createTestServer } from '@/tests/support/testServer';
import { MAX_LESSON_BODY_LENGTH, MAX_LESSONS_PER_MODULE } from './schemas';

const { admin, facilitator, learner } = sampleUserByRole;
const moduleId = sampleModules.brakeSystems.id;
let server;

beforeEach(async () => {
  server = await createTestServer();
});

async function listPublishedTitles() {
  const { publishedLessons } = await server.getDocument('modules', moduleId);
  return publishedLessons.map((lesson) => lesson.title);
}

async function readCompletion() {
  const programme = await server.getDocument('programmes', sampleProgramme.id);
  const summary = await server.getDocument('progressSummaries', getSampleEnrolmentId(learner));
  return calculateCompletion(programme.publishedLessonIds, new Set(summary.completedLessonIds));
}

async function saveLessonWithAttachment() {
  const upload = await uploadTestFile(server, facilitator, { name: 'manual.pdf' });
  return { key: upload.key, lesson: await saveLesson(server, { media: [upload] }) };
}

describe('saveLesson', () => {
  it('lists published lessons in the module in order, without drafts', async () => {
    await saveLesson(server, { title: 'First' });
    await saveLesson(server, { title: 'Unfinished', status: 'draft' });
    await saveLesson(server, { title: 'Second' });
    expect(await listPublishedTitles()).toEqual(['First', 'Second']);
  });

  it('renames a lesson in the module without moving it', async () => {
    const lesson = await saveLesson(server, { title: 'First' });
    await saveLesson(server, { title: 'Second' });
    await saveLesson(server, { ...lesson, title: 'Renamed' });
    expect(await listPublishedTitles()).toEqual(['Renamed', 'Second']);
  });

  it('does not count a published lesson of a draft module', async () => {
    await server.runCommand(facilitator, 'setModuleStatus', { moduleId, status: 'draft' });
    await saveLesson(server);
    expect((await readCompletion()).totalCount).toBe(0);
  });

  it('lets a facilitator add a lesson to a module by another author', async () => {
    await server.updateDocument('modules', moduleId, { authorId: admin.id });
    await saveLesson(server, { title: 'First' });
    expect(await listPublishedTitles()).toEqual(['First']);
  });

  it('keeps an attachment that another author uploaded', async () => {
    const { key, lesson } = await saveLessonWithAttachment();
    await saveLesson(server, lesson, admin);
    expect((await server.getDocument('lessons', lesson.id)).attachmentKeys).toEqual([key]);
  });

  it('detaches a removed attachment', async () => {
    const { key, lesson } = await saveLessonWithAttachment();
    await saveLesson(server, { ...lesson, media: [] });
    expect((await server.getDocument('mediaUploads', key)).recordId).toBeNull();
  });

  it('refuses a body over MAX_LESSON_BODY_LENGTH', async () => {
    const body = 'a'.repeat(MAX_LESSON_BODY_LENGTH + 1);
    await expect(saveLesson(server, { body })).rejects.toMatchObject({
      code: 'common.invalid_input',
    });
  });

  it('refuses a lesson beyond MAX_LESSONS_PER_MODULE', async () => {
    await Promise.all(Array.from({ length: MAX_LESSONS_PER_MODULE }, () => saveLesson(server)));
    await expect(saveLesson(server)).rejects.toMatchObject({ code: 'authoring.too_many_lessons' });
  });
});

describe('a facilitator who is not the author', () => {
  it.each(['saveLesson', 'setLessonStatus', 'moveLesson', 'deleteLesson'])(
    'is refused by %s',
    async (name) => {
      const lesson = await saveLesson(server, {}, admin);
      const input = { ...lesson, lessonId: lesson.id, direction: 'up' };
      await expect(server.runCommand(facilitator, name, input)).rejects.toMatchObject({
        code: 'authoring.not_author',
      });
    },
  );
});

describe('setLessonStatus', () => {
  let lessonId;

  beforeEach(async () => {
    const lesson = await saveLesson(server);
    await saveLesson(server);
    await completeLesson(server, lesson);
    lessonId = lesson.id;
    await server.runCommand(facilitator, 'setLessonStatus', { lessonId, status: 'draft' });
  });

  it('removes an unpublished completed lesson from both completedCount and totalCount', async () => {
    expect(await readCompletion()).toEqual({ completedCount: 0, totalCount: 1, percent: 0 });
  });

  it('counts the completion again when the lesson is republished', async () => {
    await server.runCommand(facilitator, 'setLessonStatus', { lessonId, status: 'published' });
    expect(await readCompletion()).toEqual({ completedCount: 1, totalCount: 2, percent: 50 });
  });
});

describe('moveLesson', () => {
  it('reorders the published lessons of the module', async () => {
    await saveLesson(server, { title: 'First' });
    const lesson = await saveLesson(server, { title: 'Second' });
    await server.runCommand(facilitator, 'moveLesson', { lessonId: lesson.id, direction: 'up' });
    expect(await listPublishedTitles()).toEqual(['Second', 'First']);
  });
});

describe('deleteLesson', () => {
  function deleteLesson(lesson) {
    return server.runCommand(facilitator, 'deleteLesson', { lessonId: lesson.id });
  }

  it('removes the lesson from the module and the programme', async () => {
    await deleteLesson(await saveLesson(server));
    expect(await listPublishedTitles()).toEqual([]);
    expect((await readCompletion()).totalCount).toBe(0);
  });

  it('detaches its attachments', async () => {
    const { key, lesson } = await saveLessonWithAttachment();
    await deleteLesson(lesson);
    expect((await server.getDocument('mediaUploads', key)).recordId).toBeNull();
  });

  it('refuses a lesson that a learner has completed', async () => {
    const lesson = await saveLesson(server);
    await completeLesson(server, lesson);
    await expect(deleteLesson(lesson)).rejects.toMatchObject({
      code: 'authoring.lesson_has_records',
    });
  });
});
