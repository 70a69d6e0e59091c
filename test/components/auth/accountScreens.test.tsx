import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCompany, buildSession, buildUser } from '../../support/accounts';
import { restartTestApp } from '../../support/createTestApp';
import { buildErrorResponse, buildPage, NO_CONTENT, type FakeHandler } from '../../support/fakeApi';
import { renderApp } from '../../support/renderApp';
import { fillFields, pressButton } from '../../support/screenActions';

const PENDING_USER = { role: null, status: 'pending' } as const;
const USER_WITHOUT_COMPANY = { ...PENDING_USER, companyId: null, companyName: null };

describe('signing up and joining', () => {
  const account = {
    'Full name': 'Marco Vega',
    Email: 'marco@example.com',
    Password: ' two words ',
  };

  test('a short password is refused before anything is sent', async () => {
    const { api } = await renderApp({ path: '/sign-up', user: null });

    await fillFields({ ...account, Password: '1234567' });
    await pressButton('Create account');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/signup')).toEqual([]);
  });

  test('a taken email is named, and the form keeps its values', async () => {
    await renderApp({
      path: '/sign-up',
      user: null,
      handlers: { 'POST /auth/signup': buildErrorResponse(409, 'email_taken') },
    });

    await fillFields(account);
    await pressButton('Create account');

    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Marco Vega');
  });

  test('the email is trimmed and the password is sent as typed', async () => {
    const { api } = await renderApp({ path: '/sign-up', user: null });

    await fillFields({ ...account, Email: ' marco@example.com ' });
    await pressButton('Create account');

    await screen.findByRole('alert');
    expect(api.getRequests('POST /auth/signup')).toMatchObject([
      { body: { email: 'marco@example.com', password: ' two words ' } },
    ]);
  });

  test('a join whose first response was lost goes on to the waiting screen', async () => {
    const { api } = await renderApp({ user: USER_WITHOUT_COMPANY });
    await fillFields({ 'Company code': 'K7M2QX' });
    api.handlers['POST /companies/join'] = buildErrorResponse(409, 'already_in_company');
    api.handlers['GET /me'] = buildUser(PENDING_USER);
    api.handlers['POST /auth/refresh'] = buildSession(buildUser(PENDING_USER));

    await pressButton('Ask to join');

    expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
  });

  test('withdrawing a request returns to the code form', async () => {
    const withdrawnUser = buildUser(USER_WITHOUT_COMPANY);
    await renderApp({
      user: PENDING_USER,
      handlers: {
        'DELETE /me/join-request': withdrawnUser,
        'POST /auth/refresh': buildSession(withdrawnUser),
      },
    });

    await pressButton('Withdraw request');
    await pressButton('Withdraw');

    expect(await screen.findByLabelText('Company code')).toBeOnTheScreen();
  });
});

test('a password reset link without an email asks for one', async () => {
  await renderApp({ path: '/reset-password', user: null });

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

describe('Company', () => {
  function renderAsAdmin(path: string, handlers: Record<string, FakeHandler> = {}) {
    const user = { role: 'admin' } as const;
    return renderApp({
      path,
      user,
      handlers: { 'GET /users': buildPage([buildUser(user)]), ...handlers },
    });
  }

  test('the code is copied', async () => {
    const { device } = await renderAsAdmin('/company');

    await pressButton('Copy code');

    expect(device.clipboard.copiedTexts).toEqual(['K7M2QX']);
  });

  test('the shared invitation names the company and its code', async () => {
    const { device } = await renderAsAdmin('/company');

    await pressButton('Share code');

    expect(device.sharing.sharedTexts).toEqual([expect.stringMatching(/Caprock Hauling.*K7M2QX/)]);
  });

  test('a regenerated code replaces the old one', async () => {
    const { api } = await renderAsAdmin('/company');
    await pressButton('Regenerate code');
    api.handlers['POST /company/code'] = buildCompany({ code: 'W9TR4B' });
    api.handlers['GET /company'] = buildCompany({ code: 'W9TR4B' });

    await pressButton('Regenerate');

    expect(await screen.findByText('W9TR4B')).toBeOnTheScreen();
  });

  test('searching narrows the list of people', async () => {
    const users = [buildUser(), buildUser({ id: 'user-2', name: 'Dale Whitaker' })];
    await renderAsAdmin('/company', { 'GET /users': buildPage(users) });

    await pressButton('Search people');
    await fillFields({ 'Name or email': 'whit' });

    expect(await screen.findByText('Dale Whitaker')).toBeOnTheScreen();
    expect(screen.queryByText('Marco Vega')).toBeNull();
  });

  test('the last admin is told why they cannot be deactivated', async () => {
    await renderAsAdmin('/company/people/user-1', {
      'PATCH /users/user-1': buildErrorResponse(409, 'last_admin'),
    });

    await pressButton(/Deactivate$/);
    await pressButton(/Deactivate$/);

    expect(await screen.findByText(/Make someone else an admin first/)).toBeOnTheScreen();
  });

  test('the name and time zone are saved', async () => {
    const { api } = await renderAsAdmin('/company/edit', { 'PATCH /company': buildCompany() });

    await fillFields({ 'Company name': 'Caprock Heavy Haul' });
    await pressButton(/^Time zone/);
    await fireEvent.press(await screen.findByRole('radio', { name: /Mountain Time/ }));
    await pressButton('Save');

    await screen.findByText('Company saved');
    expect(api.getRequests('PATCH /company')).toMatchObject([
      { body: { name: 'Caprock Heavy Haul', timeZone: 'America/Denver' } },
    ]);
  });
});

describe('Profile', () => {
  test('a saved phone number shows on Profile', async () => {
    await renderApp({
      path: '/profile',
      handlers: { 'PATCH /me': ({ body }) => buildUser(body as object) },
    });
    await pressButton(/Marco Vega/);

    await fillFields({ Phone: '(432) 555-0142' });
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /555-0142/ })).toBeOnTheScreen();
  });

  test('a save with no signal says so and keeps what was typed', async () => {
    await renderApp({ path: '/profile/edit', isOnline: false });

    await fillFields({ 'Full name': 'Marco A. Vega' });
    await pressButton('Save');

    expect(await screen.findByText(/Can’t reach Winchline/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Marco A. Vega');
  });

  test('leaving an edited form asks first', async () => {
    await renderApp({ path: '/profile/edit' });

    await fillFields({ 'Full name': 'Marco A. Vega' });
    await pressButton('Go back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('the appearance is remembered at the next launch', async () => {
    const app = await renderApp({ path: '/profile' });

    await fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

    expect(restartTestApp(app).stores.appearance.getState()).toBe('dark');
  });

  test('deleting the account returns to sign-in', async () => {
    await renderApp({ path: '/profile', handlers: { 'DELETE /me': NO_CONTENT } });

    await pressButton(/Delete account$/);
    await pressButton(/Delete account$/);

    expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('the account cannot be deleted while the queue has an item', async () => {
    const { services } = await renderApp({ path: '/profile', isOnline: false });
    await act(async () => {
      services.queue.enqueue({
        kind: 'hazard',
        payload: { kind: 'closure', lat: 31.8, lng: -102.3, note: null },
      });
    });

    await pressButton(/Delete account$/);

    expect(await screen.findByText('Send your work first')).toBeOnTheScreen();
  });
});
