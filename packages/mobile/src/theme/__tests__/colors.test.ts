import { COLORS } from '../colors';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(channel => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TONES = ['primary', 'success', 'warning', 'error'];
const NEUTRAL_TEXT = ['text', 'secondaryText'];
const COLOR_PAIRS = [
  ['onPrimary', 'primary'],
  ['headlineSecondaryText', 'headlineEnd'],
  ...['background', 'grouped', 'card'].flatMap(surface =>
    [...NEUTRAL_TEXT, ...TONES.map(tone => `${tone}Text`)].map(text => [
      text,
      surface,
    ])
  ),
  ...TONES.flatMap(tone =>
    [...NEUTRAL_TEXT, `${tone}Text`].map(text => [text, `${tone}Tint`])
  ),
];

test.each(['light', 'dark'])('%s text has a contrast of 4.5:1', colorScheme => {
  const colors = COLORS[colorScheme];

  const failingPairs = COLOR_PAIRS.filter(
    ([text, surface]) => getContrastRatio(colors[text], colors[surface]) < 4.5
  );

  expect(failingPairs).toEqual([]);
});
