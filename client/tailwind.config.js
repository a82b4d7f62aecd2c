const path = require('node:path');
const colorsByScheme = require('./src/theme/colors.json');
const fontFamilies = require('./src/theme/fontFamilies.json');

const toKebabCase = (token) => token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

const createColorVariables = (colors) =>
  Object.fromEntries(
    Object.entries(colors).map(([token, value]) => [`--color-${toKebabCase(token)}`, value]),
  );

const colorClasses = Object.fromEntries(
  Object.keys(colorsByScheme.light)
    .map(toKebabCase)
    .map((name) => [name, `var(--color-${name})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  // The globs are absolute because the development entries load this file from other directories.
  content: [path.join(__dirname, '{app,src}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is a separate font file, so `font-bold` selects a family instead of a weight.
  corePlugins: { fontWeight: false },
  theme: {
    // Tailwind's reset colours empty inputs with gray.400, whose default has too little contrast.
    colors: { ...colorClasses, transparent: 'transparent', gray: { 400: colorClasses.muted } },
    fontSize: {
      display: ['40px', { lineHeight: '48px', letterSpacing: '-1.2px' }],
      title: ['30px', { lineHeight: '38px', letterSpacing: '-0.8px' }],
      heading: ['22px', { lineHeight: '28px', letterSpacing: '-0.4px' }],
      subheading: ['17px', { lineHeight: '24px' }],
      body: ['15px', { lineHeight: '21px' }],
      caption: ['13px', { lineHeight: '18px' }],
      micro: ['12px', { lineHeight: '16px' }],
      // No line height: it misaligns the text of a single-line TextInput on iOS.
      input: '16px',
    },
    extend: {
      fontFamily: fontFamilies,
      borderRadius: { control: '16px', card: '24px', sheet: '28px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': createColorVariables(colorsByScheme.light),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(colorsByScheme.dark) },
      }),
  ],
};
