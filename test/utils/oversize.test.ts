import { describeLegalExcess, findExceededLimits, isOversize } from '../../utils/oversize';
import cases from '../fixtures/oversize.json';

it.each(cases)('$name', ({ expected, ...trip }) => {
  const result = { isOversize: isOversize(trip), exceededLimits: findExceededLimits(trip) };

  expect(result).toEqual(expected);
});

it('names each limit that is passed and by how much', () => {
  const exceededLimits = findExceededLimits({ load: { widthFt: 10, weightLb: 82000 } });

  expect(describeLegalExcess(exceededLimits)).toBe(
    '1′ 6″ over legal width and 2,000 lb over legal weight',
  );
});
