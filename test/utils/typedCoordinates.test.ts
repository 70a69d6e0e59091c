import { parseCoordinates } from '../../utils/typedCoordinates';

test.each([
  '31.7815, -103.346',
  '31.7815,-103.346',
  ' 31.7815   -103.346 ',
  '(31.7815, -103.346)',
  '31.7815, −103.346',
  '31.7815 n 103.346 w',
  '31.7815° N, 103.346° W',
  `31°46'53.4"N 103°20'45.6"W`,
  '31° 46’ 53.4” N, 103° 20’ 45.6” W',
  `31°46.89'N 103°20.76'W`,
])('%s parses as 31.7815, -103.346', (text) => {
  expect(parseCoordinates(text).value).toEqual({
    lat: expect.closeTo(31.7815, 6),
    lng: expect.closeTo(-103.346, 6),
  });
});

test.each(['31.7815', 'Mentone', '31,7815 -103,346', '31.78, -103.34, 900'])(
  '%s is rejected as not a coordinate pair',
  (text) => {
    expect(parseCoordinates(text).error).toMatch(/^Enter latitude and longitude/);
  },
);

test.each(['-103.346, 31.7815', '31.78, -181', `31°76'N 103°20'W`])(
  '%s is rejected as out of range',
  (text) => {
    expect(parseCoordinates(text).error).toMatch(/isn’t on the map/);
  },
);
