import type {Config} from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';
import plugin from 'tailwindcss/plugin';

import {
  COLORS,
  type Colors,
  FONT_FAMILIES,
  RADII,
  TEXT_SIZES,
} from './src/constants/tokens';

const PIXELS_PER_REM = 16;

function mapValues<Value, Result>(
  record: Record<string, Value>,
  mapValue: (value: Value, key: string) => Result,
) {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, mapValue(value, key)]),
  );
}

function createColorVariables(colors: Colors) {
  return Object.fromEntries(
    Object.entries(colors).map(([name, value]) => [`--color-${name}`, value]),
  );
}

export default {
  content: [
    './App.tsx',
    './src/{components,modals,navigation,screens}/**/*.{ts,tsx}',
  ],
  darkMode: 'media',
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(COLORS.light, (_, name) => `var(--color-${name})`),
    },
    // Only text is sized in rem, so the preview's root font size acts like a
    // phone's text scale.
    fontSize: mapValues(
      TEXT_SIZES,
      ({fontSize, lineHeight}): [string, string] => [
        `${fontSize / PIXELS_PER_REM}rem`,
        `${lineHeight / PIXELS_PER_REM}rem`,
      ],
    ),
    spacing: mapValues(
      defaultTheme.spacing as Record<string, string>,
      length =>
        length.endsWith('rem')
          ? `${parseFloat(length) * PIXELS_PER_REM}px`
          : length,
    ),
    extend: {
      borderRadius: mapValues(RADII, radius => `${radius}px`),
      fontFamily: FONT_FAMILIES,
    },
  },
  plugins: [
    plugin(api =>
      api.addBase({
        ':root': createColorVariables(COLORS.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': createColorVariables(COLORS.dark),
        },
      }),
    ),
  ],
} satisfies Config;
