import { DARK_COLORS, LIGHT_COLORS, type ColorName } from './theme';

const WCAG_AA_CONTRAST = 4.5;

const TEXT_ON_BACKGROUND: [ColorName, ColorName][] = [
  ...(['text', 'textSecondary', 'accentText', 'seal', 'temple', 'castle'] as const).flatMap(
    (text): [ColorName, ColorName][] => [
      [text, 'background'],
      [text, 'surface'],
    ],
  ),
  ['textSecondary', 'border'],
  ['accentText', 'accentSurface'],
  ['seal', 'sealSurface'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onSeal', 'seal'],
];

function getLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  it.each(TEXT_ON_BACKGROUND)('meets WCAG AA for %s on %s', (text, background) => {
    const luminances = [getLuminance(colors[text]), getLuminance(colors[background])];

    const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);

    expect(contrast).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST);
  });
});
