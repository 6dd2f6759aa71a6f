// Seeded simulations of read-along, shared by its tests and its benchmark.
import type { Dictionary } from '../src/lib/dictionary/types';
import { getBodyParagraphs, getBodyText } from '../src/lib/document/documentText';
import { createMemoryWork } from '../src/lib/document/memoryWork';
import type { TextRange, WorkDocument } from '../src/lib/document/types';
import { createRandom, type Random } from '../src/lib/random/createRandom';
import { loadPageAligner } from '../src/lib/speech/PageAligner';
import { splitPassage } from '../src/lib/speech/splitPassage';

const PAGE_LENGTH = 400;
const CHARS_PER_UPDATE = 3;
const CHARACTER_ERROR_RATE = 0.2;
/** The chance, at each punctuation mark, of skipping and of repeating a phrase. */
const PHRASE_ERROR_RATE = 0.04;
const PHRASE_LENGTH = 10;
const SPOKEN_CHARACTER = /[\p{L}\p{N}]/u;

interface Simulation {
  dictionary: Dictionary;
  document: WorkDocument;
  pageCount: number;
}

function listPages({ document, pageCount }: Simulation): TextRange[] {
  const length = Math.min(pageCount, Math.floor(document.bodyEnd / PAGE_LENGTH));
  return Array.from({ length }, (_, index) => ({
    start: index * PAGE_LENGTH,
    end: (index + 1) * PAGE_LENGTH,
  }));
}

/** An error is a substitution, a deletion or an insertion, in the ratio 2:1:1. */
function recognizeCharacter(character: string, alphabet: string[], random: Random): string {
  if (random() >= CHARACTER_ERROR_RATE) {
    return character;
  }
  const wrongCharacter = alphabet[Math.floor(random() * alphabet.length)];
  return [wrongCharacter, wrongCharacter, '', character + wrongCharacter][Math.floor(random() * 4)];
}

/** Returns the offsets in the order in which the simulated user speaks them. */
function listSpokenOffsets(text: string, page: TextRange, random: Random): number[] {
  const offsets: number[] = [];
  for (let offset = page.start; offset < page.end; offset++) {
    if (SPOKEN_CHARACTER.test(text[offset])) {
      offsets.push(offset);
    } else if (random() < PHRASE_ERROR_RATE) {
      offsets.push(...offsets.slice(-PHRASE_LENGTH));
    } else if (random() < PHRASE_ERROR_RATE) {
      offset += PHRASE_LENGTH;
    }
  }
  return offsets;
}

/** A page that the aligner has not turned at its last word is turned by hand. */
export async function simulateReading(simulation: Simulation, seed: number) {
  const { dictionary, document } = simulation;
  const random = createRandom(seed);
  const text = getBodyText(document);
  const alphabet = [...text].filter(character => SPOKEN_CHARACTER.test(character));
  const sentenceEnds = getBodyParagraphs(document).flatMap(paragraph =>
    splitPassage(paragraph.text, []).map(({ end }) => paragraph.start + end),
  );
  const findSentenceIndex = (offset: number) => sentenceEnds.findIndex(end => end > offset);
  const work = createMemoryWork(document);
  const pages = listPages(simulation);
  const updates: { durationMs: number; sentenceError: number }[] = [];
  let turnCount = 0;
  let transcript = '';

  for (const page of pages) {
    const aligner = await loadPageAligner(dictionary, work, page);
    const offsets = listSpokenOffsets(text, page, random);
    let alignedOffset = page.start;
    let isTurned = false;
    for (let index = 0; index < offsets.length; index += CHARS_PER_UPDATE) {
      const spokenOffsets = offsets.slice(index, index + CHARS_PER_UPDATE);
      transcript += spokenOffsets
        .map(at => recognizeCharacter(text[at], alphabet, random))
        .join('');
      const startTime = performance.now();
      const position = await aligner.followTranscript(transcript);
      const durationMs = performance.now() - startTime;
      alignedOffset = position?.sentence.start ?? alignedOffset;
      isTurned ||= position?.isPageComplete ?? false;
      const spokenIndex = findSentenceIndex(Math.max(...spokenOffsets));
      updates.push({ durationMs, sentenceError: spokenIndex - findSentenceIndex(alignedOffset) });
    }
    turnCount += Number(isTurned);
  }
  const closeUpdates = updates.filter(({ sentenceError }) => Math.abs(sentenceError) <= 1);
  return {
    withinOneSentenceRate: closeUpdates.length / updates.length,
    pageTurnRate: turnCount / pages.length,
    durationsMs: updates.map(update => update.durationMs),
  };
}

/** Speaks another text at each page, and counts the updates that move the aligner. */
export async function simulateUnrelatedSpeech(simulation: Simulation, speech: string) {
  const work = createMemoryWork(simulation.document);
  const counts = { updateCount: 0, moveCount: 0 };
  for (const page of listPages(simulation)) {
    const aligner = await loadPageAligner(simulation.dictionary, work, page);
    const transcript = [...speech.slice(page.start, page.end)]
      .filter(character => SPOKEN_CHARACTER.test(character))
      .join('');
    for (let length = CHARS_PER_UPDATE; length <= transcript.length; length += CHARS_PER_UPDATE) {
      counts.updateCount++;
      counts.moveCount += (await aligner.followTranscript(transcript.slice(0, length))) ? 1 : 0;
    }
  }
  return counts;
}
