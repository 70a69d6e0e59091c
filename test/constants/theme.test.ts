import { darkTheme, lightTheme, type ColorName } from '../../constants/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const TEXT_COLORS_BY_SURFACE: [surface: ColorName, textColors: ColorName[]][] = [
  ['page', ['text', 'muted', 'primaryText']],
  ['card', ['text', 'muted', 'primaryText']],
  ['receipt', ['text', 'muted', 'primaryText']],
  ['primaryTint', ['text', 'muted', 'primaryText']],
  ['primary', ['onPrimary']],
  ['destructive', ['onPrimary']],
  ['accent', ['onAccent']],
  ['brand', ['onBrand', 'onBrandMuted', 'accent']],
  ['banner', ['onBrand']],
  ['media', ['onMedia']],
];

const textPairs = TEXT_COLORS_BY_SURFACE.flatMap(([surface, textColors]) =>
  textColors.map((text) => ({ text, surface })),
);

/** Relative luminance of a `#RRGGBB` color, as defined by WCAG 2. */
function getLuminance(hexColor: string): number {
  const getLinearChannel = (offset: number) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast formula gives the published ratio for #767676 on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors, tones }) => {
  test.each(textPairs)('$text on $surface meets the text contrast minimum', ({ text, surface }) => {
    expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(Object.entries(tones))(
    '%s text meets the minimum on its fill, a card and the page',
    (_tone, { text, fill }) => {
      const ratios = [fill, colors.card, colors.page].map((surface) =>
        getContrastRatio(text, surface),
      );

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test('the input outline meets the control contrast minimum', () => {
    expect(getContrastRatio(colors.outline, colors.card)).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});
