import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { FAKE_PASSWORD } from '@/dev/fakes/FakeAuthService';
import { pressButton } from '@/tests/support/formActions';
import { signIn } from '@/tests/support/pages/account';
import { renderApp } from '@/tests/support/renderApp';

async function pressSystemBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

describe("Android's Back", () => {
  it('returns from the sign-in code to the password', async () => {
    await renderApp();
    await signIn(sampleUserByRole.mentor.email, FAKE_PASSWORD);
    await screen.findByLabelText('6-digit code');
    await pressSystemBack();
    expect(await screen.findByRole('button', { name: 'Explore in demo mode' })).toBeOnTheScreen();
  });

  it('returns to the previous onboarding page', async () => {
    await renderApp({ user: sampleUserByRole.learner, hasSeenOnboarding: false });
    await pressButton('Next');
    await pressSystemBack();
    expect(await screen.findByRole('heading', { name: 'Know where you stand' })).toBeOnTheScreen();
  });
});
