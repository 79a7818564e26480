import { FIREBASE_REGION } from '@/domain/common/region';

function requireSetting(name: string, value: string | undefined): string {
  if (!value) {
    throw new Error(
      `environment variable ${name} was not set when the app was built; see .env.example`,
    );
  }
  return value;
}

// Expo inlines only literal `process.env.EXPO_PUBLIC_…` expressions.
const projectId = requireSetting(
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
);

export const firebaseSettings = {
  options: {
    projectId,
    apiKey: requireSetting(
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    ),
    appId: requireSetting('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
  },
  functionsBaseUrl: `https://${FIREBASE_REGION}-${projectId}.cloudfunctions.net`,
};
