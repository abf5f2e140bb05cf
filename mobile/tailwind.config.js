const { fonts, light, dark } = require('./src/constants/theme.json');

const mapEntries = (object, map) => Object.fromEntries(Object.entries(object).map(map));
const variables = (palette) => mapEntries(palette, ([name, color]) => [`--${name}`, color]);

/** Each of these sets variables on every element of a page, used or not, which slows every change of style. */
const unused =
  `backdropFilter borderSpacing boxShadow contain filter fontVariantNumeric gradientColorStops ringWidth
  scrollSnapType touchAction transform`.split(/\s+/);

module.exports = {
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: Object.fromEntries(unused.map((plugin) => [plugin, false])),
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
