import { createTestApp } from '../../support/createTestApp';

beforeEach(() => jest.useFakeTimers());

test('signing out clears the downloaded images', async () => {
  const imageCache = { clear: jest.fn() };
  const { services } = await createTestApp({ imageCache });

  await services.session.signOut();

  expect(imageCache.clear).toHaveBeenCalledTimes(1);
});
