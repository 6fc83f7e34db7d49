/** The one source of the look, for classes, SVG, navigation and the map page. */

const LIGHT_COLORS = {
  surface: '#FFFFFF',
  muted: '#F3F5F8',
  border: '#E3E6EC',
  foreground: '#14171F',
  secondary: '#565E6E',
  primary: '#1252C4',
  'primary-tint': '#E8F0FE',
  'on-primary': '#FFFFFF',
  accent: '#D9480F',
  success: '#0B6B43',
  'success-tint': '#E1F5EA',
  warning: '#8A4B00',
  'warning-tint': '#FFF1D6',
  danger: '#B42318',
  'danger-tint': '#FDE8E6',
  'map-sea': '#D9E7F4',
  'map-land': '#F7F6F1',
  'map-outline': '#B4BDC9',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;
export type ThemeName = 'light' | 'dark';

const DARK_COLORS: Colors = {
  surface: '#171B23',
  muted: '#222833',
  border: '#323A48',
  foreground: '#F2F4F8',
  secondary: '#A3ABBA',
  primary: '#8AB4FF',
  'primary-tint': '#1B2C4D',
  'on-primary': '#0E1117',
  accent: '#FF8A50',
  success: '#5FD39B',
  'success-tint': '#12301F',
  warning: '#F5BD5C',
  'warning-tint': '#38280B',
  danger: '#FF9488',
  'danger-tint': '#3D1714',
  'map-sea': '#0E1622',
  'map-land': '#232A35',
  'map-outline': '#4A5567',
};

export const COLORS: Record<ThemeName, Colors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** One family per weight. Each value is the font's file name and PostScript name. */
export const FONT_FAMILIES = {
  sans: 'PretendardStd-Regular',
  'sans-semibold': 'PretendardStd-SemiBold',
  'sans-bold': 'PretendardStd-Bold',
  mono: 'GeistMono-Medium',
};

/** Font size and line height, in points. */
export const TEXT_SIZES = {
  display: {fontSize: 28, lineHeight: 36},
  title: {fontSize: 19, lineHeight: 26},
  headline: {fontSize: 17, lineHeight: 24},
  figure: {fontSize: 16, lineHeight: 22},
  body: {fontSize: 15, lineHeight: 22},
  control: {fontSize: 14, lineHeight: 18},
  caption: {fontSize: 13, lineHeight: 18},
  badge: {fontSize: 12, lineHeight: 16},
};

export const RADII = {badge: 8, segment: 11, control: 14, card: 16, sheet: 20};

/** Styles, because `shadow-*` classes differ between the preview and a phone. */
export const SHADOWS = {
  floating: {boxShadow: '0 2px 10px rgba(14, 17, 23, 0.18)'},
  raised: {boxShadow: '0 1px 3px rgba(14, 17, 23, 0.16)'},
};

/** From this window width, tabs become a side rail and screens use two panes. */
export const TABLET_MIN_WIDTH = 768;

/** Layouts hold up to this system text scale; larger settings are capped at it. */
export const MAX_TEXT_SCALE = 1.3;
