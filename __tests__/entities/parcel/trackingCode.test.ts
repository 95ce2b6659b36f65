import {normalizeTrackingCode} from '@/entities/parcel/model/trackingCode';

it.each(['pp-0sm2 6hxf', 'PPOSM26HXF', 'PP0SM26HXF\r\n'])(
  'normalizes %j',
  text => {
    expect(normalizeTrackingCode(text)).toBe('PP0SM26HXF');
  },
);

it('reads I and L as 1', () => {
  expect(normalizeTrackingCode('PPIl234567')).toBe('PP11234567');
});

it.each(['', 'PP0SM26HX', 'PPUSM26HXF', 'https://example.com/PP0SM26HXF'])(
  'refuses "%s"',
  text => {
    expect(normalizeTrackingCode(text)).toBeNull();
  },
);
