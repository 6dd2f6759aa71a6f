import { readSampleText } from '../../../dev/fixtures/sampleFiles';
import { simulateReading, simulateUnrelatedSpeech } from '../../../dev/simulateReadAlong';
import { openBundledDictionary } from '../../../scripts/dictionary/openDictionary';
import { parseMarkup, parseWork } from '../../../src/lib/aozora/parseWork';
import type { Dictionary } from '../../../src/lib/dictionary/types';
import { getBodyText } from '../../../src/lib/document/documentText';
import { createMemoryWork } from '../../../src/lib/document/memoryWork';
import { loadPageAligner } from '../../../src/lib/speech/PageAligner';

const SENTENCES = [
  '科学の講演を公園で聴いた帰りに橋を渡った。',
  '川の向うでは祭の太鼓が低く鳴りつづけてゐるやうだつた。',
  '私は提灯《ちやうちん》を一つ買ひ、暗い坂道をゆつくり登つて家へ戻つた。',
];

let dictionary: Dictionary;

beforeAll(async () => {
  dictionary = await openBundledDictionary();
});

async function followTranscripts(...transcripts: string[]) {
  const document = parseMarkup(SENTENCES.join('\n'));
  const page = { start: 0, end: document.bodyEnd };
  const aligner = await loadPageAligner(dictionary, createMemoryWork(document), page);
  let position = null;
  for (let count = 1; count <= transcripts.length; count++) {
    position = await aligner.followTranscript(transcripts.slice(0, count).join(''));
  }
  const start = position?.sentence.start;
  const sentenceIndex = document.paragraphs.findIndex(paragraph => paragraph.start === start);
  return position && { sentenceIndex, isPageComplete: position.isPageComplete };
}

test('follows a transcript with the wrong kanji', async () => {
  expect(await followTranscripts('化学の公演を後援で効いた帰りに箸を')).toEqual({
    sentenceIndex: 0,
    isPageComplete: false,
  });
});

test('follows modern speech through historical kana, after a skipped sentence', async () => {
  const position = await followTranscripts(
    '川の向こうでは祭りの太鼓が低く鳴り続けているようだった',
  );
  expect(position?.sentenceIndex).toBe(1);
});

test('goes back when a sentence is repeated', async () => {
  const position = await followTranscripts(
    '川の向こうでは祭りの太鼓が低く鳴り続けているようだった',
    '科学の講演を公園で聴いた帰りに橋を',
  );
  expect(position?.sentenceIndex).toBe(0);
});

test('completes the page at its last words', async () => {
  const position = await followTranscripts(
    '私はちょうちんを一つ買い暗い坂道をゆっくり登って家へ戻った',
  );
  expect(position).toEqual({ sentenceIndex: 2, isPageComplete: true });
});

test('does not move when reading turns into conversation', async () => {
  expect(
    await followTranscripts('科学の講演を公園で聴いた帰りに', 'ねえ今日の晩ご飯は何にしようか'),
  ).toBeNull();
});

describe('on simulated transcripts', () => {
  const document = parseWork(readSampleText('900002'));

  test.each([1, 2])('stays within one sentence 95%% of the time, with seed %d', async seed => {
    const result = await simulateReading({ dictionary, document, pageCount: 5 }, seed);
    expect(result.withinOneSentenceRate).toBeGreaterThanOrEqual(0.95);
  });

  test('never moves on unrelated speech', async () => {
    const speech = getBodyText(parseWork(readSampleText('900001')));
    const result = await simulateUnrelatedSpeech({ dictionary, document, pageCount: 3 }, speech);
    expect(result.updateCount).toBeGreaterThan(300);
    expect(result.moveCount).toBe(0);
  });
});
