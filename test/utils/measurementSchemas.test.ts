import { createMeasurementSchema } from '../../utils/measurementSchemas';

it.each([
  ['width', ' ', 'Enter the width.'],
  ['width', '0', 'Must be more than zero.'],
  ['width', '102', 'At most 50′ 0″. 102 inches is 8′ 6″.'],
  ['height', '13-14', 'Inches must be under 12.'],
  ['weight', '9,000,000', 'At most 2,000,000 lb.'],
] as const)('refuses a %s of %p with "%s"', (dimension, text, expectedMessage) => {
  expect(() => createMeasurementSchema(dimension).validateSync(text)).toThrow(expectedMessage);
});

it('accepts a dimension as drivers type it', () => {
  expect(createMeasurementSchema('height').isValidSync('13’6”')).toBe(true);
});

it('accepts a blank optional field', () => {
  expect(createMeasurementSchema('weight', { isOptional: true }).isValidSync('')).toBe(true);
});
