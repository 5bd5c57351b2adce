/** Exports the iOS and Android bundles, and checks their contents and the native permissions. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

import { EXPO_ENVIRONMENT } from '../common/expoEnvironment';

const MOBILE_DIRECTORY = path.join(__dirname, '../../mobile');
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');

/** Four Poppins weights and Ionicons. */
const EXPECTED_FONT_COUNT = 5;
const EXPECTED_IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  // Added by the workspace's expo-dev-client, whose Xcode build phase strips it from a release.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  // Never requested; app.config.js explains it.
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  // The camera and the photo picker need storage access up to Android 12.
  'READ_EXTERNAL_STORAGE',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

interface IntrospectedConfig {
  _internal: {
    modResults: { ios: { infoPlist: InfoPlist }; android: { manifest: AndroidManifest } };
  };
}

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string; ext: string }[] }>;
}

function runExpo(...expoArguments: string[]): string {
  return execFileSync('npx', ['expo', ...expoArguments], {
    cwd: MOBILE_DIRECTORY,
    encoding: 'utf8',
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
      GOOGLE_MAPS_ANDROID_API_KEY: 'unused',
    },
  });
}

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as Content;
}

function formatTotalSize(relativePaths: string[]): string {
  const sizes = [...new Set(relativePaths)].map(
    (file) => statSync(path.join(OUTPUT_DIRECTORY, file)).size,
  );
  return `${(sizes.reduce((total, size) => total + size, 0) / 1_000_000).toFixed(1)} MB`;
}

function checkPermissions(): void {
  const config = JSON.parse(
    runExpo('config', '--type', 'introspect', '--json'),
  ) as IntrospectedConfig;
  const { ios, android } = config._internal.modResults;
  const iosPermissions = Object.keys(ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  const androidPermissions = (android.manifest.manifest['uses-permission'] ?? [])
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name']);
  assert.deepEqual(iosPermissions.sort(), EXPECTED_IOS_PERMISSIONS);
  assert.deepEqual(androidPermissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
}

function checkBundles(): void {
  // Hermes ships no Linux compiler for Arm.
  const bytecodeArguments =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runExpo(
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    ...bytecodeArguments,
  );
  const { fileMetadata } = readOutputJson<ExportMetadata>('metadata.json');
  assert.deepEqual(Object.keys(fileMetadata).sort(), ['android', 'ios']);

  for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
    const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
    const projectSources = sources.filter((source) => !source.includes('node_modules/'));
    assert.ok(
      projectSources.some((source) => source.endsWith('src/App.tsx')),
      `${platform} source map lacks App.tsx`,
    );
    assert.deepEqual(
      projectSources.filter((source) => /(^|\/)(dev|e2e|test)\//.test(source)),
      [],
    );
    assert.equal(assets.filter(({ ext }) => ext === 'ttf').length, EXPECTED_FONT_COUNT);
    console.log(
      `${platform}: code ${formatTotalSize([bundle])}, assets ${formatTotalSize(assets.map((asset) => asset.path))}`,
    );
  }
}

checkPermissions();
checkBundles();
