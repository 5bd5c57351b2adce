const appConfig = require('../../mobile/app.config');

/**
 * Its own identifiers let the development build install beside the release.
 *
 * @type {import('expo/config').ExpoConfig}
 */
module.exports = {
  ...appConfig,
  name: `${appConfig.name} Dev`,
  // Expo derives the URL scheme that opens the development build from the slug.
  slug: `${appConfig.slug}-dev`,
  ios: { ...appConfig.ios, bundleIdentifier: `${appConfig.ios?.bundleIdentifier}.dev` },
  android: { ...appConfig.android, package: `${appConfig.android?.package}.dev` },
};
