import {
  convertToInstant,
  convertToLocalDateTime,
  getTimeZoneAbbreviation,
  getTimeZoneName,
} from '../../utils/timeZones';

const CENTRAL = 'America/Chicago';

describe('convertToLocalDateTime', () => {
  it.each([
    ['2027-01-13T05:59:30Z', '2027-01-12', '23:59'],
    ['2027-01-13T06:00:00Z', '2027-01-13', '00:00'],
    ['2027-07-13T17:00:00Z', '2027-07-13', '12:00'],
  ])('reads %s as %s %s in Central Time', (instant, date, time) => {
    expect(convertToLocalDateTime(instant, CENTRAL)).toEqual({ date, time });
  });
});

describe('convertToInstant', () => {
  it.each([
    ['a winter time', '2027-01-12', '06:00', '2027-01-12T12:00:00.000Z'],
    ['the morning of the spring change', '2027-03-14', '06:00', '2027-03-14T11:00:00.000Z'],
    ['a skipped time', '2027-03-14', '02:30', '2027-03-14T08:30:00.000Z'],
    ['a repeated time', '2027-11-07', '01:30', '2027-11-07T06:30:00.000Z'],
    ['the morning of the fall change', '2027-11-07', '06:00', '2027-11-07T12:00:00.000Z'],
  ])('converts %s', (_description, date, time, expectedInstant) => {
    expect(convertToInstant({ date, time }, CENTRAL)).toBe(expectedInstant);
  });
});

describe('a zone outside the table', () => {
  it('is abbreviated by its offset', () => {
    expect(getTimeZoneAbbreviation('Asia/Kolkata')).toBe('UTC+5:30');
  });

  it('is named by its city', () => {
    expect(getTimeZoneName('America/Ciudad_Juarez')).toBe('Ciudad Juarez');
  });
});
