import { readSampleText } from '../../../dev/fixtures/sampleFiles';
import { parseWork } from '../../../src/lib/aozora/parseWork';
import { createAnchor, resolveAnchors } from '../../../src/lib/document/anchor';
import { getBodyText } from '../../../src/lib/document/documentText';
import { createWork } from '../../support/works';

const TEXT = getBodyText(parseWork(readSampleText('900001')));
const OFFSET = TEXT.indexOf('下人は返事に困って');

async function resolveInRevision(revisedText: string, offset = OFFSET, text = TEXT) {
  const anchor = await createAnchor(createWork(text), offset);
  const [resolvedOffset] = await resolveAnchors(createWork(revisedText), [anchor]);
  return resolvedOffset;
}

test.each([
  ['nothing changes', TEXT, 0],
  ['text is inserted before it', `序文。${TEXT}`, 3],
  ['text is removed before it', TEXT.slice(7), -7],
  ['its snippet is corrected', `序文。${TEXT.replace('返事に困って', '返答に困って')}`, 3],
])('an anchor follows its text when %s', async (_name, revisedText, shift) => {
  expect(await resolveInRevision(revisedText)).toBe(OFFSET + shift);
});

test('a repeated snippet resolves to the nearest occurrence', async () => {
  const offset = TEXT.length + OFFSET;
  expect(await resolveInRevision(`序${TEXT.repeat(3)}`, offset, TEXT.repeat(3))).toBe(offset + 1);
});

test('an anchor whose text is gone stays within the work', async () => {
  expect(await resolveInRevision('短い別の文。')).toBe(6);
});

test('a snippet does not end inside a surrogate pair', async () => {
  const { snippet } = await createAnchor(createWork(`岬${'𠂉'.repeat(40)}`), 0);
  expect(snippet).toMatch(/^岬𠂉+$/u);
});
