import { sampleModules } from '@/demo/sampleData/modules';
import { sampleProgramme } from '@/demo/sampleData/provider';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { buildModuleInput, completeLesson, saveLesson } from '@/tests/support/builders/learning';
import { createTestServer } from '@/tests/support/testServer';
import { buildProgrammeModulesQuery, MODULE_RECORD_COLLECTIONS } from './queries';

const { admin, facilitator, learner } = sampleUserByRole;
const { brakeSystems, coolingSystems, workplaceFundamentals } = sampleModules;
const moduleId = brakeSystems.id;
let server;

beforeEach(async () => {
  server = await createTestServer();
});

async function saveModule(overrides = {}, author = facilitator) {
  const input = buildModuleInput(overrides);
  await server.runCommand(author, 'saveModule', input);
  return server.getDocument('modules', input.id);
}

async function listModuleCodes() {
  const modules = await server.database.listDocuments(
    buildProgrammeModulesQuery(sampleProgramme.id),
  );
  return modules.map((module) => module.moduleCode);
}

async function readPublishedLessonIds() {
  return (await server.getDocument('programmes', sampleProgramme.id)).publishedLessonIds;
}

function addModuleRecord(collection) {
  return server.setDocument(collection, { id: 'record', providerId: admin.providerId, moduleId });
}

describe('saveModule', () => {
  it('creates a draft at the end of the programme', async () => {
    expect(await saveModule()).toMatchObject({
      status: 'draft',
      order: 11,
      authorId: facilitator.id,
    });
  });

  it('keeps the author, status and lessons when an admin edits a module', async () => {
    const lesson = await saveLesson(server);
    expect(await saveModule({ id: moduleId, title: 'Air brakes' }, admin)).toMatchObject({
      title: 'Air brakes',
      authorId: facilitator.id,
      status: 'published',
      publishedLessons: [{ id: lesson.id }],
    });
  });

  it('refuses a moduleCode that differs from another only in letter case', async () => {
    await expect(saveModule({ moduleCode: 'pm-10' })).rejects.toMatchObject({
      code: 'authoring.duplicate_code',
    });
  });

  it('refuses a change of credits once the module has a result', async () => {
    await addModuleRecord('moduleResults');
    await expect(saveModule({ id: moduleId, credits: 50 })).rejects.toMatchObject({
      code: 'authoring.credits_locked',
    });
  });

  it('refuses to move a module to another programme', async () => {
    await server.setDocument('programmes', { ...sampleProgramme, id: 'welder' });
    await expect(saveModule({ id: moduleId, programmeId: 'welder' })).rejects.toMatchObject({
      code: 'common.invalid_input',
    });
  });

  it('refuses a learner', async () => {
    await expect(saveModule({}, learner)).rejects.toMatchObject({
      code: 'common.permission_denied',
    });
  });
});

describe('a facilitator who is not the author', () => {
  it.each([
    ['saveModule', buildModuleInput({ id: moduleId })],
    ['setModuleStatus', { moduleId, status: 'draft' }],
    ['setModuleArchived', { moduleId, archived: true }],
    ['moveModule', { moduleId, direction: 'up' }],
    ['deleteModule', { moduleId }],
  ])('is refused by %s', async (name, input) => {
    await server.updateDocument('modules', moduleId, { authorId: admin.id });
    await expect(server.runCommand(facilitator, name, input)).rejects.toMatchObject({
      code: 'authoring.not_author',
    });
  });
});

describe('setModuleStatus', () => {
  function setStatus(status) {
    return server.runCommand(facilitator, 'setModuleStatus', { moduleId, status });
  }

  it('removes only the lessons of an unpublished module from publishedLessonIds', async () => {
    await saveLesson(server);
    const otherLesson = await saveLesson(server, { moduleId: coolingSystems.id });
    await setStatus('draft');
    expect(await readPublishedLessonIds()).toEqual([otherLesson.id]);
  });

  it('adds only the published lessons of a published module to publishedLessonIds', async () => {
    await setStatus('draft');
    const lesson = await saveLesson(server);
    await saveLesson(server, { status: 'draft' });
    await setStatus('published');
    expect(await readPublishedLessonIds()).toEqual([lesson.id]);
  });

  it('copies the status to moduleStatus of each lesson', async () => {
    const lesson = await saveLesson(server);
    await setStatus('draft');
    expect(await server.getDocument('lessons', lesson.id)).toMatchObject({
      status: 'published',
      moduleStatus: 'draft',
    });
  });

  it('refuses to publish an archived module', async () => {
    await server.runCommand(facilitator, 'setModuleArchived', { moduleId, archived: true });
    await expect(setStatus('published')).rejects.toMatchObject({
      code: 'authoring.module_archived',
    });
  });
});

describe('setModuleArchived', () => {
  it('withdraws the lessons of the module', async () => {
    await saveLesson(server);
    await server.runCommand(facilitator, 'setModuleArchived', { moduleId, archived: true });
    expect(await readPublishedLessonIds()).toEqual([]);
  });

  it('restores a module as a draft', async () => {
    await server.runCommand(facilitator, 'setModuleArchived', { moduleId, archived: true });
    await server.runCommand(facilitator, 'setModuleArchived', { moduleId, archived: false });
    expect(await server.getDocument('modules', moduleId)).toMatchObject({
      archived: false,
      status: 'draft',
    });
  });
});

describe('publishDraftModules', () => {
  it('publishes only the drafts that the actor may edit', async () => {
    const ownModule = await saveModule();
    const otherModule = await saveModule({ moduleCode: 'PM-12' }, admin);
    await server.runCommand(facilitator, 'publishDraftModules', {
      programmeId: sampleProgramme.id,
    });
    expect((await server.getDocument('modules', ownModule.id)).status).toBe('published');
    expect((await server.getDocument('modules', otherModule.id)).status).toBe('draft');
  });
});

describe('moveModule', () => {
  it('exchanges a module with its neighbour', async () => {
    await server.runCommand(facilitator, 'moveModule', {
      moduleId: workplaceFundamentals.id,
      direction: 'down',
    });
    expect((await listModuleCodes()).slice(0, 3)).toEqual(['KM-02', 'KM-01', 'KM-04']);
  });

  it('changes nothing when the first module moves up', async () => {
    const moduleCodes = await listModuleCodes();
    await server.runCommand(facilitator, 'moveModule', {
      moduleId: workplaceFundamentals.id,
      direction: 'up',
    });
    expect(await listModuleCodes()).toEqual(moduleCodes);
  });
});

describe('deleteModule', () => {
  function deleteModule() {
    return server.runCommand(facilitator, 'deleteModule', { moduleId });
  }

  it('deletes the module with its lessons', async () => {
    await saveLesson(server);
    await deleteModule();
    expect(await listModuleCodes()).not.toContain('PM-10');
    expect(await server.listDocuments('lessons')).toEqual([]);
    expect(await readPublishedLessonIds()).toEqual([]);
  });

  it.each(MODULE_RECORD_COLLECTIONS)('refuses a module that has %s', async (collection) => {
    await addModuleRecord(collection);
    await expect(deleteModule()).rejects.toMatchObject({ code: 'authoring.module_has_records' });
  });

  it('refuses a module with a completed lesson', async () => {
    await completeLesson(server, await saveLesson(server));
    await expect(deleteModule()).rejects.toMatchObject({ code: 'authoring.module_has_records' });
  });

  it('refuses a module with a lesson by another author', async () => {
    await saveLesson(server, {}, admin);
    await expect(deleteModule()).rejects.toMatchObject({ code: 'authoring.not_author' });
  });
});
