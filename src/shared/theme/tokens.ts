export const spacing = {xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {
  tile: 14,
  control: 16,
  action: 20,
  card: 24,
  sheet: 28,
  pill: 999,
};

export const sizes = {touchTarget: 48, control: 52, tile: 44, header: 56};

export const shadows = {
  raised: '0 6px 16px rgba(10, 16, 14, 0.1)',
  thumb: '0 1px 3px rgba(10, 16, 14, 0.16)',
};

// Android selects a bundled font by its file name.
export const fonts = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
  black: 'Roboto-Black',
};

export const typography = {
  display: {fontFamily: fonts.black, fontSize: 34, lineHeight: 40},
  headline: {fontFamily: fonts.black, fontSize: 26, lineHeight: 32},
  title: {fontFamily: fonts.bold, fontSize: 18, lineHeight: 24},
  button: {fontFamily: fonts.bold, fontSize: 16, lineHeight: 22},
  rowTitle: {fontFamily: fonts.medium, fontSize: 16, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 21},
  label: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 20},
  labelBold: {fontFamily: fonts.bold, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  captionMedium: {fontFamily: fonts.medium, fontSize: 13, lineHeight: 18},
  badge: {fontFamily: fonts.bold, fontSize: 12, lineHeight: 16},
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typography;
