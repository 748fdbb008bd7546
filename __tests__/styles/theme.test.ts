import { type ColorName, darkColors, lightColors } from '../../src/styles/theme';

const TONES = [
  'primary',
  'neutral',
  'warning',
  'success',
  'danger',
  'colleague',
  'instruction',
] as const;

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ['text', 'background'],
  ['textMuted', 'background'],
  ['textMuted', 'surface'],
  ['primary', 'background'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onHeader', 'header'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
  ...TONES.flatMap((tone): [ColorName, ColorName][] => [
    [tone, `${tone}Fill`],
    [tone, 'surface'],
  ]),
];

function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrastRatio(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)('%s on %s meets WCAG AA', (text, fill) => {
    expect(getContrastRatio(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  test('a control’s outline stands out from its surface', () => {
    expect(getContrastRatio(colors.outline, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
