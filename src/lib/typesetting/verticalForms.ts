import { SMALL_KANA } from './characterClasses';
import { substituteMissingIdeograph } from './fonts';
import type { RunOrientation } from './types';

interface VerticalForm {
  glyph: string;
  orientation: RunOrientation;
  /** How far the glyph moves up and right, in em. */
  shift: number;
}

const SMALL_KANA_SHIFT = 0.1;

/** Moves a full stop from the bottom left of its cell to the top right. */
const FULL_STOP_SHIFT = 0.62;

const HORIZONTAL_FORMS = '、。，「」『』（）〔〕［］｛｝〈〉《》【】〖〗…‥';
const PRESENTATION_FORMS = '︑︒︐﹁﹂﹃﹄︵︶︹︺﹇﹈︷︸︿﹀︽︾︻︼︗︘︙︰';

const ROTATED_PATTERN = /[‐–—―－＝＿￣＜＞：；｜∥゠〘〙｟｠〝〟←-↓⇒⇔≠≡≒≦≧≪≫─-╋()[\]{}<>=~_|:;-]/;

/** The vertical glyphs of these start their stroke on the left, which a rotation alone reverses. */
const MIRRORED_CHARACTERS = 'ー〜～';

const DOUBLE_QUOTE_FORMS: Partial<Record<string, string>> = { '“': '〝', '”': '〟' };

const formsByCharacter = new Map<string, VerticalForm>();

function createVerticalForm(character: string): VerticalForm {
  const presentationIndex = HORIZONTAL_FORMS.indexOf(character);
  if (presentationIndex >= 0) {
    return { glyph: PRESENTATION_FORMS[presentationIndex], orientation: 'stacked', shift: 0 };
  }
  const glyph = DOUBLE_QUOTE_FORMS[character] ?? substituteMissingIdeograph(character);
  if (MIRRORED_CHARACTERS.includes(glyph)) {
    return { glyph, orientation: 'mirrored', shift: 0 };
  }
  if (ROTATED_PATTERN.test(glyph)) {
    return { glyph, orientation: 'rotated', shift: 0 };
  }
  if (SMALL_KANA.includes(glyph[0])) {
    return { glyph, orientation: 'stacked', shift: SMALL_KANA_SHIFT };
  }
  return { glyph, orientation: 'stacked', shift: glyph === '．' ? FULL_STOP_SHIFT : 0 };
}

/** Text offers no vertical glyph substitution, so this picks a code point or a transform. */
export function getVerticalForm(character: string): VerticalForm {
  let form = formsByCharacter.get(character);
  if (!form) {
    form = createVerticalForm(character);
    formsByCharacter.set(character, form);
  }
  return form;
}

/** Returns how far down a half of 〳〵 moves to touch the other, across a gap of spacing. */
export function getRepeatMarkShift(character: string, spacing: number): number {
  if (character === '〵') {
    return -spacing / 2;
  }
  return character === '〳' || character === '〴' ? spacing / 2 : 0;
}
