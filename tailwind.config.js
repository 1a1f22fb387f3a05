const { DARK_PALETTE, LIGHT_PALETTE } = require('./theme/palette.ts');

function toKebabCase(name) {
  return name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
}

function toRgbChannels(hexColor) {
  return hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16))
    .join(' ');
}

function buildColorVariables(palette) {
  return Object.fromEntries(
    Object.entries(palette).map(([name, color]) => [
      `--color-${toKebabCase(name)}`,
      toRgbChannels(color),
    ]),
  );
}

const colors = Object.fromEntries(
  Object.keys(LIGHT_PALETTE)
    .map(toKebabCase)
    .map(name => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './{components,navigation,screens,services,theme}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: { ...colors, transparent: 'transparent', white: '#FFFFFF', black: '#000000' },
    extend: { borderRadius: { card: '20px', field: '14px', badge: '8px' } },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': buildColorVariables(LIGHT_PALETTE),
        '@media (prefers-color-scheme: dark)': { ':root': buildColorVariables(DARK_PALETTE) },
      }),
  ],
};
