import { darkTheme, lightTheme } from "./colors";

const MIN_CONTRAST_RATIO = 4.5;

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(colorPair) {
  const luminances = colorPair.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listColorPairs({ colors, tones }) {
  const surfaces = [colors.background, colors.surface];
  const pairWith = (text, backgrounds) => backgrounds.map((background) => [text, background]);
  return [
    ...pairWith(colors.text, [...surfaces, colors.surfaceVariant]),
    ...pairWith(colors.muted, [...surfaces, colors.border, tones.accent.tint]),
    ...pairWith(colors.onPrimary, [colors.primary, ...colors.gradient]),
    ...Object.values(tones).flatMap(({ text, tint }) => pairWith(text, [...surfaces, tint])),
  ];
}

it.each([
  ["light", lightTheme],
  ["dark", darkTheme],
])("meets the WCAG AA text contrast in the %s theme", (name, theme) => {
  const failingPairs = listColorPairs(theme).filter(
    (colorPair) => calculateContrastRatio(colorPair) < MIN_CONTRAST_RATIO,
  );

  expect(failingPairs).toEqual([]);
});
