export const lightColors = {
  header: '#0A4F3D',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#B9D8CD',
  headerControl: '#2C6858',
  primary: '#0B6B51',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E1F1EA',
  primaryMuted: '#B5D2CA',
  accent: '#FFC043',
  onAccent: '#2B1D00',
  background: '#F3F6F5',
  card: '#FFFFFF',
  neutralContainer: '#E7EDEA',
  divider: '#DCE4E1',
  outline: '#7F8F89',
  textPrimary: '#13211C',
  textSecondary: '#586862',
  info: '#1D5BBF',
  infoContainer: '#E4EDFC',
  warning: '#8A5200',
  warningContainer: '#FFF1D4',
  error: '#B3261E',
  errorContainer: '#FCE9E7',
  tertiary: '#6440B8',
  tertiaryContainer: '#EEE8FB',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

export const darkColors: ThemeColors = {
  ...lightColors,
  header: '#0E2F26',
  headerControl: '#304C44',
  primary: '#52D1A5',
  onPrimary: '#04241A',
  primaryContainer: '#14352B',
  primaryMuted: '#275444',
  background: '#0A100E',
  card: '#151E1B',
  neutralContainer: '#1F2B27',
  divider: '#293732',
  outline: '#6A7C75',
  textPrimary: '#EDF3F0',
  textSecondary: '#9AABA4',
  info: '#8DB6FF',
  infoContainer: '#17263F',
  warning: '#FFCB6B',
  warningContainer: '#33270F',
  error: '#FF9A91',
  errorContainer: '#3A1A17',
  tertiary: '#BFA6FF',
  tertiaryContainer: '#281F42',
};

/** The same in both themes: the camera is always dark, and a label is black on white. */
export const fixedColors = {
  black: '#000000',
  white: '#FFFFFF',
  cameraScrim: 'rgba(0, 0, 0, 0.6)',
};

/** Foreground and background pairs, for badges, tiles, banners and buttons. */
export const tones = {
  primary: {foreground: 'primary', background: 'primaryContainer'},
  info: {foreground: 'info', background: 'infoContainer'},
  warning: {foreground: 'warning', background: 'warningContainer'},
  error: {foreground: 'error', background: 'errorContainer'},
  tertiary: {foreground: 'tertiary', background: 'tertiaryContainer'},
  neutral: {foreground: 'textSecondary', background: 'neutralContainer'},
  accent: {foreground: 'onAccent', background: 'accent'},
  solid: {foreground: 'onPrimary', background: 'primary'},
} satisfies Record<string, {foreground: ColorName; background: ColorName}>;

export type Tone = keyof typeof tones;
