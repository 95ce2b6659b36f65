import {
  createMoneyFormatter,
  formatAmountInput,
  parseAmount,
} from '@/shared/lib/money';

it.each([
  ['1,024.10', 102_410],
  ['₦3,000', 300_000],
  ['3000.', 300_000],
  ['1500,50', 150_050],
  ['N 1 500', 150_000],
  ['1.500,5', 150_050],
  ['0.07', 7],
])('parses %s as %i kobo', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

it.each(['', 'abc', '-5', '1.234', '1,2,3', '1e5'])('refuses "%s"', text => {
  expect(parseAmount(text)).toBeNull();
});

it.each([
  ['en-US', '₦3,000.00'],
  ['fr-FR', '₦3\u202f000,00'],
])('formats naira with the separators of %s', (locale, expected) => {
  expect(createMoneyFormatter(locale)(300_000)).toBe(expected);
});

it.each([1, 102_410, 1_234_567_899])(
  'reads %i kobo back from its field text',
  amount => {
    expect(parseAmount(formatAmountInput(amount))).toBe(amount);
  },
);
