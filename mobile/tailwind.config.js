const { fonts, light, dark } = require('./src/constants/theme.json');

const mapEntries = (object, map) => Object.fromEntries(Object.entries(object).map(map));
const variables = (palette) => mapEntries(palette, ([name, color]) => [`--${name}`, color]);

module.exports = {
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: {
        ...mapEntries(light, ([name]) => [name, `var(--${name})`]),
        // Tailwind's reset draws placeholders in this grey, which is too faint to read.
        gray: { 400: 'var(--subtle)' },
      },
      fontFamily: mapEntries(fonts, ([name, family]) => [name, [family]]),
      maxWidth: { form: '720px', list: '800px' },
    },
  },
  plugins: [({ addBase }) => addBase({ ':root': variables(light), '.dark:root': variables(dark) })],
};
