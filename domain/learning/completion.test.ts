import { calculateCompletion, calculateCompletionPercent } from './completion';

describe('calculateCompletionPercent', () => {
  it.each([
    [29, 100, 29],
    [57, 100, 57],
    [2, 3, 66],
    [199, 200, 99],
    [7, 7, 100],
    [0, 0, 0],
  ])('for %i of %i lessons returns %i', (completedCount, totalCount, expectedPercent) => {
    expect(calculateCompletionPercent(completedCount, totalCount)).toBe(expectedPercent);
  });
});

describe('calculateCompletion', () => {
  it('leaves a completed lesson that is unpublished out of both counts', () => {
    expect(calculateCompletion(['first', 'second'], new Set(['first', 'unpublished']))).toEqual({
      completedCount: 1,
      totalCount: 2,
      percent: 50,
    });
  });
});
