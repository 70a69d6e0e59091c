import { formatMoney, formatWholeDollars, parseMoney } from '../../utils/money';

describe('parseMoney', () => {
  it.each([
    ['$2,400', '2400.00'],
    [' $ 2400.5 ', '2400.50'],
    ['2,400.75 USD', '2400.75'],
    ['0950', '950.00'],
    ['0', '0.00'],
  ])('reads %p as %s', (text, expectedAmount) => {
    expect(parseMoney(text)).toEqual({ value: expectedAmount });
  });

  it.each(['', 'call', '-5', '24,00'])('refuses %p', (text) => {
    expect(parseMoney(text)).toEqual({ error: 'Enter dollars, like $2,400.' });
  });

  it('names the cause when a period may separate thousands', () => {
    expect(parseMoney('2.400').error).toMatch(/comma for thousands/);
  });
});

describe('formatMoney', () => {
  it.each([
    ['2400.00', '$2,400'],
    ['2400', '$2,400'],
    ['2400.5', '$2,400.50'],
    ['1234567.05', '$1,234,567.05'],
  ])('shows %s as %s', (amount, expectedText) => {
    expect(formatMoney(amount)).toBe(expectedText);
  });
});

describe('formatWholeDollars', () => {
  it('rounds the cents', () => {
    expect(formatWholeDollars('2859.50')).toBe('$2,860');
  });
});
