export const DARK_COLORS = {
  background: '#000000',
  surface: '#1C1C1C',
  inputBackground: '#222222',
  controlBackground: '#333333',
  barBackground: '#111111',
  border: '#363636',
  text: '#FFFFFF',
  textSecondary: '#A6A6A6',
  primary: '#62C268',
  onPrimary: '#06200A',
  success: '#62C268',
  successBackground: '#152A17',
  warning: '#F5B544',
  warningBackground: '#33260C',
  error: '#FF7A70',
  errorBackground: '#3A1513',
  badge: '#D32626',
  onBadge: '#FFFFFF',
  // expo-checkbox draws a white tick, which needs a darker green than `primary`.
  checkbox: '#3B9E45',
  paper: '#FFFFFF',
  ink: '#111111',
  inkSecondary: '#6B6B6B',
  backdrop: '#000000B3',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

/** A status colour. Each has a `<tone>Background` counterpart. */
export type Tone = 'success' | 'warning' | 'error';

export const LIGHT_COLORS: Colors = {
  ...DARK_COLORS,
  background: '#FFFFFF',
  surface: '#F6F6F6',
  inputBackground: '#F1F1F1',
  controlBackground: '#E6E6E6',
  barBackground: '#F5F5F5',
  border: '#E0E0E0',
  text: '#000000',
  textSecondary: '#5F5F5F',
  success: '#1F7229',
  successBackground: '#E3F4E4',
  warning: '#845400',
  warningBackground: '#FDF0D5',
  error: '#BA1F1F',
  errorBackground: '#FDE5E3',
  checkbox: '#1F7229',
  backdrop: '#00000080',
};

/** Documents look the same in both themes. */
export const ILLUSTRATION_COLORS = {
  card: '#DCE6E4',
  cardZone: '#F3F6F5',
  cardLabel: '#AEBBB9',
  cardText: '#55686A',
  portrait: '#7E9391',
  portraitBackground: '#BCC8C6',
  flag: '#26479E',
  passportCover: '#7A2233',
  passportEmblem: '#E9C877',
};
