const LIGHT_PALETTE = {
  background: '#F3EEE4',
  surface: '#FFFFFF',
  mutedSurface: '#F9F6F0',
  text: '#1C1714',
  secondaryText: '#6B6058',
  divider: '#E5E0D6',
  outline: '#8C8277',
  green: '#2D7A4E',
  greenTint: '#EFF8F2',
  gold: '#D4AF37',
  onGold: '#1C1714',
  goldTint: '#FAF1D2',
  danger: '#C0392B',
  header: '#1B4332',
  headerEnd: '#2D5A45',
  headerButton: '#FFFFFF1F',
  highlight: '#4F7A5D',
  button: '#1B4332',
  onGreen: '#FFFFFF',
  onHeaderSecondary: '#D5E3DA',
  tabBar: '#1F4B3B',
  inactiveTab: '#B5BDB8',
  kaaba: '#1C1714',
  kaabaRoof: '#4A423C',
  scrim: '#00000066',
  shadow: '#1C17140F',
};

export type ColorToken = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  background: '#121212',
  surface: '#1E1E1E',
  mutedSurface: '#181818',
  text: '#E8E3D9',
  secondaryText: '#A39B90',
  divider: '#2A2A2A',
  outline: '#7A746B',
  green: '#4DB27A',
  greenTint: '#1A2E22',
  goldTint: '#2E2712',
  danger: '#EF6B5E',
  header: '#0D2818',
  headerEnd: '#1A3A28',
  button: '#2D5A45',
  shadow: '#00000033',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };
