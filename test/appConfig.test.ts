import createAppConfig from '../app.config';

jest.mock('expo/config-plugins', () => ({ withEntitlementsPlist: (config: unknown) => config }));

function createConfigWith(variables: Partial<NodeJS.ProcessEnv>) {
  const originalVariables = { ...process.env };
  Object.assign(process.env, variables);
  try {
    return createAppConfig();
  } finally {
    Object.keys(variables).forEach((name) => delete process.env[name]);
    Object.assign(process.env, originalVariables);
  }
}

test.each(['http://api.example.com', ''])('a release refuses the API URL "%s"', (apiUrl) => {
  expect(() => createConfigWith({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
    'a release build needs an https:// URL',
  );
});

test('a development build accepts an http:// API URL', () => {
  expect(() =>
    createConfigWith({ NODE_ENV: 'development', EXPO_PUBLIC_API_URL: 'http://192.0.2.10:8000' }),
  ).not.toThrow();
});

test.each([
  ['key', true],
  ['', false],
])('the maps key "%s" gives hasAndroidMapsKey=%s', (mapsKey, hasAndroidMapsKey) => {
  expect(createConfigWith({ ANDROID_MAPS_API_KEY: mapsKey }).extra).toEqual({ hasAndroidMapsKey });
});
