import { screen } from '@testing-library/react-native';
import { sampleProgramme } from '@/demo/sampleData/provider';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { PAGE_SIZE } from '@/domain/database/query';
import { buildInvitation } from '@/tests/support/builders/people';
import { addTestCohort } from '@/tests/support/builders/programmes';
import { fillField, pressButton, selectOption } from '@/tests/support/formActions';
import { enterPersonDetails } from '@/tests/support/pages/people';
import { openProgramme } from '@/tests/support/pages/programmes';
import { renderApp } from '@/tests/support/renderApp';
import { createTestServer } from '@/tests/support/testServer';

const COHORT_NAME = 'Zwide intake';

describe('a cohort on the second page', () => {
  beforeEach(async () => {
    const server = await createTestServer();
    for (let index = 0; index < PAGE_SIZE; index++) {
      await addTestCohort(server, { id: `cohort-${index}`, name: `Intake ${index}` });
    }
    await addTestCohort(server, { name: COHORT_NAME });
    await renderApp({ user: sampleUserByRole.admin, server });
  });

  it('is listed in its programme after Show more', async () => {
    await openProgramme(sampleProgramme);
    await pressButton('Show more');
    expect(await screen.findByText(COHORT_NAME)).toBeOnTheScreen();
  });

  it('is selected in an invitation that starts from it', async () => {
    await openProgramme(sampleProgramme);
    await pressButton('Show more');
    await pressButton(new RegExp(COHORT_NAME));
    await selectOption('Add apprentices', 'Invite a new apprentice');
    await enterPersonDetails(buildInvitation());
    const field = await screen.findByRole('button', { name: 'Cohort' });
    expect(field).toHaveAccessibilityValue({ text: COHORT_NAME });
  });

  it('is found by a search in a cohort picker', async () => {
    await pressButton(/Exports/);
    await pressButton('Cohort');
    await fillField('Search', 'zwide');
    expect(await screen.findByRole('radio', { name: new RegExp(COHORT_NAME) })).toBeOnTheScreen();
  });
});
