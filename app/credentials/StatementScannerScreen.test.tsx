import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { DEMO_QR_CODE_PREFIX } from '@/demo/createDemoVerificationService';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { AppError } from '@/domain/common/errors';
import { readVerification } from '@/domain/credentials/readVerification';
import { ROLES } from '@/domain/people/types';
import {
  issueTestStatement,
  recordTestResult,
  revokeTestStatement,
} from '@/tests/support/builders/results';
import { fillField, pressButton } from '@/tests/support/formActions';
import { openTab, renderApp } from '@/tests/support/renderApp';
import { createTestServer } from '@/tests/support/testServer';

let mockPermission;
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [mockPermission, jest.fn(), jest.fn()],
}));

const QR_CODE_PREFIX = 'https://khono.example/verifyStatement/';
let server;
let statement;
let getVerification;

beforeEach(async () => {
  mockPermission = { status: 'granted', granted: true };
  server = await createTestServer();
  await recordTestResult(server);
  statement = await issueTestStatement(server);
  getVerification = jest.fn((verifyCode) => readVerification(server.database, verifyCode));
});

async function renderScanner(role = 'mentor') {
  const verification = { qrCodePrefix: QR_CODE_PREFIX, getVerification };
  await renderApp({ user: sampleUserByRole[role], server, services: { verification } });
  await openTab('Profile');
  await pressButton(/Verify a statement/);
}

async function scanQrCode(data = QR_CODE_PREFIX + statement.verifyCode) {
  await fireEvent(await screen.findByLabelText('Camera'), 'barcodeScanned', { data });
}

describe('the statement scanner', () => {
  it.each(ROLES)('shows a valid statement with its results to the role %s', async (role) => {
    await renderScanner(role);
    await scanQrCode();
    expect(await screen.findByText('Valid statement')).toBeOnTheScreen();
    expect(screen.getByText('Workplace fundamentals')).toBeOnTheScreen();
  });

  it('shows a revocation that happened since the previous scan', async () => {
    await renderScanner();
    await scanQrCode();
    await screen.findByText('Valid statement');
    await pressButton('Back');
    await revokeTestStatement(server, statement);
    await scanQrCode();
    expect(await screen.findByText('Revoked statement')).toBeOnTheScreen();
  });

  it('refuses a real verifyCode under another host, without a lookup', async () => {
    await renderScanner();
    await scanQrCode(`https://other.example/verifyStatement/${statement.verifyCode}`);
    expect(await screen.findByText(/doesn’t belong to a Khono statement/)).toBeOnTheScreen();
    expect(getVerification).not.toHaveBeenCalled();
  });

  it('refuses a demo QR code as a sample', async () => {
    await renderScanner();
    await scanQrCode(DEMO_QR_CODE_PREFIX + statement.verifyCode);
    expect(await screen.findByText(/belongs to a demo sample/)).toBeOnTheScreen();
  });

  it('says that an unknown verifyCode is not found', async () => {
    await renderScanner();
    await scanQrCode(QR_CODE_PREFIX + 'A'.repeat(22));
    expect(await screen.findByText('Statement not found')).toBeOnTheScreen();
  });

  it('verifies on Retry after a timeout', async () => {
    getVerification.mockRejectedValueOnce(new AppError('common.timeout', 'no response'));
    await renderScanner();
    await scanQrCode();
    await pressButton('Retry');
    expect(await screen.findByText('Valid statement')).toBeOnTheScreen();
  });

  it('verifies a typed verifyCode with surrounding spaces', async () => {
    await renderScanner();
    await fillField('Or type the code', ` ${statement.verifyCode} `);
    await pressButton('Check the code');
    expect(await screen.findByText('Valid statement')).toBeOnTheScreen();
  });

  it('names the format when a typed verifyCode is too short', async () => {
    await renderScanner();
    await fillField('Or type the code', 'abc');
    await pressButton('Check the code');
    expect(await screen.findByText('The code has 22 letters and numbers.')).toBeOnTheScreen();
  });

  it('links to the settings when the camera permission is denied', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    mockPermission = { status: 'denied', granted: false };
    await renderScanner();
    await pressButton('Open settings');
    expect(openSettings).toHaveBeenCalled();
  });
});
