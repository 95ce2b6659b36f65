import {normalizePhoneNumber} from '@/shared/lib/phoneNumbers';

it.each([
  '09120000001',
  '+234 912 000 0001',
  '2349120000001',
  '0912-000-0001',
  '+234 (0) 912 000 0001',
  '\u202a+234\u00a0912\u2011000\u20110001\u202c',
])('normalizes %s', text => {
  expect(normalizePhoneNumber(text)).toBe('09120000001');
});

it.each(['0912000000', '091200000012', ''])('refuses "%s"', text => {
  expect(normalizePhoneNumber(text)).toBeNull();
});
