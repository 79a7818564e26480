import { getFunctionsBaseUrl } from '@/dev/ports';
import { callFunction, sendCommand } from './support/callables';
import { getIdToken } from './support/idTokens';
import { createIssuedStatement, TEST_IDENTITY_NUMBER } from './support/statements';
import { createTestProvider } from './support/testProvider';

let learner;
let verifyCode;

beforeAll(async () => {
  const issued = await createIssuedStatement();
  learner = issued.learner;
  verifyCode = issued.statement.verifyCode;
});

async function requestPage(path, options = {}) {
  const response = await fetch(`${getFunctionsBaseUrl()}/verifyStatement/${path}`, options);
  return { status: response.status, headers: response.headers, body: await response.text() };
}

describe('verifyStatement', () => {
  it.each(['', '/', '?utm_source=camera'])(
    'shows a valid statement at its URL with the suffix %j',
    async (suffix) => {
      expect(await requestPage(verifyCode + suffix)).toMatchObject({
        status: 200,
        body: expect.stringContaining('Valid statement'),
      });
    },
  );

  it('shows the name, and no identity number, email or user id', async () => {
    const { body } = await requestPage(verifyCode);
    const values = [learner.fullName, TEST_IDENTITY_NUMBER, learner.email, learner.id];
    expect(values.filter((value) => body.includes(value))).toEqual([learner.fullName]);
  });

  it('forbids caching, indexing and scripts', async () => {
    const { headers } = await requestPage(verifyCode);
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'content-type': 'text/html; charset=utf-8',
      'x-robots-tag': 'noindex, nofollow',
    });
  });

  it('answers 410 without the results once a statement is revoked', async () => {
    const { assessorToken, statement } = await createIssuedStatement();
    await sendCommand(assessorToken, 'revokeStatement', {
      statementId: statement.id,
      reason: 'Copied evidence',
    });
    const { status, body } = await requestPage(statement.verifyCode);
    expect(status).toBe(410);
    expect(body).toContain('Revoked statement');
    expect(body).not.toMatch(/valid|Brake systems|Copied evidence/i);
  });

  it.each([
    ['an unknown', 'A'.repeat(22)],
    ['a missing', ''],
    ['an oversized', 'A'.repeat(8000)],
    ['a malformed', encodeURIComponent('<b>é</b>')],
  ])('answers 404 for %s verifyCode', async (_description, path) => {
    expect(await requestPage(path)).toMatchObject({
      status: 404,
      body: expect.stringContaining('Statement not found'),
    });
  });

  it('answers 405 for a POST', async () => {
    expect(await requestPage(verifyCode, { method: 'POST', body: 'text' })).toMatchObject({
      status: 405,
    });
  });
});

describe('getVerification', () => {
  let otherProviderToken;

  beforeAll(async () => {
    const otherProvider = await createTestProvider();
    otherProviderToken = await getIdToken(await otherProvider.addUser('mentor'));
  });

  it("verifies another provider's statement", async () => {
    const { result } = await callFunction('getVerification', { verifyCode }, otherProviderToken);
    expect(result).toMatchObject({ status: 'valid', statement: { learnerName: learner.fullName } });
  });

  it.each([
    [21, 'common.invalid_input'],
    [100_000, 'common.request_too_large'],
  ])('refuses a verifyCode of %i characters with %s', async (length, code) => {
    const { error } = await callFunction(
      'getVerification',
      { verifyCode: 'A'.repeat(length) },
      otherProviderToken,
    );
    expect(error).toMatchObject({ code });
  });
});
