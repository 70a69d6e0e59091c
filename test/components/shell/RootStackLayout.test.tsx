import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { UserRole } from '../../../services/api/generated';
import { buildSession, buildUser } from '../../support/accounts';
import { createTestApp, restartTestApp, type TestApp } from '../../support/createTestApp';
import { renderApp, renderTestApp } from '../../support/renderApp';
import { fillFields, pressButton } from '../../support/screenActions';

async function signIn() {
  await fillFields({ Email: 'marco@example.com', Password: 'correct horse' });
  await pressButton('Sign in');
}

async function changeRole({ api, services }: TestApp, role: UserRole) {
  const user = buildUser({ role });
  api.handlers['GET /me'] = user;
  api.handlers['POST /auth/refresh'] = buildSession(user);
  await act(services.session.reloadUser);
}

test.each([
  ['driver', ['Jobs', 'Hazards', 'Safety', 'Inbox', 'Profile']],
  ['office', ['Board', 'Permits', 'Fleet', 'Inbox', 'Profile']],
  ['admin', ['Board', 'Permits', 'Fleet', 'Analytics', 'Company', 'Inbox', 'Profile']],
] as const)('the %s role sees its own tabs', async (role, expectedLabels) => {
  await renderApp({ path: '/profile', user: { role } });

  const tabs = await screen.findAllByRole('tab');

  expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual(expectedLabels);
});

test.each([
  ['driver', '/board'],
  ['driver', '/jobs/new'],
  ['office', '/company'],
  ['office', '/company/edit'],
  ['admin', '/jobs/job-1/signature'],
  ['admin', '/no-such-screen'],
] as const)('the %s role is told that %s is no longer available', async (role, path) => {
  await renderApp({ path, user: { role } });

  expect(await screen.findByRole('heading', { name: 'Winchline' })).toBeOnTheScreen();
  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});

test.each([
  ['pending', { role: null, status: 'pending' }, 'Waiting for approval'],
  ['deactivated', { role: 'admin', status: 'inactive' }, 'Your account is deactivated'],
] as const)(
  'a %s user who opens the Board sees only the waiting screen',
  async (_, user, title) => {
    const { api } = await renderApp({ path: '/board', user });

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(api.getRequests('GET /board')).toEqual([]);
  },
);

test('a link opens after sign-in, with the home screen to go back to', async () => {
  const { getPathname } = await renderApp({ path: '/profile/edit', user: null });

  await signIn();
  await screen.findByRole('heading', { name: 'Edit profile' });
  await pressButton('Go back');

  expect(getPathname()).toBe('/jobs');
});

test('a link that launches the app has the home screen to go back to', async () => {
  await renderApp({ path: '/profile/edit', user: { role: 'office' } });

  await pressButton('Go back');

  expect(await screen.findByRole('heading', { name: 'Board' })).toBeOnTheScreen();
});

test('the next sign-in does not reopen the screen that was open at sign-out', async () => {
  const { services, getPathname } = await renderApp({ path: '/profile' });
  await pressButton(/Marco Vega/);
  await fillFields({ 'Full name': 'Unsaved name' });
  await act(services.session.signOut);

  await signIn();

  await screen.findByRole('tab', { name: 'Jobs' });
  expect(getPathname()).toBe('/jobs');
});

test('a role change opens the new role’s home screen', async () => {
  const app = await renderApp({ path: '/profile' });
  await screen.findByRole('heading', { name: 'Profile' });

  await changeRole(app, 'office');

  expect(await screen.findByRole('heading', { name: 'Board' })).toBeOnTheScreen();
});

test('a promotion from office to admin keeps the open screen', async () => {
  const app = await renderApp({ path: '/profile/edit', user: { role: 'office' } });
  await screen.findByRole('heading', { name: 'Edit profile' });

  await changeRole(app, 'admin');

  expect(app.getPathname()).toBe('/profile/edit');
});

test('a link that arrived while locked does not open after a sign-out', async () => {
  const app = await createTestApp();
  app.services.biometricLock.setPreference('user-1', 'enabled');
  const { services, getPathname } = await renderTestApp(restartTestApp(app), '/profile/edit');
  await screen.findByText('Welcome back');
  await act(services.session.signOut);

  await signIn();

  await screen.findByRole('tab', { name: 'Jobs' });
  expect(getPathname()).toBe('/jobs');
});

test('a screen that fails to render offers a retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();

  await renderApp({ path: '/profile', user: { name: undefined } });

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('a sheet does not cover a screen that a link opens', async () => {
  await renderApp({ path: '/profile' });
  await pressButton(/Sign out$/);
  await screen.findByText('Sign out?');

  await act(() => router.navigate('/queue'));

  await waitFor(() => expect(screen.queryByText('Sign out?')).toBeNull());
});

test('an unreadable secure store offers a retry instead of the sign-in form', async () => {
  const app = restartTestApp(await createTestApp());
  jest.spyOn(app.device.secureStore, 'getString').mockRejectedValueOnce(new Error('locked'));
  await renderTestApp(app, '/profile');

  await pressButton('Try again');

  expect(await screen.findByText('Marco Vega')).toBeOnTheScreen();
});
