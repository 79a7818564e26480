import { screen, waitFor } from '@testing-library/react-native';
import { sampleUserByRole } from '@/demo/sampleData/users';
import {
  issueTestStatement,
  NOT_YET_COMPETENT,
  recordTestResult,
  revokeTestStatement,
} from '@/tests/support/builders/results';
import {
  fillField,
  pressButton,
  pressDialogButton,
  pressMenuItem,
} from '@/tests/support/formActions';
import { getHtmlText } from '@/tests/support/getHtmlText';
import { startDemo } from '@/tests/support/pages/account';
import { openOwnStatement, readRenderedQrCode } from '@/tests/support/pages/credentials';
import { issueStatement, openLearnerResults } from '@/tests/support/pages/results';
import { openTab, renderApp } from '@/tests/support/renderApp';
import { createTestServer } from '@/tests/support/testServer';

const { assessor, learner } = sampleUserByRole;
let server;

beforeEach(async () => {
  server = await createTestServer();
  await recordTestResult(server);
});

async function sharePdf({ sharing }) {
  await pressButton('Share as PDF');
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  return sharing.sharedFiles[0];
}

async function renderStatementAsAssessor() {
  await renderApp({ user: assessor, server });
  await openTab('Statements');
  await pressButton(/Thandi Mokoena.*credits/);
}

describe('an assessor', () => {
  it('sees the valid statement after issuing it from the preview', async () => {
    await renderApp({ user: assessor, server });
    await openLearnerResults('Thandi Mokoena');
    await issueStatement();
    const [{ verifyCode }] = await server.listDocuments('statements');
    expect(await readRenderedQrCode()).toContain(verifyCode);
  });

  it('stays on the current screen when an issue succeeds after they left the preview', async () => {
    const { goOffline, goOnline } = await renderApp({ user: assessor, server });
    await openLearnerResults('Thandi Mokoena');
    await pressButton('Preview statement');
    await screen.findByRole('button', { name: 'Issue statement' });
    await goOffline();
    await pressButton('Issue statement');
    await screen.findByText('We couldn’t issue this statement');
    await pressButton('Back');
    await goOnline();
    await waitFor(() => expect(screen.queryByText(/Offline/)).not.toBeOnTheScreen());
    await pressButton('Retry');
    await screen.findByText('Statement issued');
    expect(screen.getByRole('button', { name: 'Preview statement' })).toBeOnTheScreen();
  });

  it('cannot issue the same results twice', async () => {
    await issueTestStatement(server);
    await renderApp({ user: assessor, server });
    await openLearnerResults('Thandi Mokoena');
    await pressButton('Preview statement');
    expect(await screen.findByRole('button', { name: 'Issue statement' })).toBeDisabled();
  });

  it('is warned when a result has changed since the issue', async () => {
    await issueTestStatement(server);
    await recordTestResult(server, { ...NOT_YET_COMPETENT, attemptNumber: 2 });
    await renderStatementAsAssessor();
    expect(await screen.findByText(/A result has changed/)).toBeOnTheScreen();
  });

  it('sees the replacement after a reissue', async () => {
    const original = await issueTestStatement(server);
    await renderStatementAsAssessor();
    await pressMenuItem('Reissue');
    await pressButton('Revoke and reissue');
    await screen.findByText('Statement issued');
    const { replacementId } = await server.getDocument('statements', original.id);
    const replacement = await server.getDocument('statements', replacementId);
    expect(await readRenderedQrCode()).toContain(replacement.verifyCode);
  });

  it('revokes a statement with a reason', async () => {
    await issueTestStatement(server);
    await renderStatementAsAssessor();
    await pressMenuItem('Revoke');
    await fillField('Reason', 'Moderation failed');
    await pressDialogButton('Revoke');
    expect(await screen.findByText('Revoked 8 Jan 2027')).toBeOnTheScreen();
  });
});

describe('a learner', () => {
  it('sees the QR code offline after a restart, having opened only the list', async () => {
    const { verifyCode } = await issueTestStatement(server);
    const { goOffline, restart } = await renderApp({ user: learner, server });
    await pressButton('Credentials');
    await screen.findByText('Statement of results');
    await goOffline();
    await restart();
    await openOwnStatement();
    expect(await readRenderedQrCode()).toContain(verifyCode);
  });

  it('shares the statement as a PDF while offline', async () => {
    const { verifyCode } = await issueTestStatement(server);
    const { goOffline, services } = await renderApp({ user: learner, server });
    await openOwnStatement();
    await goOffline();
    const text = getHtmlText((await sharePdf(services)).content);
    expect(text).toContain('KM-01 Workplace fundamentals 9 8 Jan 2027 Competent');
    expect(text).toContain(`Scan to verify ${verifyCode}`);
    expect(text).toContain('not an occupational certificate');
  });

  it('gets the reason, and neither a QR code nor a PDF, for a revoked statement', async () => {
    await revokeTestStatement(server, await issueTestStatement(server));
    await renderApp({ user: learner, server });
    await openOwnStatement();
    expect(await screen.findByText('Issued to the wrong learner')).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: /QR code/ })).not.toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share as PDF' })).not.toBeOnTheScreen();
  });
});

describe('a demo statement', () => {
  async function renderDemoStatement() {
    const { services } = await renderApp();
    await startDemo();
    await openOwnStatement();
    return services;
  }

  it('has a QR code that says it is not real', async () => {
    await renderDemoStatement();
    expect(await readRenderedQrCode()).toMatch(/^Khono demo\. This sample is not a real statement/);
  });

  it('verifies in memory as a sample, never as valid', async () => {
    await renderDemoStatement();
    await pressMenuItem('Verify this statement');
    expect(await screen.findByText('Demo sample found')).toBeOnTheScreen();
    expect(screen.queryByText(/valid/i, { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  it("is marked in its PDF's name and text", async () => {
    const { fileName, content } = await sharePdf(await renderDemoStatement());
    expect(fileName).toBe('demo-statement-of-results-thandi-mokoena-2027-01-08.pdf');
    expect(getHtmlText(content)).toContain('DEMO Demo sample. This is not a real record');
  });
});
