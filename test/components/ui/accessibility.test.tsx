import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/screenActions';

test('an open sheet hides the screen under it from a screen reader', async () => {
  await renderApp({ path: '/profile' });
  await screen.findByText('Change password');
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);

  await pressButton(/Sign out$/);

  await screen.findByRole('heading', { name: 'Sign out?' });
  expect(screen.queryByText('Change password')).toBeNull();
});

test('a field’s error is announced', async () => {
  await renderApp({ user: null });

  await pressButton('Sign in');

  await screen.findByText('Enter your email.');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter your email.');
});
