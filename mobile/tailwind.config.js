const { palettes } = require('./lib/theme/palette');

const names = Object.keys(palettes.light);
const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));
const variables = (palette) =>
  Object.fromEntries(names.map((name) => [`--${name}`, channels(palette[name]).join(' ')]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./{app,components,lib}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // NativeWind's web runtime throws without this. The variables below follow the system.
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(
        names.map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      ),
      borderRadius: { input: '8px', button: '12px', card: '16px', sheet: '24px' },
      maxWidth: { column: '720px', wide: '1120px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(palettes.dark) },
      }),
  ],
};
