const defaults = require('tailwindcss/defaultTheme');
const plugin = require('tailwindcss/plugin');

const { light, dark, call } = require('./constants/palette.json');

const mapEntries = (object, change) => Object.fromEntries(Object.entries(object).map(change));
const toVariables = (colours) => mapEntries(colours, ([name, value]) => [`--${name}`, value]);
// Only text follows the reader's font size. Doubled padding would leave a small screen no room for it.
const toPixels = (size) => (size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size);

module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}', './constants/*.ts'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      black: '#000000',
      ...mapEntries(light, ([name]) => [name, `var(--${name})`]),
      ...call,
    },
    spacing: mapEntries(defaults.spacing, ([step, size]) => [step, toPixels(size)]),
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({ ':root': toVariables(light), '@media (prefers-color-scheme: dark)': { ':root': toVariables(dark) } }),
    ),
  ],
};
