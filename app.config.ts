import type { ExpoConfig } from 'expo/config';
import { description, version } from './package.json';

const APP_ID = 'app.gaugebook.mobile';
/** Stores and device managers take a build only if this is higher than the last one's. */
const BUILD_NUMBER = 1;

const BRAND_GREEN = '#2A6E3F';
const PAGE = { light: '#F8FAFC', dark: '#0F172A' };

const cameraPermission = 'Gaugebook uses the camera to scan tags and to take photos and videos.';
const microphonePermission = 'Gaugebook records sound with the videos that you add to an entry.';
const locationPermission =
  'Gaugebook adds your location to an entry when you tap a location field.';
const localNetworkPermission = "Gaugebook connects to your organisation's server on this network.";

const config: ExpoConfig = {
  name: 'Gaugebook',
  slug: 'gaugebook',
  scheme: 'gaugebook',
  description,
  version,
  platforms: ['android', 'ios', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_GREEN,
    },
    // WRITE_EXTERNAL_STORAGE stays: up to Android 9, the camera does not open without it.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription: localNetworkPermission,
      // Debug builds need the local exception for Metro. The app itself refuses http addresses.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: BRAND_GREEN },
  experiments: { baseUrl: '/app' },
  plugins: [
    './plugins/withInstalledAuthorities',
    ['expo-camera', { cameraPermission, microphonePermission, recordAudioAndroid: false }],
    ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: locationPermission,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 128,
        backgroundColor: PAGE.light,
        dark: { image: './assets/splash.png', backgroundColor: PAGE.dark },
      },
    ],
  ],
};

export default config;
