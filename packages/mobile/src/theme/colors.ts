// The colours of the light and dark themes. Tokens that end in "Text" have a
// contrast of 4.5:1 on every surface; the others are for fills and dots.

export type ColorScheme = 'light' | 'dark';

const SHARED_COLORS = {
  onPrimary: '#FFFFFF',
  headlineText: '#FFFFFF',
  headlineSecondaryText: '#B4B4BA',
  headlineAccent: '#66B2FF',
  headlineWarning: '#FFD60A',
  headlineError: '#FF8A82',
  headlineSuccess: '#4CD96F',
  headlineBorder: '#3C3C42',
  headlineFill: 'rgba(255, 255, 255, 0.12)',
  primaryOverlay: 'rgba(10, 132, 255, 0.2)',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  transparent: 'rgba(0, 0, 0, 0)',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  primary: '#0761E0',
  primaryText: '#0761E0',
  primaryTint: '#EAF2FE',
  background: '#FCFCFC',
  grouped: '#F2F2F7',
  card: '#FFFFFF',
  text: '#000000',
  secondaryText: '#68686C',
  border: '#E5E5E5',
  control: '#C7C7CC',
  successText: '#187633',
  successTint: '#E7F7EB',
  warningText: '#7A5200',
  warningTint: '#FFF6D6',
  error: '#FF3B30',
  errorText: '#C91D14',
  errorTint: '#FFEDEB',
  headlineStart: '#0B0B0D',
  headlineEnd: '#2A2A2F',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  primary: '#0A6CE6',
  primaryText: '#66B2FF',
  primaryTint: '#17304F',
  background: '#1C1C1E',
  grouped: '#2C2C2E',
  card: '#3A3A3C',
  text: '#FFFFFF',
  secondaryText: '#AEAEB2',
  border: '#434346',
  control: '#636366',
  successText: '#4CD96F',
  successTint: '#1A3523',
  warningText: '#FFD60A',
  warningTint: '#3A3313',
  error: '#FF453A',
  errorText: '#FF8A82',
  errorTint: '#43221F',
  headlineStart: '#000000',
  headlineEnd: '#202025',
};

export const COLORS: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** A floor plan is a sheet of paper in both themes. */
export const PLAN_COLORS = {
  paper: LIGHT_COLORS.card,
  ink: LIGHT_COLORS.text,
  accent: LIGHT_COLORS.primary,
  failure: LIGHT_COLORS.errorText,
  gridLine: 'rgba(0, 0, 0, 0.12)',
};
