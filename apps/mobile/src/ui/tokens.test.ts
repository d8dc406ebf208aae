import { avatarColors, darkColors, lightColors, tones } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const [darker, lighter] = [getLuminance(first), getLuminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_PAIRS = [
  ...['text', 'textMuted', 'primary', 'warning', 'danger', 'info'].flatMap((text) => [
    [text, 'surface'],
    [text, 'surfaceVariant'],
  ]),
  ...Object.values(tones).map(({ text, surface }) => [text, surface]),
  ['text', 'surfaceRaised'],
  ['onPrimary', 'primary'],
  ['onDark', 'header'],
  ['onDarkMuted', 'header'],
  ['onDark', 'badge'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('%s is readable on %s', (text, surface) => {
    expect(getContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test.each(avatarColors)('initials are readable on %s', (avatarColor) => {
  expect(getContrast(lightColors.onDark, avatarColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
