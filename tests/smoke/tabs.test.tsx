import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { sampleUserByRole } from '@/demo/sampleData/users';
import { ROLES } from '@/domain/people/types';
import { renderApp } from '@/tests/support/renderApp';
import { createTestServerWithHistory } from '@/tests/support/testServer';

it('opens on the sign-in screen', async () => {
  await renderApp();
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it.each(ROLES)('loads every tab of the %s without an error', async (role) => {
  await renderApp({ user: sampleUserByRole[role], server: await createTestServerWithHistory() });
  for (const tab of await screen.findAllByRole('tab')) {
    await userEvent.press(tab);
    await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0));
    expect(tab).toBeSelected();
    expect(screen.queryAllByRole('button', { name: 'Retry' })).toHaveLength(0);
  }
});
