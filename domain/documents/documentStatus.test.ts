import {
  calculateDefaultExpiry,
  getDocumentState,
  isRenewalDue,
  isUploadNeeded,
  listDocumentRequirements,
} from './documentStatus';

const TODAY = '2027-01-08';

function buildSummary(latestStatus, expiresOn = undefined) {
  const verifiedCopy = expiresOn === undefined ? null : { documentId: 'copy', expiresOn };
  return { latestDocumentId: 'latest', latestStatus, verifiedCopy };
}

describe('getDocumentState', () => {
  it.each([
    ['outstanding', 'without an upload', undefined],
    ['uploaded', 'before the review', buildSummary('uploaded')],
    ['rejected', 'after a rejection', buildSummary('rejected')],
    ['verified', 'for a copy that does not expire', buildSummary('verified', null)],
    ['verified', 'on expiresOn', buildSummary('verified', TODAY)],
    ['expired', 'on the day after expiresOn', buildSummary('verified', '2027-01-07')],
    ['uploaded', 'for the renewal of an expired copy', buildSummary('uploaded', '2027-01-07')],
  ])('gives status %s %s', (expectedStatus, _, summary) => {
    expect(getDocumentState(summary, TODAY).status).toBe(expectedStatus);
  });

  it.each(['uploaded', 'rejected'])('stays verified while a renewal is %s', (renewalStatus) => {
    expect(getDocumentState(buildSummary(renewalStatus, TODAY), TODAY)).toMatchObject({
      status: 'verified',
      renewalStatus,
    });
  });
});

it.each([
  [true, 'verified', '2027-01-22'],
  [false, 'verified', '2027-01-23'],
  [false, 'uploaded', '2027-01-22'],
  [true, 'rejected', '2027-01-22'],
])(
  'isRenewalDue is %s with latestStatus %s and expiresOn %s',
  (expected, latestStatus, expiresOn) => {
    expect(isRenewalDue(getDocumentState(buildSummary(latestStatus, expiresOn), TODAY))).toBe(
      expected,
    );
  },
);

it.each([
  ['2026-08-31', 6, '2027-02-28'],
  ['2027-08-31', 6, '2028-02-29'],
  ['2026-12-14', 12, '2027-12-14'],
  ['2026-12-14', null, null],
])('calculateDefaultExpiry of %s with %s months is %s', (issuedOn, validityMonths, expected) => {
  expect(calculateDefaultExpiry(issuedOn, validityMonths)).toBe(expected);
});

it('needs an upload for a missing, rejected or expired document', () => {
  const documentsByTypeId = {
    uploaded: buildSummary('uploaded'),
    verified: buildSummary('verified', null),
    rejected: buildSummary('rejected'),
    expired: buildSummary('verified', '2026-01-01'),
  };
  const types = ['missing', ...Object.keys(documentsByTypeId)].map((id) => ({ id, name: id }));
  const requirements = listDocumentRequirements({ documentsByTypeId }, types, TODAY);
  expect(requirements.filter(isUploadNeeded).map(({ typeId }) => typeId)).toEqual([
    'missing',
    'rejected',
    'expired',
  ]);
});
