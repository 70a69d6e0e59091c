import { canOpenRoute, getAccessLevel } from '../../utils/access';

test.each(['payroll', '(unknown)/payroll', ''])(
  'the route "%s" has no known group, so even an admin is denied',
  (routeName) => {
    expect(canOpenRoute('admin', routeName)).toBe(false);
  },
);

test('an active user with no role gets only the waiting screen', () => {
  expect(getAccessLevel({ companyId: 'company-1', role: null }, 'active')).toBe('waiting');
});
