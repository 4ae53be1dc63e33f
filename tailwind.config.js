const { colors, fonts, sizes } = require('./constants/theme');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors,
      fontFamily: { score: [fonts.score], digits: [fonts.digits] },
      maxWidth: { column: `${sizes.column}px`, wide: `${sizes.wide}px` },
    },
  },
};
