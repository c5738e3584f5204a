// The values in LOOK.md.
const light = {
  page: '#f2f2f2',
  surface: '#ffffff',
  field: '#dddddd',
  divider: '#cccccc',
  controlBorder: '#878c95',
  text: '#000000',
  heading: '#333333',
  textSecondary: '#555555',
  textMuted: '#6e6e6e',
  placeholder: '#616161',
  primary: '#1f74ae',
  success: '#1e7f35',
  danger: '#d42b1a',
  tabActive: '#d92100',
  route: '#2574a8',
  pin: '#bc4b00',
  onAccent: '#ffffff',
  sage: '#d0daac',
  sageSelected: '#c9dcaa',
  sky: '#a6d7e0',
};

export type Palette = typeof light;
export type ColourName = keyof Palette;

const dark: Palette = {
  page: '#121212',
  surface: '#1e1e1e',
  field: '#333333',
  divider: '#444444',
  controlBorder: '#969ba3',
  text: '#f2f2f2',
  heading: '#e0e0e0',
  textSecondary: '#bbbbbb',
  textMuted: '#858585',
  placeholder: '#aaaaaa',
  primary: '#3498db',
  success: '#28a745',
  danger: '#e85141',
  tabActive: '#ff6347',
  route: '#2d8cca',
  pin: '#e25a00',
  onAccent: '#121212',
  sage: '#48512a',
  sageSelected: '#4a5b2f',
  sky: '#2d5158',
};

export const PALETTES = { light, dark };
export const BRAND_GRADIENT = ['#208afe', '#4ebebb', '#7ddf6b'] as const;
export const ON_BRAND = '#ffffff';

export const SPACE = { xs: 5, s: 10, m: 15, l: 20, xl: 30, xxl: 40 } as const;
export const RADIUS = { box: 10, sheet: 20, round: 999 } as const;
export const CONTROL_HEIGHT = 50;
export const TOUCH_TARGET = 44;
export const SOFT_SHADOW = '0 2px 5px rgba(0, 0, 0, 0.1)';
/** The app keeps to a phone's width in a wide browser. */
export const MAX_APP_WIDTH = 560;
