import { getPhoneGeometry } from '../../../scripts/shared/phoneGeometry';
import { getBottom } from '../../../src/lib/typesetting/rects';
import type { Page } from '../../../src/lib/typesetting/types';
import {
  createGeometry,
  findCollisions,
  findGlyph,
  FONT_SIZE,
  getCentre,
  layoutFirstPage,
  listGlyphBoxes,
} from './support/layout';

function getBlockBottom({ geometry }: Page): number {
  return geometry.blockTop + geometry.lineLength;
}

function getGlyphDistance(page: Page, from: string, to: string): number {
  return getCentre(findGlyph(page, to)).y - getCentre(findGlyph(page, from)).y;
}

describe('base text', () => {
  test('a plain column is one run with vertical punctuation', async () => {
    const { runs } = await layoutFirstPage('雨、か「風」だ。');
    expect(runs.map(run => run.rows.join(''))).toEqual(['雨︑か﹁風﹂だ︒']);
  });

  test('small kana move up and to the right', async () => {
    const page = await layoutFirstPage('きっ');
    expect(findGlyph(page, 'っ').x - findGlyph(page, 'き').x).toBeCloseTo(FONT_SIZE / 10);
    expect(getGlyphDistance(page, 'き', 'っ')).toBeCloseTo(FONT_SIZE * 0.9);
  });

  test.each([
    ['ー', 'mirrored'],
    ['A', 'stacked'],
    ['12', 'horizontal'],
    ['1926', 'rotated'],
    ['rain and wind', 'rotated'],
  ])('%s is %s', async (text, orientation) => {
    expect(findGlyph(await layoutFirstPage(`雨${text}雨`), text).run.orientation).toBe(orientation);
  });

  test('a line from which a character was pushed out still ends flush', async () => {
    const page = await layoutFirstPage('あいうえおかきくけ「こ」', createGeometry(10));
    expect(getBottom(findGlyph(page, 'け'))).toBeCloseTo(getBlockBottom(page));
  });

  test('a kanji that Zen Maru Gothic lacks is set in Noto Sans', async () => {
    const page = await layoutFirstPage('雨㐂', createGeometry(10, { typeface: 'rounded' }));
    expect(findGlyph(page, '雨').run.face.typeface).toBe('rounded');
    expect(findGlyph(page, '㐂').run.face.typeface).toBe('gothic');
  });

  test.each([
    ['\u{210E4}', '※'],
    ['\u{2B779}', '念'],
    ['𠮟', '𠮟'],
  ])('the supplementary ideograph %s is drawn as %s', async (character, glyph) => {
    expect((await layoutFirstPage(character)).runs[0].rows).toEqual([glyph]);
  });

  test('every stacked run has a pitch of whole device pixels', async () => {
    const markup = '「峠《とうげ》の茶屋《ちゃや》で」、ちょっと休《やす》んだ。'.repeat(12);
    const { runs } = await layoutFirstPage(markup, getPhoneGeometry());
    const stackedRuns = runs.filter(run => run.orientation === 'stacked');
    expect(stackedRuns.map(run => (run.rowPitch * 3).toFixed(3).slice(-3))).toEqual(
      stackedRuns.map(() => '000'),
    );
  });

  test('a full page with ruby on every kanji has fewer than 150 runs', async () => {
    const markup =
      '「峠《とうげ》の茶屋《ちゃや》で」、旅人《たびびと》はちょっと休《やす》んだ。'.repeat(30);
    expect((await layoutFirstPage(markup, getPhoneGeometry())).runs.length).toBeLessThan(150);
  });
});

describe('ruby', () => {
  test('is half size, and spread 1:2:1 over a longer base', async () => {
    const page = await layoutFirstPage('煙草《たば》');
    expect(findGlyph(page, 'た').width).toBe(FONT_SIZE / 2);
    expect(getGlyphDistance(page, '煙', 'た')).toBeCloseTo(0);
    expect(getGlyphDistance(page, '草', 'ば')).toBeCloseTo(0);
  });

  test('keeps the halves of a long repeat mark together when it is spread', async () => {
    const page = await layoutFirstPage('愚図愚図《ぐづ／＼》');
    expect(getGlyphDistance(page, '〳', '〵')).toBeCloseTo(FONT_SIZE / 2);
  });

  test('overhangs adjacent kana without moving them', async () => {
    expect(getGlyphDistance(await layoutFirstPage('の湖《みずうみ》へ'), 'の', 'へ')).toBeCloseTo(
      2 * FONT_SIZE,
    );
  });

  test('never overhangs a kanji', async () => {
    expect(getGlyphDistance(await layoutFirstPage('山｜湖《みずうみ》畔'), '山', '畔')).toBeCloseTo(
      3 * FONT_SIZE,
    );
  });

  test('does not rise above a wrapped line', async () => {
    const page = await layoutFirstPage(`${'の'.repeat(10)}峠《とうげ》へ`, createGeometry(10));
    expect(findGlyph(page, 'と').y).toBeCloseTo(page.geometry.blockTop);
  });

  test('is divided between columns when it is longer than one', async () => {
    const page = await layoutFirstPage(
      `｜${'長'.repeat(15)}《${'あ'.repeat(30)}》`,
      createGeometry(10),
    );
    const rubyRuns = page.runs.filter(run => run.role === 'ruby');
    expect(rubyRuns.map(run => run.rows.length)).toEqual([20, 10]);
  });

  test('disappears with furigana off, but emphasis marks stay', async () => {
    const geometry = createGeometry(10, { furigana: false });
    const { runs } = await layoutFirstPage('峠《とうげ》だ［＃「だ」に傍点］', geometry);
    expect(runs.filter(run => run.role === 'ruby').flatMap(run => run.rows)).toEqual(['﹅']);
  });

  test('widens only its own column to 1.5 when line spacing is narrower', async () => {
    const page = await layoutFirstPage(
      '一\n二\n三《さん》',
      createGeometry(10, { lineSpacing: 1.2 }),
    );
    const [first, second, third] = ['一', '二', '三'].map(text => findGlyph(page, text).x);
    expect(first - second).toBeCloseTo(1.2 * FONT_SIZE);
    expect(second - third).toBeCloseTo(1.5 * FONT_SIZE);
  });

  test('on the left coexists with ruby and marks on the right', async () => {
    const page = await layoutFirstPage('未《み》［＃「未」の左に「ず」のルビ］［＃「未」に傍点］');
    const glyphs = listGlyphBoxes(page.runs).sort((left, right) => left.x - right.x);
    expect(glyphs.map(glyph => glyph.text)).toEqual(['ず', '未', 'み', '﹅']);
    expect(findCollisions(page.runs)).toEqual([]);
  });
});

describe('annotations', () => {
  test('an inline note has its first half in the right row', async () => {
    const page = await layoutFirstPage('［＃割り注］上中下末［＃割り注終わり］');
    expect(getGlyphDistance(page, '上', '下')).toBeCloseTo(0);
    expect(findGlyph(page, '上').x - findGlyph(page, '下').x).toBeCloseTo(FONT_SIZE / 2);
  });

  test('an inline note honours a forced row break', async () => {
    const page = await layoutFirstPage('［＃割り注］上［＃改行］中下末［＃割り注終わり］');
    expect(getGlyphDistance(page, '上', '中')).toBeCloseTo(0);
  });

  test('ruby and marks in an inline note lie on the outer side of their row', async () => {
    const page = await layoutFirstPage(
      '［＃割り注］上《かみ》の道［＃「道」に傍点］と下《しも》だ［＃割り注終わり］',
    );
    const [upperRuby, mark, lowerRuby] = ['か', '﹅', 'し'].map(text => findGlyph(page, text).x);
    expect(Math.min(upperRuby, mark)).toBeGreaterThan(findGlyph(page, '上').x);
    expect(lowerRuby).toBeLessThan(findGlyph(page, '下').x);
    expect(findCollisions(page.runs)).toEqual([]);
  });

  test('the lines of a Chinese poem align, whatever kunten they have', async () => {
    const page = await layoutFirstPage('夜静［＃（カニシテ）］聞［＃二］山雨［＃一］\n孤灯一巻書');
    expect(getGlyphDistance(page, '雨', '書')).toBeCloseTo(0);
    expect(findGlyph(page, '二').x).toBeCloseTo(
      findGlyph(page, '聞').x - findGlyph(page, '二').width,
    );
  });

  test('a heading does not cost its page a column', async () => {
    const body = '本文\n'.repeat(30);
    const page = await layoutFirstPage(`題［＃「題」は大見出し］\n${body}`);
    expect(page.lines).toHaveLength((await layoutFirstPage(body)).lines.length);
  });

  test('in prose, okurigana sit right and order marks left, below their character', async () => {
    const page = await layoutFirstPage('読［＃（ム）］［＃レ］書');
    expect(findGlyph(page, 'ム').x).toBeGreaterThan(findGlyph(page, 'レ').x);
    expect(findGlyph(page, 'レ').y).toBeCloseTo(getBottom(findGlyph(page, '読')));
  });

  test('bottom-aligned text keeps its inset', async () => {
    const page = await layoutFirstPage('日付［＃地から２字上げ］署名');
    expect(getBottom(findGlyph(page, '名'))).toBeCloseTo(getBlockBottom(page) - 2 * FONT_SIZE);
  });

  test('a cut-in heading straddles two lines', async () => {
    const page = await layoutFirstPage(`題［＃「題」は窓中見出し］甲${'あ'.repeat(17)}乙`);
    const [heading, first, second] = ['題', '甲', '乙'].map(text => findGlyph(page, text));
    expect(heading.x).toBeCloseTo((first.x + second.x) / 2);
    expect(second.y).toBeCloseTo(first.y);
  });

  test('an editorial note that is alone on its page can be opened', async () => {
    const { tapTargets } = await layoutFirstPage('［＃底本では、ここに本文はない］');
    expect(tapTargets).toMatchObject([{ annotation: { kind: 'editorialNote' } }]);
  });

  test('a boxed block has four edges', async () => {
    const page = await layoutFirstPage('［＃ここから罫囲み］\n甲\n乙\n［＃ここで罫囲み終わり］');
    expect(page.rules).toHaveLength(4);
  });

  test('a side line keeps its style and side', async () => {
    const page = await layoutFirstPage('波［＃「波」の左に波線］');
    expect(page.rules).toMatchObject([{ lineStyle: 'wavy' }]);
    expect(page.rules[0].x).toBeLessThan(findGlyph(page, '波').x);
  });

  test('a centred page has its text in the middle', async () => {
    const page = await layoutFirstPage('［＃ページの左右中央］\n\n扉\n\n［＃改ページ］\n本文');
    expect(getCentre(findGlyph(page, '扉')).x).toBeCloseTo(page.geometry.width / 2);
  });

  test('a large figure is scaled to the page, and its caption is smaller than body text', async () => {
    const page = await layoutFirstPage(
      '［＃地図（fig1_01.png、横600×縦2400）入る］\n峠［＃「峠」はキャプション］',
    );
    const [{ rect }] = page.tapTargets;
    expect(rect.height).toBeCloseTo(page.geometry.lineLength);
    expect(rect.width).toBeCloseTo(rect.height / 4);
    expect(findGlyph(page, '峠').width).toBeLessThan(FONT_SIZE);
  });
});
