export const LIGHT_COLORS = {
  /** For graphics only: its contrast on white is too low for text. */
  brand: '#E65C00',
  primary: '#C2460A',
  onPrimary: '#FFFFFF',
  primaryContainer: '#FFF3EA',
  gradientStart: '#CC4A08',
  gradientEnd: '#D3216F',
  onGradient: '#FFFFFF',
  gradientTile: 'rgba(0, 0, 0, 0.16)',
  background: '#F8F7F5',
  surface: '#FFFFFF',
  surfaceMuted: '#F1EFEC',
  /** A selected control on surfaceMuted. */
  surfaceRaised: '#FFFFFF',
  inverseSurface: '#1E2329',
  onInverseSurface: '#FFFFFF',
  text: '#1E2329',
  textMuted: '#5E6770',
  border: '#E4E1DC',
  fieldBorder: '#868B92',
  success: '#0B7A43',
  successContainer: '#E5F6EC',
  warning: '#8A5300',
  warningContainer: '#FFF3D6',
  danger: '#C0271D',
  dangerContainer: '#FDECEA',
  info: '#1D5FC2',
  infoContainer: '#E8F0FD',
  star: '#D99100',
  illustrationBackdrop: '#FFE6D2',
  scrim: 'rgba(15, 17, 20, 0.5)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  brand: '#FF8F4D',
  primary: '#FF8F4D',
  onPrimary: '#1A0E06',
  primaryContainer: '#3A2416',
  gradientStart: '#8F3305',
  gradientEnd: '#8E164B',
  onGradient: '#FFFFFF',
  gradientTile: 'rgba(0, 0, 0, 0.24)',
  background: '#141517',
  surface: '#1F2023',
  surfaceMuted: '#2A2C30',
  surfaceRaised: '#4A4E55',
  inverseSurface: '#F3F4F5',
  onInverseSurface: '#141517',
  text: '#F3F4F5',
  textMuted: '#A9B0B8',
  border: '#36393E',
  fieldBorder: '#747A82',
  success: '#5FD597',
  successContainer: '#14301F',
  warning: '#F5C15C',
  warningContainer: '#372A0E',
  danger: '#FF8A80',
  dangerContainer: '#3B1A18',
  info: '#8DB8FF',
  infoContainer: '#172844',
  star: '#F5C15C',
  illustrationBackdrop: '#6B4630',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** Pairs of a text colour and the background that it is readable on. */
export const TONES = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
  inverse: { foreground: 'onInverseSurface', background: 'inverseSurface' },
  surface: { foreground: 'text', background: 'surface' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
