import { screen } from '@testing-library/react-native';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { pressButton } from '@/tests/support/formActions';
import { renderApp } from '@/tests/support/renderApp';

const { learner, mentor } = sampleUserByRole;

it('opens Home after the three pages', async () => {
  await renderApp({ user: learner, hasSeenOnboarding: false });
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Get started');
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it('does not return after it was skipped', async () => {
  const { restart } = await renderApp({ user: learner, hasSeenOnboarding: false });
  await pressButton('Skip');
  await restart();
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it('does not show for staff', async () => {
  await renderApp({ user: mentor, hasSeenOnboarding: false });
  expect(await screen.findByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
});
