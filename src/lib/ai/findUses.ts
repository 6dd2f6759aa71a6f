import { createSliceTimer } from '../async/createSliceTimer';
import { findFloorIndex } from '../collections/findFloorIndex';
import { lookupWord } from '../dictionary/lookupWord';
import type { Dictionary, Word } from '../dictionary/types';
import { createAnchor } from '../document/anchor';
import { CorruptWorkError } from '../document/CorruptWorkError';
import { joinParagraphs } from '../document/documentText';
import { findChunkIndex } from '../document/readWork';
import type { Paragraph, StoredWork } from '../document/types';
import { modernizeKanji } from '../japanese/oldKanji';
import { isKanji } from '../japanese/scripts';
import { findSentence } from '../japanese/sentences';
import { createExcerpt, createPassage } from '../words/passages';
import type { WordUse } from './model/types';
import { createSpellingPattern } from './spellingPattern';
import type { Example, ExampleLibrary, ExampleSource, ExplanationRequest } from './types';

export interface FoundUse {
  use: WordUse;
  example: Example;
}

type UseRequest = Pick<ExplanationRequest, 'passage' | 'word' | 'library'> & {
  dictionary: Dictionary;
};

interface OpenedSource extends ExampleSource {
  work: StoredWork;
}

/** A position at which the word may stand; offset is relative to paragraph. */
interface Hit {
  source: OpenedSource;
  paragraph: Paragraph;
  offset: number;
}

// These limits make the cost independent of the size of the library.
const MAX_WORK_COUNT = 24;
const MAX_CHUNK_COUNT = 64;
const MAX_LOOKUP_COUNT = 18;
const MAX_USE_COUNT = 9;
/** Spreads the examples over the works. */
const MAX_CHUNK_HIT_COUNT = 4;

const MAX_EXCERPT_LENGTH = 64;
/** Shorter lines are headings and speakers' names. */
const MIN_CONTEXT_LENGTH = 5;
const SLICE_DURATION_MS = 32;

/** A damaged download must not cost the user the examples of the others. */
function skipCorruptWork(error: unknown): [] {
  if (error instanceof CorruptWorkError) {
    return [];
  }
  throw error;
}

async function openSources({ sources, openWork }: ExampleLibrary): Promise<OpenedSource[]> {
  const openedSources = await Promise.all(
    sources
      .slice(0, MAX_WORK_COUNT)
      .map(source =>
        openWork(source.workId).then(
          work => [{ ...source, work, endOffset: Math.min(source.endOffset, work.index.bodyEnd) }],
          skipCorruptWork,
        ),
      ),
  );
  return openedSources.flat();
}

/** Takes one chunk from each work in turn, backwards from the last that may be quoted. */
function listChunks(sources: OpenedSource[]) {
  return sources
    .flatMap(source => {
      const lastIndex = findChunkIndex(source.work.index, source.endOffset - 1);
      const length = Math.min(lastIndex + 1, MAX_CHUNK_COUNT);
      return Array.from({ length }, (_, turn) => ({ source, turn, chunkIndex: lastIndex - turn }));
    })
    .sort((left, right) => left.turn - right.turn)
    .slice(0, MAX_CHUNK_COUNT);
}

/** A match that adjoins a kanji is usually part of a compound. */
function isInCompound(text: string, { 0: match, index }: RegExpExecArray): boolean {
  return (
    match.length === 1 &&
    isKanji(match) &&
    [text.charAt(index - 1), text.charAt(index + 1)].some(isKanji)
  );
}

function findHits(source: OpenedSource, paragraphs: Paragraph[], pattern: RegExp): Hit[] {
  const chunkStart = paragraphs[0]?.start ?? 0;
  const text = modernizeKanji(joinParagraphs(paragraphs).slice(0, source.endOffset - chunkStart));
  return [...text.matchAll(pattern)]
    .filter(match => !isInCompound(text, match))
    .slice(0, MAX_CHUNK_HIT_COUNT)
    .map(({ index }) => {
      const position = chunkStart + index;
      const paragraph = paragraphs[findFloorIndex(paragraphs, position, ({ start }) => start)];
      return { source, paragraph, offset: position - paragraph.start };
    });
}

function isSameWord(left: Word, right: Word): boolean {
  return left.entry ? left.entry.id === right.entry?.id : left.headword === right.headword;
}

/** Returns null if the hit is another word, or if its sentence is unfit or has not been read to its end. */
async function verifyHit({ dictionary, word }: UseRequest, hit: Hit): Promise<FoundUse | null> {
  const { source, paragraph, offset } = hit;
  const { text, start } = paragraph;
  const [found] = await lookupWord(dictionary, { passage: createPassage([paragraph]), offset });
  if (
    !found ||
    !isSameWord(word, found) ||
    start + findSentence(text, offset).end > source.endOffset
  ) {
    return null;
  }
  const excerpt = createExcerpt(text, found, MAX_EXCERPT_LENGTH);
  if (excerpt.text.length < found.surface.length + MIN_CONTEXT_LENGTH) {
    return null;
  }
  const anchor = await createAnchor(source.work, start + found.start);
  return {
    use: { text, start: found.start, end: found.end },
    example: { workId: source.workId, anchor, excerpt },
  };
}

/** Finds the word in other sentences of the library, each sentence once. */
export async function findUses(request: UseRequest): Promise<FoundUse[]> {
  const { passage, word, library } = request;
  const pattern = createSpellingPattern(word);
  const getSentence = ({ text }: { text: string }, offset: number) => {
    const { start, end } = findSentence(text, offset);
    return text.slice(start, end);
  };
  const quotedSentences = new Set([getSentence(passage, word.start)]);
  const waitIfSliceEnded = createSliceTimer(SLICE_DURATION_MS);
  const uses: FoundUse[] = [];
  let lookupCount = 0;

  for (const { source, chunkIndex } of listChunks(await openSources(library))) {
    const paragraphs = await source.work.readChunk(chunkIndex).catch(skipCorruptWork);
    for (const hit of findHits(source, paragraphs, pattern)) {
      const sentence = getSentence(hit.paragraph, hit.offset);
      const use = quotedSentences.has(sentence) ? null : await verifyHit(request, hit);
      if (use) {
        quotedSentences.add(sentence);
        uses.push(use);
      }
      lookupCount += 1;
      if (uses.length === MAX_USE_COUNT || lookupCount === MAX_LOOKUP_COUNT) {
        return uses;
      }
    }
    await waitIfSliceEnded();
  }
  return uses;
}
