// Tailwind loads this file through a compiler, so it can read the TypeScript theme.
const { cssVariables, DARK, LIGHT } = require('./src/data/drawings/palette');

module.exports = {
  content: ['./src/components/**/*.tsx'],
  presets: [require('nativewind/preset')],
  // With the default, NativeWind throws as the development server's page loads. No class here uses `dark:`,
  // so the theme still follows the system through the media query below.
  darkMode: 'class',
  theme: {
    colors: {
      ...Object.fromEntries(Object.keys(LIGHT).map((ink) => [ink, `var(--${ink})`])),
      // Tailwind's reset paints empty inputs in this colour.
      gray: { 400: 'var(--muted)' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': cssVariables(LIGHT),
        '@media (prefers-color-scheme: dark)': { ':root': cssVariables(DARK) },
      }),
  ],
};
