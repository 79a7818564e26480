import { sampleUserByRole } from '@/demo/sampleData/users';

/** The password of every seeded user. It opens the emulators only. */
export const TEST_PASSWORD = 'khono-dev-password';

export const testLogins = Object.values(sampleUserByRole).map(({ role, email }) => ({
  role,
  email,
  password: TEST_PASSWORD,
}));
