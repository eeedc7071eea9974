const { version } = require('./package.json');

const APP_ID = 'com.trailhand.app';
const NAVY = '#0f172a';
const ORANGE = '#f97316';
const LINK_PATH_PREFIXES = ['/g/', '/p/', '/r/', '/b/'];
const LOCATION_PURPOSE = 'Trailhand uses your location to show the trips nearest to you.';
const SAVE_IMAGE_PURPOSE = 'Trailhand saves the QR code of your link to your photos.';
const PHOTOS_PURPOSE = 'Trailhand adds the photos you choose to your trips and your profile.';
const CAMERA_PURPOSE = 'Trailhand uses the camera to photograph your ID when you set up payouts.';
// App Store Connect requires this text because expo-location links the motion API.
const MOTION_PURPOSE = 'Trailhand does not read your motion or fitness activity.';
const BUILD_NUMBER_EPOCH_MS = Date.UTC(2026, 0, 1);

/** Both stores require each upload's number to exceed the last, so the default counts minutes. */
function getBuildNumber() {
  const minuteCount = Math.floor((Date.now() - BUILD_NUMBER_EPOCH_MS) / 60_000);
  return Number(process.env.BUILD_NUMBER ?? minuteCount);
}

// docs/phone.md lists the environment variables.
function createAppConfig() {
  const apiUrl = process.env.API_URL?.replace(/\/+$/, '');
  const linkHost = apiUrl?.startsWith('https://') ? new URL(apiUrl).host : undefined;
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
  const buildNumber = getBuildNumber();

  return {
    name: 'Trailhand',
    slug: 'trailhand',
    version,
    scheme: 'trailhand',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: String(buildNumber),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
        // The share sheet offers Save Image only to an app that states this purpose.
        NSPhotoLibraryAddUsageDescription: SAVE_IMAGE_PURPOSE,
        UIStatusBarStyle: 'UIStatusBarStyleLightContent',
      },
      associatedDomains: linkHost && [`applinks:${linkHost}`],
    },
    android: {
      package: APP_ID,
      versionCode: buildNumber,
      allowBackup: false,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon-monochrome.png',
        backgroundColor: NAVY,
      },
      blockedPermissions: [
        // The web view offers the system's camera app only while this permission is undeclared.
        'android.permission.CAMERA',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
      intentFilters: linkHost && [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: LINK_PATH_PREFIXES.map((pathPrefix) => ({
            scheme: 'https',
            host: linkHost,
            pathPrefix,
          })),
        },
      ],
    },
    plugins: [
      // The iOS 27 SDK requires the scene life cycle.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: NAVY },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_PURPOSE,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: MOTION_PURPOSE,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: PHOTOS_PURPOSE,
          cameraPermission: CAMERA_PURPOSE,
          microphonePermission: false,
        },
      ],
      [
        'expo-notifications',
        { icon: './assets/notification-icon.png', color: ORANGE, defaultChannel: 'default' },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
      // The text is English, so a right-to-left device must not mirror the layout.
      ['expo-localization', { supportsRTL: false }],
      'expo-web-browser',
    ],
    extra: {
      apiUrl,
      hasMapsKey: { ios: Boolean(iosGoogleMapsApiKey), android: Boolean(androidGoogleMapsApiKey) },
    },
  };
}

module.exports = () => {
  const config = createAppConfig();
  const { apiUrl } = config.extra;
  // Expo sets NODE_ENV to production whenever it bundles a release.
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(`A release build needs an https API_URL; received ${apiUrl ?? 'no value'}`);
  }
  return config;
};

// The dev project finds the API at run time, so it skips the check above.
module.exports.createAppConfig = createAppConfig;
