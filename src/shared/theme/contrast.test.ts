import { darkColors, lightColors, type ColorName } from './colors';

function getLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio. */
function getContrastRatio(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap(foreground =>
    backgrounds.map(background => [foreground, background] as const),
  );
}

const textPairs = [
  ...combineColors(
    [
      'text',
      'textSecondary',
      'textMuted',
      'link',
      'dangerText',
      'successText',
      'warningText',
    ],
    ['background', 'surface', 'surfaceVariant', 'primaryContainer'],
  ),
  ...combineColors(['onPrimary'], ['primary', 'danger', 'success']),
  ...combineColors(
    ['onHeader', 'onHeaderMuted'],
    ['headerSurface', 'scannerBackground'],
  ),
  ...combineColors(['onToast', 'toastAction'], ['toast']),
  ...combineColors(['link'], ['selectedSegment']),
  ...combineColors(['onDisabled'], ['disabled']),
  ...combineColors(['onInverseButton'], ['inverseButton']),
  ...combineColors(['onScanner'], ['scannerBackground']),
];

const graphicPairs = [
  ...combineColors(['outline'], ['background', 'surface']),
  ...combineColors(
    ['progressIndicator', 'progressIndicatorPaused'],
    ['surface'],
  ),
];

test('black on white has the maximum ratio of 21', () => {
  expect(getContrastRatio('#000000', '#ffffff')).toBeCloseTo(21);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_scheme, colors) => {
  test.each(textPairs)('%s on %s reaches 4.5:1', (foreground, background) => {
    expect(
      getContrastRatio(colors[foreground], colors[background]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  test.each(graphicPairs)('%s on %s reaches 3:1', (foreground, background) => {
    expect(
      getContrastRatio(colors[foreground], colors[background]),
    ).toBeGreaterThanOrEqual(3);
  });

  test.each(Object.entries(colors.badges))(
    'the %s badge reaches 4.5:1',
    (_tone, { foreground, background }) => {
      expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(
        4.5,
      );
    },
  );

  test.each(colors.headerGradient)(
    'muted header text on %s reaches 4.5:1',
    background => {
      expect(
        getContrastRatio(colors.onHeaderMuted, background),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
