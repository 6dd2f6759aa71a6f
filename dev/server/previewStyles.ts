import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import postcss from 'postcss';
import tailwindcss from 'tailwindcss';
import { typeScale } from '../../src/theme/tokens';

const FONT_DIRECTORY = 'assets/generated/fonts';

function buildFontFaces(): string[] {
  return readdirSync(FONT_DIRECTORY).map(
    fileName =>
      `@font-face { font-family: "${path.parse(fileName).name}"; src: url(/generated/fonts/${fileName}); }`,
  );
}

/** A browser has no system text size, so these rules imitate 200%. Tab labels stop at 130%. */
function buildLargeTextRules(): string[] {
  return Object.entries(typeScale).map(([name, { fontSize, lineHeight }]) => {
    const scale = name === 'tabLabel' ? 1.3 : 2;
    return `[data-text="large"] .text-${name} { font-size: ${fontSize * scale}px; line-height: ${lineHeight * scale}px; }`;
  });
}

export async function buildStyles(): Promise<string> {
  const { css } = await postcss([tailwindcss('tailwind.config.ts')]).process(
    readFileSync('global.css', 'utf8'),
    { from: 'global.css' },
  );
  return [css, ...buildFontFaces(), ...buildLargeTextRules()].join('\n');
}
