import { formatAge, formatDate, formatDateTime, formatTime } from '../../utils/times';

const CENTRAL = 'America/Chicago';
const NOW = '2027-01-12T09:41:00-06:00';

describe('formatDateTime', () => {
  it.each([
    ['2027-01-12T22:00:00Z', 'Today, 4:00 PM'],
    ['2027-01-13T05:30:00Z', 'Today, 11:30 PM'],
    ['2027-01-13T06:00:00Z', 'Tomorrow, 12:00 AM'],
    ['2027-01-11T18:00:00Z', 'Yesterday, 12:00 PM'],
    ['2027-01-14T14:00:00Z', 'Thu, 8:00 AM'],
    ['2027-01-07T14:00:00Z', 'Jan 7, 8:00 AM'],
    ['2027-01-19T14:00:00Z', 'Jan 19, 8:00 AM'],
    ['2026-12-14T14:00:00Z', 'Dec 14, 2026, 8:00 AM'],
  ])('shows %s as %s', (instant, expectedText) => {
    const text = formatDateTime(instant, CENTRAL, { now: NOW, deviceTimeZone: CENTRAL });

    expect(text).toBe(expectedText);
  });
});

describe('formatTime', () => {
  it('labels the company zone when the phone is in another', () => {
    const text = formatTime('2027-01-12T12:00:00Z', CENTRAL, { deviceTimeZone: 'America/Denver' });

    expect(text).toBe('6:00 AM CT');
  });
});

describe('formatDate', () => {
  it('uses the date in the company zone', () => {
    expect(formatDate('2027-01-13T03:00:00Z', CENTRAL)).toBe('Jan 12, 2027');
  });
});

describe('formatAge', () => {
  it.each([
    ['2027-01-12T12:00:00-06:00', 'Just now'],
    ['2027-01-12T09:40:30-06:00', 'Just now'],
    ['2027-01-12T09:36:00-06:00', '5 min ago'],
    ['2027-01-12T06:00:00-06:00', '3 h ago'],
    ['2027-01-10T06:00:00-06:00', '2 days ago'],
  ])('shows %s as %s', (instant, expectedText) => {
    expect(formatAge(instant, NOW)).toBe(expectedText);
  });
});
