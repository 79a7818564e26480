import { screen } from '@testing-library/react-native';
import { sendCommand } from '@/tests/functions/support/callables';
import {
  createAssessableLearner,
  createIssuedStatement,
} from '@/tests/functions/support/statements';
import { startPhoneAs } from '@/tests/support/acceptance/phones';
import { pressButton, pressMenuItem } from '@/tests/support/formActions';
import { getHtmlText } from '@/tests/support/getHtmlText';
import { openOwnStatement, readRenderedQrCode } from '@/tests/support/pages/credentials';
import {
  issueStatement,
  openLearnerResults,
  recordCompetentResult,
} from '@/tests/support/pages/results';

describe('Credential QR', () => {
  it("opens a page that shows the learner's results as valid without a sign-in", async () => {
    const { assessor, learner } = await createAssessableLearner();
    await startPhoneAs(assessor);
    await openLearnerResults(learner.fullName);
    await recordCompetentResult('Brake systems');
    await issueStatement();

    await startPhoneAs(learner);
    await openOwnStatement();
    const response = await fetch(await readRenderedQrCode());

    const pageText = getHtmlText(await response.text());
    expect(pageText).toContain('Valid statement');
    expect(pageText).toContain(learner.fullName);
    expect(pageText).toMatch(/Brake systems PM-10 · 5 credits \d+ \w+ \d+ Competent/);
  });

  it('is withdrawn, with a notification, when the statement is revoked', async () => {
    const { assessorToken, learner, statement } = await createIssuedStatement();
    await startPhoneAs(learner);
    await pressButton('Notifications, 2 unread');
    await screen.findByText('Your statement of results is ready.');
    const reason = 'Issued in error';
    await sendCommand(assessorToken, 'revokeStatement', { statementId: statement.id, reason });
    await pressButton(/Your statement of results was revoked/);
    await screen.findByText(reason);
    expect(screen.queryByRole('img', { name: 'QR code of this statement' })).not.toBeOnTheScreen();
  });

  it('verifies the same statement inside the app', async () => {
    const { learner } = await createIssuedStatement();
    await startPhoneAs(learner);
    await openOwnStatement();
    await pressMenuItem('Verify this statement');
    expect(await screen.findByText('Valid statement')).toBeOnTheScreen();
  });
});
