import { execFileSync } from 'node:child_process';

let infoPlist;
let androidManifest;
let androidConfig;

// Runs the config plugins as `expo prebuild` does, without writing the native projects.
beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', BUILD_NUMBER: '42' },
  });
  const config = JSON.parse(output);
  infoPlist = config._internal.modResults.ios.infoPlist;
  androidManifest = config._internal.modResults.android.manifest.manifest;
  androidConfig = config.android;
});

test('iOS uses the scene life cycle', () => {
  const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;

  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
});

test.each([
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
])('iOS explains %s in the words of the app', (key) => {
  expect(infoPlist[key]).toMatch(/^Trailhand /);
});

test('Android removes the camera and microphone permissions', () => {
  const removedNames = androidManifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']);

  expect(removedNames).toEqual(
    expect.arrayContaining(['android.permission.CAMERA', 'android.permission.RECORD_AUDIO']),
  );
});

test('both platforms take BUILD_NUMBER', () => {
  expect([infoPlist.CFBundleVersion, androidConfig.versionCode]).toEqual(['42', 42]);
});
