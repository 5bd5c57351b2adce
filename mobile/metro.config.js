const { createMetroConfig } = require('./createMetroConfig');

// The address is inlined into the bundle, so a release without it could only fail at launch.
if (process.env.NODE_ENV === 'production' && !process.env.EXPO_PUBLIC_API_URL) {
  throw new Error('EXPO_PUBLIC_API_URL must be set for a release bundle');
}

module.exports = createMetroConfig(__dirname);
