import {
  darkColors,
  lightColors,
  tones,
  type ColorName,
} from '@/shared/theme/colors';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_COLORS: ColorName[] = [
  'textPrimary',
  'textSecondary',
  'primary',
  'error',
];
const SURFACE_COLORS: ColorName[] = [
  'background',
  'card',
  'neutralContainer',
  'primaryContainer',
];
const PAIRS: {foreground: ColorName; background: ColorName}[] = [
  ...Object.values(tones),
  ...TEXT_COLORS.flatMap(foreground =>
    SURFACE_COLORS.map(background => ({foreground, background})),
  ),
  {foreground: 'onHeader', background: 'headerControl'},
  {foreground: 'onHeaderSecondary', background: 'header'},
];

/** WCAG 2 relative luminance. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors: [string, string]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('keeps text readable in the %s theme', (_name, colors) => {
  const weakPairs = PAIRS.filter(
    pair =>
      getContrast(colors[pair.foreground], colors[pair.background]) <
      MIN_TEXT_CONTRAST,
  );

  expect(weakPairs).toEqual([]);
});
