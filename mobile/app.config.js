const path = require('node:path');

const BUNDLE_IDENTIFIER = 'app.laydown.mobile';

/**
 * Returns an absolute path, because the development build loads this file from its own directory.
 *
 * @param {string} relativePath
 */
function resolvePath(relativePath) {
  return path.join(__dirname, relativePath);
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Laydown',
  slug: 'laydown',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: resolvePath('assets/icon.png'),
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: BUNDLE_IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: resolvePath('assets/adaptive-icon-foreground.png'),
      monochromeImage: resolvePath('assets/adaptive-icon-foreground.png'),
      backgroundImage: resolvePath('assets/adaptive-icon-background.png'),
    },
    // Keeps catch positions out of Android's cloud backup; the server already holds them.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: resolvePath('assets/splash-icon.png'),
        imageWidth: 160,
        backgroundColor: '#0057FF',
        dark: { backgroundColor: '#08266B' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Laydown pins each catch where you caught it. Your spots stay private.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never requested. expo-location links CoreMotion, so App Store Connect rejects an upload
        // without this text (ITMS-90683, https://github.com/expo/expo/issues/49319).
        motionUsagePermission: 'Laydown doesn’t read your motion or fitness activity.',
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Laydown uses the camera to take a photo of your catch.',
        photosPermission: 'Laydown adds the photos and clips you pick to your catch.',
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY }],
    resolvePath('plugins/withRequiredMapsKey.js'),
    '@react-native-community/datetimepicker',
    'expo-sqlite',
    'expo-video',
  ],
};
