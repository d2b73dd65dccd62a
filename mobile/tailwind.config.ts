import nativewind from 'nativewind/preset';
import plugin from 'tailwindcss/plugin';

import { PALETTES, TYPE_SCALE, variableOf } from './src/theme/tokens';

const colors = Object.keys(PALETTES.dark).map((role) => [variableOf(role).slice(2), `var(${variableOf(role)})`]);
const sizes = Object.entries(TYPE_SCALE).map(([name, [size, line]]) => [name, [`${size}px`, `${line}px`]]);

export default {
  content: ['./App.tsx', './src/**/*.tsx', '!./src/**/*.test.tsx'],
  darkMode: 'class',
  presets: [nativewind],
  // What a browser shows until the app's script has run.
  plugins: [
    plugin(({ addBase }) =>
      addBase({ body: { backgroundColor: `light-dark(${PALETTES.light.page}, ${PALETTES.dark.page})` } }),
    ),
  ],
  theme: {
    // Tailwind's reset gives placeholders gray-400 on the web, whatever the input asks for.
    colors: { transparent: 'transparent', gray: { 400: `var(${variableOf('muted')})` }, ...Object.fromEntries(colors) },
    fontSize: Object.fromEntries(sizes),
    extend: {
      borderRadius: { sheet: '24px', card: '20px', tile: '14px', input: '12px' },
      keyframes: {
        rise: { from: { transform: 'translateY(100%)' } },
        drop: { from: { opacity: '0', transform: 'translateY(-12px)' } },
        fade: { from: { opacity: '0' } },
      },
      animation: {
        rise: 'rise 240ms cubic-bezier(0.2, 0.9, 0.3, 1)',
        drop: 'drop 180ms ease-out',
        fade: 'fade 160ms ease-out',
      },
    },
  },
};
