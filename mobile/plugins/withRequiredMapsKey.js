const { withAndroidManifest } = require('expo/config-plugins');

/**
 * Stops an Android build that has no map key: react-native-maps crashes without one.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    if (!process.env.GOOGLE_MAPS_ANDROID_API_KEY) {
      throw new Error('GOOGLE_MAPS_ANDROID_API_KEY must be set for an Android build');
    }
    return manifestConfig;
  });
