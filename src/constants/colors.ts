const SHARED_COLORS = {
  primary: '#FF8A3C',
  // White on the primary colour has a contrast of only 2.3:1.
  onPrimary: '#1F1A17',
  onCover: '#FFFFFF',
  coverControl: 'rgba(18, 8, 24, 0.55)',
  coverControlOutline: 'rgba(255, 255, 255, 0.22)',
  coverScrim: '#0C060F',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  transparent: 'transparent',
  qrForeground: '#000000',
  qrBackground: '#FFFFFF',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#FAF7F4',
  surface: '#FFFFFF',
  surfaceVariant: '#F3EEE8',
  surfaceRaised: '#FFFFFF',
  outline: '#EAE3DA',
  text: '#1F1A17',
  textSecondary: '#6B615A',
  primaryText: '#AD4500',
  primaryContainer: '#FFEEDF',
  success: '#17703F',
  successContainer: '#E2F5E9',
  warning: '#855600',
  warningContainer: '#FFF1CC',
  error: '#BA2727',
  errorContainer: '#FDE8E6',
  /** Text on a `success`, `warning` or `error` fill. */
  onStatus: '#FFFFFF',
  band: '#FF8A3C',
  bandControl: 'rgba(255, 255, 255, 0.34)',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export const DARK_COLORS: Record<ColorName, string> = {
  ...SHARED_COLORS,
  background: '#12100E',
  surface: '#1D1A17',
  surfaceVariant: '#2A2622',
  surfaceRaised: '#3B3530',
  outline: '#332E29',
  text: '#F7F2EC',
  textSecondary: '#ADA399',
  primaryText: '#FFA566',
  primaryContainer: '#3A2414',
  success: '#55D68E',
  successContainer: '#14301F',
  warning: '#FFC94D',
  warningContainer: '#382B0C',
  error: '#FF8A80',
  errorContainer: '#3D1A17',
  onStatus: '#12100E',
  band: '#1D1A17',
  bandControl: '#2A2622',
};

/** Pairs of text and fill colours with a contrast of at least 4.5:1. */
export const TONES = {
  neutral: {foreground: 'textSecondary', background: 'surfaceVariant'},
  primary: {foreground: 'primaryText', background: 'primaryContainer'},
  success: {foreground: 'success', background: 'successContainer'},
  warning: {foreground: 'warning', background: 'warningContainer'},
  error: {foreground: 'error', background: 'errorContainer'},
  cover: {foreground: 'onCover', background: 'coverControl'},
} satisfies Record<string, {foreground: ColorName; background: ColorName}>;

export type Tone = keyof typeof TONES;

export const COVER_PALETTES = [
  {start: '#2A1038', end: '#C2374B', rings: '#FF9A45'},
  {start: '#071E3D', end: '#17608F', rings: '#4FD8C4'},
  {start: '#191043', end: '#5B34C4', rings: '#F58BC8'},
  {start: '#04201B', end: '#146148', rings: '#7FCB6B'},
  {start: '#2B0F0A', end: '#A8431A', rings: '#F2A93B'},
  {start: '#240A2E', end: '#9C2272', rings: '#FF9C8F'},
];

/** The server draws the same cover on the guest's page. */
export function getCoverPalette(eventId: string) {
  return COVER_PALETTES[
    parseInt(eventId.slice(0, 8), 16) % COVER_PALETTES.length
  ];
}

export const SHADOWS = {
  card: '0 8px 24px rgba(31, 26, 23, 0.08)',
  floating: '0 8px 24px rgba(0, 0, 0, 0.22)',
  primary: '0 8px 20px rgba(255, 138, 60, 0.35)',
};
