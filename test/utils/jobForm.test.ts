import { buildJobFields, getDuplicateJobValues, getJobValues } from '../../utils/jobForm';
import { jobFormSchema } from '../../utils/jobFormSchema';
import { buildJobDetail } from '../support/jobs';

const TIME_ZONE = 'America/Chicago';
const validValues = getJobValues(buildJobDetail(), TIME_ZONE);

test('the scheduled time is read in the company time zone', () => {
  const values = { ...validValues, date: '2027-07-12', time: '06:00' };

  expect(buildJobFields(values, 'America/Denver').scheduledAt).toBe('2027-07-12T12:00:00.000Z');
});

test('blank optional fields become null', () => {
  expect(buildJobFields(validValues, TIME_ZONE)).toMatchObject({
    poNumber: null,
    notes: null,
    pickupLat: null,
    pickupLng: null,
  });
});

test.each([
  ['customer', '   ', 'Enter the customer'],
  ['customer', 'x'.repeat(201), 'Use 200 characters or fewer'],
  ['rate', 'about 2k', 'Enter dollars'],
  ['pickupCoordinates', '31.78', 'Enter latitude and longitude'],
  ['routeStates', [], 'Choose at least one state'],
  ['count', '0', 'Enter a number from 1 to 100'],
  ['count', '101', 'Enter a number from 1 to 100'],
  ['count', '2.5', 'Enter a number from 1 to 100'],
])('an invalid %s is rejected (case %#)', (name, value, expectedMessage) => {
  expect(() => jobFormSchema.validateSync({ ...validValues, [name]: value })).toThrow(
    expectedMessage,
  );
});

test('a duplicate of a past job is scheduled in the future', () => {
  const values = getDuplicateJobValues(
    buildJobDetail({ scheduledAt: '2020-01-12T12:00:00Z' }),
    TIME_ZONE,
  );

  expect(Date.parse(buildJobFields(values, TIME_ZONE).scheduledAt)).toBeGreaterThan(Date.now());
});

test('a duplicate of a future job keeps its date', () => {
  expect(getDuplicateJobValues(buildJobDetail(), TIME_ZONE).date).toBe('2099-01-12');
});
