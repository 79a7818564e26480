const APPLICATION_ID = 'za.co.khono.app';

const CAMERA_PERMISSION =
  'Khono uses the camera to capture evidence of your work, photograph documents and scan QR codes.';
const MICROPHONE_PERMISSION = 'Khono records sound with the videos that you capture as evidence.';
const PHOTOS_PERMISSION =
  'Khono opens your photos so that you can choose evidence and documents to upload.';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Khono',
  slug: 'khono',
  scheme: 'khono',
  version: require('./package.json').version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // Google's backup would copy training records out of South Africa.
    allowBackup: false,
    // Without exact alarms, Android 12 and later may delay a class reminder by up to an hour.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#FF8A37',
    },
  },
  plugins: [
    ['./config/plugins/withAndroidAccentColor', { light: '#C2410C', dark: '#FF8A37' }],
    './config/plugins/withIosBackupExclusion',
    '@react-native-community/datetimepicker',
    'expo-asset',
    'expo-font',
    'expo-image',
    'expo-sharing',
    'expo-status-bar',
    'expo-video',
    [
      'expo-camera',
      { cameraPermission: CAMERA_PERMISSION, microphonePermission: MICROPHONE_PERMISSION },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: MICROPHONE_PERMISSION,
        photosPermission: PHOTOS_PERMISSION,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'zu', 'af'] }],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: '#C2410C',
        enableRemoteNotifications: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: '#FF8A37' },
    ],
  ],
  experiments: { reactCompiler: true },
};
