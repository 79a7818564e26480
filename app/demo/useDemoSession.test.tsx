import { act, renderHook, waitFor } from '@testing-library/react-native';
import { ServicesContext } from '@/contexts/ServicesContext';
import { startDemo } from '@/demo/startDemo';
import { createTestDevice } from '@/tests/support/createTestDevice';
import { useDemoSession } from './useDemoSession';

jest.mock('@/demo/startDemo');

function buildDemoSession(role) {
  return { user: { role }, session: { closeAndClearCache: jest.fn() } };
}

it('keeps the session of the latest role when an earlier one opens after it', async () => {
  let resolveAdminSession;
  const adminSession = new Promise((resolve) => (resolveAdminSession = resolve));
  jest.mocked(startDemo).mockResolvedValue({
    openSession: async (role) => (role === 'admin' ? adminSession : buildDemoSession(role)),
  });
  const services = createTestDevice();
  const { result, rerender } = await renderHook(useDemoSession, {
    initialProps: 'learner',
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await waitFor(() => expect(result.current).not.toBeNull());

  await rerender('admin');
  await rerender('mentor');
  await act(async () => resolveAdminSession(buildDemoSession('admin')));
  expect(result.current).toMatchObject({ user: { role: 'mentor' } });
});
