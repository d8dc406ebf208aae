/** Colors that are the same in both themes, because they lie on the header, on a badge or on a photo. */
const fixedColors = {
  badge: '#CF3F27',
  onDark: '#FFFFFF',
  onDarkMuted: '#C9D6D2',
  onDarkSurface: '#FFFFFF24',
  scrim: '#000000A6',
  black: '#000000',
  transparent: '#00000000',
};

export const lightColors = {
  ...fixedColors,
  surface: '#FFFFFF',
  surfaceVariant: '#F1F4F3',
  surfaceRaised: '#FFFFFF',
  text: '#121A18',
  textMuted: '#5E6B68',
  border: '#E1E6E4',
  inputBorder: '#85918E',
  primary: '#0B6E5C',
  onPrimary: '#FFFFFF',
  primarySurface: '#E3F3EE',
  warning: '#8A4B00',
  warningSurface: '#FFF1D6',
  danger: '#B42318',
  dangerSurface: '#FEECEA',
  info: '#1D5BB0',
  infoSurface: '#E6EFFC',
  header: '#0E2622',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  surface: '#141918',
  surfaceVariant: '#232B29',
  surfaceRaised: '#3A4542',
  text: '#E8EDEB',
  textMuted: '#9AA8A4',
  border: '#2C3533',
  inputBorder: '#66736F',
  primary: '#4FD1B0',
  onPrimary: '#06231D',
  primarySurface: '#15352E',
  warning: '#F5C26B',
  warningSurface: '#3A2A0E',
  danger: '#FF9C92',
  dangerSurface: '#3F1715',
  info: '#9CC2FF',
  infoSurface: '#16294A',
  header: '#0A0F0E',
};

/** A text color with the tinted surface that it is readable on. */
export const tones = {
  neutral: { text: 'textMuted', surface: 'surfaceVariant' },
  primary: { text: 'primary', surface: 'primarySurface' },
  info: { text: 'info', surface: 'infoSurface' },
  warning: { text: 'warning', surface: 'warningSurface' },
  danger: { text: 'danger', surface: 'dangerSurface' },
} satisfies Record<string, { text: ColorName; surface: ColorName }>;

export type Tone = keyof typeof tones;

export const avatarColors = [
  '#B5532A',
  '#2F6DB0',
  '#7A4FB0',
  '#2E7D5B',
  '#B03A66',
  '#8A6A12',
  '#1F7A8C',
  '#5A5FB5',
] as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radii = { control: 12, card: 16, pill: 999 };
export const sizes = { touchTarget: 44, input: 48, button: 50 };

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontFamily: fonts.bold },
  title: { fontSize: 22, lineHeight: 28, fontFamily: fonts.bold },
  header: { fontSize: 20, lineHeight: 26, fontFamily: fonts.bold },
  heading: { fontSize: 17, lineHeight: 22, fontFamily: fonts.semibold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fonts.regular },
  secondary: { fontSize: 14, lineHeight: 20, fontFamily: fonts.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fonts.regular },
};

export const DISABLED_OPACITY = 0.45;
