import createConfig from '../../app.config';

function createConfigWith(variables) {
  const environment = jest.replaceProperty(process, 'env', variables);
  try {
    return createConfig();
  } finally {
    environment.restore();
  }
}

test.each([undefined, 'http://api.example.com'])('refuses a release with API_URL %s', (apiUrl) => {
  expect(() => createConfigWith({ NODE_ENV: 'production', API_URL: apiUrl })).toThrow(
    'A release build needs an https API_URL',
  );
});

test('associates the app with the host of an https API_URL', () => {
  const config = createConfigWith({ API_URL: 'https://trips.example.com/' });

  expect(config.ios.associatedDomains).toEqual(['applinks:trips.example.com']);
});

test('enables the map only on the platform that has a key', () => {
  const config = createConfigWith({ GOOGLE_MAPS_IOS_KEY: 'key' });

  expect(config.extra.hasMapsKey).toEqual({ ios: true, android: false });
});

test('gives a later build a higher number', () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-02-01T12:00:00Z'));
  const earlierConfig = createConfigWith({});
  now.mockReturnValue(Date.parse('2027-02-01T12:01:00Z'));

  const laterConfig = createConfigWith({});

  now.mockRestore();
  expect(laterConfig.android.versionCode).toBe(earlierConfig.android.versionCode + 1);
});
