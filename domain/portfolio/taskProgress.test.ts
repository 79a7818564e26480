import { listTaskProgress } from './taskProgress';

const TASK = 'Replace brake pads';
const brakeModule = { id: 'brakes', tasks: [TASK] };

function buildItem(overrides = {}) {
  return { moduleId: brakeModule.id, task: TASK, status: 'submitted', ...overrides };
}

describe('listTaskProgress', () => {
  it.each([
    [[], null],
    [['submitted', 'competent'], 'competent'],
    [['not_yet_competent', 'queued'], 'queued'],
  ])('for items with the statuses %j gives %s', (statuses, expectedStatus) => {
    const items = statuses.map((status) => buildItem({ status }));
    expect(listTaskProgress(brakeModule, items)).toEqual([{ task: TASK, status: expectedStatus }]);
  });

  it('ignores the same task in another module', () => {
    const [{ status }] = listTaskProgress(brakeModule, [buildItem({ moduleId: 'services' })]);
    expect(status).toBeNull();
  });
});
