import * as functionsByName from '@/functions/src';

/** `__endpoint` is the description of a function that the Firebase CLI deploys. */
const endpoints = Object.entries(functionsByName).map(([name, { __endpoint }]) => ({
  name,
  ...__endpoint,
}));

describe('the deployed functions', () => {
  // Cloud Scheduler is not available in africa-south1. A scheduled function reads no data.
  it.each(endpoints.filter(({ scheduleTrigger }) => !scheduleTrigger))(
    'run $name in africa-south1',
    ({ region }) => {
      expect(region).toEqual(['africa-south1']);
    },
  );

  it.each(endpoints.filter(({ eventTrigger }) => eventTrigger))(
    'retry the trigger $name after a failure',
    ({ eventTrigger }) => {
      expect(eventTrigger.retry).toBe(true);
    },
  );

  it('run appendPendingAuditEvents one invocation at a time', () => {
    expect(endpoints.find(({ name }) => name === 'appendPendingAuditEvents')).toMatchObject({
      maxInstances: 1,
      concurrency: 1,
    });
  });
});
