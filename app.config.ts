import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.trendplate';

/** Asset paths resolve against the Expo root, so `assetDirectory` differs for the dev entry. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
  return {
    name: 'Trendplate',
    slug: 'trendplate',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptiveIcon.png`,
        monochromeImage: `${assetDirectory}/adaptiveIcon.png`,
        backgroundColor: '#1463D6',
      },
      permissions: ['android.permission.CAMERA'],
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      '@react-native-community/datetimepicker',
      '@react-native-vector-icons/ionicons',
      // The text is English, so a right-to-left system language must not mirror the layout.
      ['expo-localization', { supportsRTL: false }],
      'expo-sqlite',
      // The plugin's backup rules would leave the database out of Android's backup and of a transfer
      // to a new phone. A restored secret has no key there, and the library reads it as null.
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-image-picker',
        {
          // iOS has one camera description, which the barcode scanner also shows.
          cameraPermission:
            'Trendplate uses the camera to scan barcodes and QR codes, and to photograph a meal for an estimate.',
          photosPermission: 'Trendplate uses the photo you choose to estimate a meal.',
          microphonePermission: false,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash.png`,
          imageWidth: 200,
          backgroundColor: '#F3F5F9',
          dark: { image: `${assetDirectory}/splashDark.png`, backgroundColor: '#0B1120' },
        },
      ],
    ],
  };
}

export default createAppConfig('./src/assets');
