import { DARK_PALETTE, LIGHT_PALETTE } from './palette';

const STATUS_COLORS = ['accent', 'success', 'warning', 'danger', 'info'];

const TEXT_PAIRS = [
  ...['strong', 'body', 'muted', ...STATUS_COLORS].flatMap(text =>
    ['background', 'surface', 'surfaceMuted'].map(background => [text, background]),
  ),
  ...STATUS_COLORS.flatMap(color => [
    [color, `${color}Tint`],
    ['muted', `${color}Tint`],
    ['inverse', color],
  ]),
  ['inverse', 'strong'],
  ['onFeature', 'feature'],
  ['featureAccent', 'feature'],
];

/** Relative luminance as defined by WCAG 2. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('%s text colors have a contrast of at least 4.5', (_name, palette) => {
  expect(
    TEXT_PAIRS.filter(
      ([text, background]) => calculateContrast(palette[text], palette[background]) < 4.5,
    ),
  ).toEqual([]);
});
