// Without these variables the Admin SDK looks for real credentials, and these tests delete data.
for (const name of ['FIRESTORE_EMULATOR_HOST', 'FIREBASE_AUTH_EMULATOR_HOST']) {
  if (!process.env[name]) {
    throw new Error(
      `${name} is not set; run this test with npm run test:backend or test:acceptance`,
    );
  }
}
