import { formatMoney, formatMoneyInput, parseMoney } from '../../src/lib/format/money';
import { setDeviceLocale } from '../support/setDeviceLocale';

beforeEach(() => setDeviceLocale('en-US'));

describe('formatMoney', () => {
  test.each([
    [8500, 'USD', '$85.00'],
    [16000, 'JPY', '¥16,000'],
    [1250, 'KWD', 'KWD\u00a01.250'],
    [-3000, 'USD', '−$30.00'],
  ])('formats %i %s as %s', (amountCents, currency, expectedText) => {
    expect(formatMoney(amountCents, currency)).toBe(expectedText);
  });

  test.each([
    [8500, '$85'],
    [8550, '$85.50'],
  ])('formats %i as %s when compact', (amountCents, expectedText) => {
    expect(formatMoney(amountCents, 'USD', { compact: true })).toBe(expectedText);
  });

  test('follows the device locale', () => {
    setDeviceLocale('fr-FR');
    expect(formatMoney(4250, 'EUR')).toBe('42,50\u00a0€');
  });
});

describe('parseMoney', () => {
  test.each([
    ['42.50', 4250],
    ['42,50', 4250],
    ['19.99', 1999],
    ['.5', 50],
    ['85.', 8500],
    ['0', 0],
    ['1,200', 120000],
    ['1,200.50', 120050],
    ['1.200,50', 120050],
    ['1,20,000', 12000000],
    ['1 200', 120000],
    [' $85 ', 8500],
    ['85 usd', 8500],
  ])('parses %j as %i USD cents', (text, expectedCents) => {
    expect(parseMoney(text, 'USD')).toBe(expectedCents);
  });

  test.each([
    '',
    '.',
    'abc',
    '12abc',
    '1e3',
    '-5',
    '1.2.3',
    '12,34.56',
    '1.200',
    '0.125',
    '9'.repeat(20),
  ])('returns null for %j', (text) => {
    expect(parseMoney(text, 'USD')).toBeNull();
  });

  test('returns null for three digits after a decimal comma', () => {
    setDeviceLocale('fr-FR');
    expect(parseMoney('1,200', 'EUR')).toBeNull();
  });

  test.each([
    ['16,000', 'JPY', 16000],
    ['160.5', 'JPY', null],
    ['1.250', 'KWD', 1250],
    ['1,250', 'KWD', null],
  ])('parses %j by the exponent of %s', (text, currency, expectedCents) => {
    expect(parseMoney(text, currency)).toBe(expectedCents);
  });
});

describe('formatMoneyInput', () => {
  test('uses the decimal separator of the device', () => {
    setDeviceLocale('fr-FR');
    expect(formatMoneyInput(4250, 'EUR')).toBe('42,50');
  });

  test.each([
    ['en-US', 'USD'],
    ['en-US', 'KWD'],
    ['fr-FR', 'EUR'],
    ['fr-FR', 'JPY'],
    ['fr-FR', 'KWD'],
  ])('round-trips through parseMoney in %s with %s', (languageTag, currency) => {
    setDeviceLocale(languageTag);
    expect(parseMoney(formatMoneyInput(4250, currency), currency)).toBe(4250);
  });
});
