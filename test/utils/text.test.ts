import { formatCount, formatList, joinDetails, matchesSearch } from '../../utils/text';

it.each([
  [0, '0 jobs'],
  [1, '1 job'],
  [1200, '1,200 jobs'],
])('formats a count of %i as %s', (count, expectedText) => {
  expect(formatCount(count, 'job')).toBe(expectedText);
});

it.each([
  [['width'], 'width'],
  [['width', 'height'], 'width and height'],
  [['width', 'height', 'length'], 'width, height and length'],
])('lists %p as %s', (items, expectedText) => {
  expect(formatList(items)).toBe(expectedText);
});

it('leaves absent details out of the joined line', () => {
  expect(joinDetails('M. Vega', null, '', false, 'T-410')).toBe('M. Vega · T-410');
});

it.each([
  ['Adrian Muñoz', 'munoz'],
  ['Adrian Muñoz', ' Muñoz,  adr'],
  ['Cody O’Neal', "o'neal"],
  ['T-410', 't410'],
  ['T-410', ''],
])('matches %p to the search %p', (text, searchText) => {
  expect(matchesSearch(text, searchText)).toBe(true);
});

it('does not match a search with a word that the text lacks', () => {
  expect(matchesSearch('Adrian Muñoz', 'luis munoz')).toBe(false);
});
