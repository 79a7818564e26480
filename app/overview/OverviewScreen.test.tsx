import { screen } from '@testing-library/react-native';
import { sampleProvider } from '@/demo/sampleData/provider';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { MAX_RETRY_USER_COUNT } from '@/domain/people/invitations';
import { inviteTestUser, mockAccountGateway } from '@/tests/support/builders/people';
import { fillField, pressButton } from '@/tests/support/formActions';
import { submitProgrammeForm } from '@/tests/support/pages/programmes';
import { renderApp } from '@/tests/support/renderApp';
import { createTestServerWithHistory, TestServer } from '@/tests/support/testServer';

const { admin, mentor } = sampleUserByRole;

async function renderEmptyProvider() {
  const server = new TestServer();
  await server.setDocument('providers', sampleProvider);
  await server.setDocument('users', admin);
  await renderApp({ user: admin, server });
}

describe('the overview of an empty provider', () => {
  it('shows the set-up guide in place of the work list', async () => {
    await renderEmptyProvider();
    expect(await screen.findByText('0 of 6 done')).toBeOnTheScreen();
    expect(screen.queryByText('Needs action')).toBeNull();
  });

  it('counts a step once it is done', async () => {
    await renderEmptyProvider();
    await pressButton(/Add a programme/);
    await submitProgrammeForm();
    await screen.findByText('Cohorts');
    await pressButton('Back');
    expect(await screen.findByText('1 of 6 done')).toBeOnTheScreen();
  });
});

describe('the overview of a provider in use', () => {
  let server;

  beforeEach(async () => {
    server = await createTestServerWithHistory();
  });

  it('lists what needs action in place of the set-up guide', async () => {
    await renderApp({ user: admin, server });
    expect(await screen.findByText('Registers not taken')).toBeOnTheScreen();
    expect(screen.getByText('Learners at risk')).toBeOnTheScreen();
    expect(screen.queryByText('Get set up')).toBeNull();
  });

  it('limits every query on the provider’s records', async () => {
    const listDocuments = jest.spyOn(server.database, 'listDocuments');
    await renderApp({ user: admin, server });
    await screen.findByText('Needs action');
    const queries = listDocuments.mock.calls
      .map(([query]) => query)
      .filter((query) => query.collection !== 'notifications');
    expect(queries).not.toHaveLength(0);
    expect(queries.filter((query) => query.limit === undefined)).toEqual([]);
  });

  it.each([
    ['Documents to verify', 'To verify'],
    ['Registers not taken', 'Registers not taken'],
    ['Learners at risk', 'Learners at risk'],
    ['Document types', 'Document types'],
    ['Exports', 'Exports'],
  ])('opens the screen of the row %s', async (rowTitle, screenTitle) => {
    await renderApp({ user: admin, server });
    await pressButton(new RegExp(rowTitle));
    expect(await screen.findByRole('heading', { name: new RegExp(screenTitle) })).toBeOnTheScreen();
  });

  it('shows an edited provider name', async () => {
    await renderApp({ user: admin, server });
    await pressButton(/Provider details/);
    await fillField('Provider name', 'Karoo Skills Centre');
    await pressButton('Save');
    expect(await screen.findByRole('heading', { name: 'Karoo Skills Centre' })).toBeOnTheScreen();
  });

  it('leads to the reassignment of a deactivated mentor’s entries', async () => {
    await server.runCommand(admin, 'deactivateUser', { userId: mentor.id, reason: 'Resigned' });
    await renderApp({ user: admin, server });
    await pressButton(/Entries to reassign/);
    await pressButton('New mentor');
    await pressButton(/Bongani Cele/);
    await pressButton('Reassign');
    await screen.findByText('Needs action');
    expect(screen.queryByText('Entries to reassign')).toBeNull();
  });

  it('retries more unsent invitations than one command accepts', async () => {
    const gateway = mockAccountGateway(server);
    for (let index = 0; index <= MAX_RETRY_USER_COUNT; index += 1) {
      gateway.sendInvitation.mockRejectedValueOnce(new Error('SMTP timeout'));
      await inviteTestUser(server, { email: `learner${index}@example.org` });
    }
    await renderApp({ user: admin, server });
    await pressButton(/Accounts to finish/);
    await pressButton('Retry all');
    expect(await screen.findByText('Every account is ready')).toBeOnTheScreen();
  });
});
