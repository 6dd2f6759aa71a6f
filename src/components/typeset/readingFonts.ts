import { TYPEFACES } from '../../lib/typesetting/settings';
import type { FontFace } from '../../lib/typesetting/types';
import { fontFamilies } from '../../theme/tokens';

const READING_FACES: FontFace[] = TYPEFACES.flatMap(typeface => [
  { typeface, isBold: false },
  { typeface, isBold: true },
]);

export function getFontFamily({ typeface, isBold }: FontFace): string {
  return fontFamilies[isBold ? (`${typeface}Bold` as const) : typeface];
}

export function getFontFace(fontFamily: string): FontFace {
  const face = READING_FACES.find(candidate => getFontFamily(candidate) === fontFamily);
  if (!face) {
    throw new Error(`fontFamily "${fontFamily}" is not one of the reading fonts`);
  }
  return face;
}
