import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '../../components/shell/AppProviders';
import { createTestApp, type TestApp, type TestAppOptions } from './createTestApp';

export interface RenderedApp extends TestApp {
  getPathname(): string;
}

/** Renders the whole app on existing services. This turns Jest's fake timers on. */
export async function renderTestApp(app: TestApp, path = '/'): Promise<RenderedApp> {
  const rendering = renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => (
      <AppProviders services={app.services} stores={app.stores}>
        {children}
      </AppProviders>
    ),
  });
  await rendering;
  return { ...app, getPathname: rendering.getPathname };
}

/** @example await renderApp({ path: '/fleet', user: { role: 'office' }, handlers: { 'GET /assets': … } }) */
export async function renderApp({
  path,
  ...options
}: TestAppOptions & { path?: string } = {}): Promise<RenderedApp> {
  // The services start timers of their own, which must be fake too.
  jest.useFakeTimers();
  return renderTestApp(await createTestApp(options), path);
}
