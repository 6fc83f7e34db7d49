import {readFileSync} from 'node:fs';

import {COLORS, FONT_FAMILIES} from '@/constants/tokens';

function readFont(family: string): Uint8Array {
  return new Uint8Array(readFileSync(`src/assets/fonts/${family}.ttf`));
}

export function readPdfAssets() {
  return {
    fonts: {
      regular: readFont(FONT_FAMILIES.sans),
      semibold: readFont(FONT_FAMILIES['sans-semibold']),
      mono: readFont(FONT_FAMILIES.mono),
    },
    colors: COLORS.light,
  };
}
