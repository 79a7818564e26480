import { sampleLearners } from '@/demo/sampleData/users';
import { isTransientError } from '@/domain/common/errors';
import { createTestMediaServices } from '@/tests/support/builders/media';
import { describeMediaStoreContract } from '@/tests/support/mediaStoreContract';
import { createTestServer } from '@/tests/support/testServer';
import { FakeMediaStore } from './FakeMediaStore';

async function createLearnerServices(mode = undefined) {
  const server = await createTestServer();
  return [sampleLearners.thandi, sampleLearners.riaan].map((learner) => {
    const services = createTestMediaServices(server, learner);
    return { ...services, mediaStore: new FakeMediaStore(services.mediaStore, mode) };
  });
}

describeMediaStoreContract(createLearnerServices);

describe('FakeMediaStore modes', () => {
  afterEach(() => jest.useRealTimers());

  it('rejects with a transient error in failing mode', async () => {
    const [{ mediaStore }] = await createLearnerServices('failing');
    expect(await mediaStore.createUpload('photo.jpg', 1).catch(isTransientError)).toBe(true);
  });

  it('denies permission in refusing mode', async () => {
    const [{ mediaStore }] = await createLearnerServices('refusing');
    await expect(mediaStore.createUpload('photo.jpg', 1)).rejects.toMatchObject({
      code: 'common.permission_denied',
    });
  });

  it('answers only after delayMs in slow mode', async () => {
    const [{ mediaStore }] = await createLearnerServices('slow');
    jest.useFakeTimers();
    const onCreated = jest.fn();
    void mediaStore.createUpload('photo.jpg', 1).then(onCreated);
    await jest.advanceTimersByTimeAsync(mediaStore.delayMs - 1);
    expect(onCreated).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onCreated).toHaveBeenCalled();
  });
});
