import { DARK_COLORS, LIGHT_COLORS, TONES } from './colors';

const BACKGROUNDS = ['background', 'surface', 'surfaceMuted'];

const TEXT_PAIRS = [
  ...['text', 'textMuted', 'danger', 'success', 'warning', 'info'].flatMap(foreground =>
    BACKGROUNDS.map(background => ({ foreground, background })),
  ),
  ...Object.values(TONES),
  { foreground: 'primary', background: 'background' },
  { foreground: 'primary', background: 'surface' },
  { foreground: 'text', background: 'surfaceRaised' },
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onGradient', background: 'gradientStart' },
  { foreground: 'onGradient', background: 'gradientEnd' },
];

const GRAPHIC_PAIRS = [
  { foreground: 'brand', background: 'surface' },
  { foreground: 'fieldBorder', background: 'surface' },
  { foreground: 'fieldBorder', background: 'background' },
];

function calculateLuminance(hexColor: string) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors: string[]) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)('meets WCAG AA for $foreground text on $background', ({ foreground, background }) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(GRAPHIC_PAIRS)('meets WCAG AA for $foreground graphics on $background', ({ foreground, background }) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });
});
