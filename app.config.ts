import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { colors } from './src/constants/tokens.json';

const APPLICATION_ID = 'app.snaglens';
const cameraPermission = 'Snaglens uses the camera to photograph snags on site.';

const config: ExpoConfig = {
  name: 'Snaglens',
  slug: 'snaglens',
  scheme: 'snaglens',
  version,
  // `web` is for the development preview only. Export with explicit --platform flags.
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: colors.background,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The share sheet's "Save Image" runs under the app's own permission.
      NSPhotoLibraryAddUsageDescription: 'Snaglens saves the photo that you chose to your library.',
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: colors.accent },
    // A restored op queue would refer to files that the size-limited backup left out.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: colors.background },
    ],
    [
      'expo-camera',
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission,
        microphonePermission: false,
        photosPermission: 'Snaglens adds the photos that you choose to a gallery.',
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Snaglens records where on site each photo was taken.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never shown. The library links Core Motion, for which the App Store requires a text.
        motionUsagePermission: 'Snaglens does not use your motion activity.',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-background-task',
    '@react-native-community/datetimepicker',
    ['./plugins/withAsyncStorageSize', { sizeInMegabytes: 512 }],
  ],
  extra: { apiUrl: process.env.API_URL?.replace(/\/+$/, '') },
};

export default config;
