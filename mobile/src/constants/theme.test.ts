import { gradients, themes, typography } from './theme';

const TONES = ['success', 'pending', 'error', 'info', 'neutral', 'violet', 'teal', 'pink', 'lime'];
const BACKGROUNDS = ['background', 'surface', 'surfaceSubtle'];
const ON_NAVY_COLORS = ['onNavy', 'onNavySecondary', 'onNavyAccent'];
const TEXT_PAIRS = [
  ...BACKGROUNDS.flatMap((background) =>
    ['text', 'textSecondary', 'accent', ...TONES].map((text) => [text, background]),
  ),
  ...TONES.flatMap((tone) => [tone, 'text', 'textSecondary'].map((text) => [text, `${tone}Fill`])),
  ['onPrimary', 'primary'],
  ['onNavy', 'userBubble'],
  ['navy', 'green'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(themes))('the $colorScheme theme', ({ colors }) => {
  test('every text colour has a contrast ratio of 4.5 on its backgrounds', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([text, background]) => !(getContrastRatio(colors[text], colors[background]) >= 4.5),
    );

    expect(failingPairs).toEqual([]);
  });

  test.each(BACKGROUNDS)('an input border has a contrast ratio of 3 on %s', (background) => {
    expect(getContrastRatio(colors.inputBorder, colors[background])).toBeGreaterThanOrEqual(3);
  });
});

test.each(ON_NAVY_COLORS)('%s has a contrast ratio of 4.5 on every gradient stop', (colorName) => {
  const failingStops = Object.values(gradients)
    .flat()
    .filter((stop) => getContrastRatio(themes.light.colors[colorName], stop) < 4.5);

  expect(failingStops).toEqual([]);
});

test.each(Object.entries(typography))('%s text has room for stacked tone marks', (_name, style) => {
  expect(style.lineHeight / style.fontSize).toBeGreaterThanOrEqual(1.35);
});
