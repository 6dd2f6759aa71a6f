import { writeHighlight } from '../../src/db/highlightRepository';
import { listShelfHighlights } from '../../src/db/highlightShelfRepository';
import type { HighlightColor } from '../../src/lib/reading/types';
import { createTestApp } from '../support/createTestApp';

const HIGHLIGHTS = [
  { id: 'late-in-1', workId: '1', start: 90, color: 'pink' },
  { id: 'only-in-2', workId: '2', start: 50, color: 'blue' },
  { id: 'early-in-1', workId: '1', start: 10, color: 'blue' },
] as const;

async function listIds(color: HighlightColor | null): Promise<string[]> {
  const { userDatabase } = (await createTestApp()).services;
  for (const [createdAt, fields] of HIGHLIGHTS.entries()) {
    const content = { end: fields.start + 1, snippet: '雨', text: '雨', note: null };
    await writeHighlight(userDatabase, { ...fields, ...content, createdAt });
  }
  return (await listShelfHighlights(userDatabase, color, 10)).map(({ id }) => id);
}

test('highlights are grouped by work, latest work first, in reading order', async () => {
  expect(await listIds(null)).toEqual(['early-in-1', 'late-in-1', 'only-in-2']);
});

test('a colour filters the highlights', async () => {
  expect(await listIds('pink')).toEqual(['late-in-1']);
});
