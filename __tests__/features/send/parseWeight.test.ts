import {parseWeight} from '@/features/send/model/parseWeight';

it.each([
  ['0.04', 0.04],
  ['2,5', 2.5],
  ['30', 30],
  ['.5 kg', 0.5],
])('parses %s', (text, expected) => {
  expect(parseWeight(text)).toBe(expected);
});

it.each(['', '.', '0', '30.001', '-1', '1e1'])('refuses "%s"', text => {
  expect(parseWeight(text)).toBeNull();
});
