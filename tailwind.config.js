const { colors, fallbackFont, fonts, radii, tones } = require('./src/theme');

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value)]));

module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight of Poppins is a family of its own, so font-bold names a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...colors, tone: tones },
    borderRadius: mapValues(radii, (radius) => `${radius}px`),
    fontFamily: mapValues(fonts, (font) => [font, fallbackFont]),
  },
};
