const { colors, radii, sizes } = require('./src/constants/tokens.json');

function convertToPixels(values) {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, `${value}px`]));
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}', './dev/**/*.tsx'],
  presets: [require('nativewind/preset')],
  // The app has a light theme only, so the system's colour scheme must not switch classes.
  darkMode: 'class',
  theme: {
    colors,
    extend: { borderRadius: convertToPixels(radii), spacing: convertToPixels(sizes) },
  },
  // Android selects a font by family alone. <Text weight> picks the family for a weight.
  corePlugins: { fontWeight: false, fontSize: false },
};
