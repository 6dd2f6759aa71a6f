// Usage: npx tsx scripts/buildFontMetrics.ts
// Writes the glyph coverage and advance widths that the typesetter needs from the reading fonts.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { create, type Font } from 'fontkit';
import { format, resolveConfig } from 'prettier';

const OUTPUT_PATH = path.join(__dirname, '../src/lib/typesetting/fontMetrics.json');

/** Alphabets and general punctuation; later code points are full-width. */
const LAST_PROPORTIONAL_CODE_POINT = 0x2049;

const FIRST_SUPPLEMENTARY_IDEOGRAPH = 0x20000;

function openFont(packageName: string, family: string, weight: string): Font {
  const fontPath = `@expo-google-fonts/${packageName}/${weight}/${family}_${weight}.ttf`;
  const font = create(readFileSync(require.resolve(fontPath)));
  if (!('characterSet' in font)) {
    throw new Error(`Expected a single font, but ${fontPath} is a collection`);
  }
  return font;
}

function openFamily(packageName: string, family: string): { regular: Font; bold: Font } {
  return {
    regular: openFont(packageName, family, '400Regular'),
    bold: openFont(packageName, family, '700Bold'),
  };
}

function listSharedCodePoints(fonts: Font[]): number[] {
  return fonts[0].characterSet.filter(
    codePoint => codePoint >= 0x20 && fonts.every(font => font.hasGlyphForCodePoint(codePoint)),
  );
}

async function buildFontMetrics(): Promise<void> {
  const mincho = openFamily('noto-serif-jp', 'NotoSerifJP');
  const gothic = openFamily('noto-sans-jp', 'NotoSansJP');
  const rounded = openFamily('zen-maru-gothic', 'ZenMaruGothic');
  const roundedCodePoints = listSharedCodePoints(Object.values(rounded));
  const proportionalCodePoints = listSharedCodePoints([mincho.regular, gothic.regular]).filter(
    codePoint => codePoint <= LAST_PROPORTIONAL_CODE_POINT,
  );
  const supplementaryCodePoints = listSharedCodePoints([mincho.regular, gothic.regular]).filter(
    codePoint => codePoint >= FIRST_SUPPLEMENTARY_IDEOGRAPH,
  );
  const describeFont = (font: Font) => ({
    ascent: font.ascent,
    descent: -font.descent,
    advances: proportionalCodePoints.map(code => font.glyphForCodePoint(code).advanceWidth),
  });
  const describeFamily = (family: typeof mincho) => ({
    regular: describeFont(family.regular),
    bold: describeFont(family.bold),
  });
  const metrics = {
    unitsPerEm: mincho.regular.unitsPerEm,
    roundedCharacters: String.fromCodePoint(...roundedCodePoints),
    proportionalCharacters: String.fromCodePoint(...proportionalCodePoints),
    supplementaryIdeographs: String.fromCodePoint(...supplementaryCodePoints),
    mincho: describeFamily(mincho),
    gothic: describeFamily(gothic),
    rounded: describeFamily(rounded),
  };
  const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  writeFileSync(OUTPUT_PATH, await format(JSON.stringify(metrics), options));
}

buildFontMetrics().catch((error: Error) => {
  console.error(error);
  process.exitCode = 1;
});
