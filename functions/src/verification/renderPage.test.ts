import { issueTestStatement, recordTestResult } from '@/tests/support/builders/results';
import { createTestServer } from '@/tests/support/testServer';
import { renderPage, type PageState } from './renderPage';

async function renderValidPage(overrides = {}) {
  const server = await createTestServer();
  await recordTestResult(server);
  return renderPage({
    status: 'valid',
    statement: { ...(await issueTestStatement(server)), ...overrides },
  });
}

describe('renderPage', () => {
  it('keeps accented names intact', async () => {
    expect(await renderValidPage({ learnerName: 'Renée Tšhego Muḓau' })).toContain(
      'Renée Tšhego Muḓau',
    );
  });

  it.each(['learnerName', 'providerName', 'programmeTitle', 'accreditationNo', 'issuerName'])(
    'escapes markup in %s',
    async (field) => {
      const page = await renderValidPage({ [field]: '<b>Bold</b>' });
      expect(page).toContain('&lt;b&gt;Bold');
      expect(page).not.toContain('<b>');
    },
  );

  it('gives the South African date of an issue shortly after midnight', async () => {
    expect(await renderValidPage({ issuedAt: '2026-12-31T22:30:00.000Z' })).toMatch(
      /on 1\sJanuary\s2027/,
    );
  });

  it('says that a statement is not an occupational certificate', async () => {
    expect(await renderValidPage()).toContain('not an occupational certificate');
  });

  it.each<PageState>([
    {
      status: 'revoked',
      providerName: 'Sample Trades Academy',
      revokedAt: '2027-01-08T07:00:00.000Z',
    },
    { status: 'not_found' },
    { status: 'unavailable' },
  ])('never says "valid" for the status $status', (state) => {
    expect(renderPage(state)).not.toMatch(/valid/i);
  });
});
