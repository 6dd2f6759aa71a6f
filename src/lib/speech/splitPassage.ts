import type { Passage, Ruby } from '../dictionary/types';
import type { TextRange } from '../document/types';
import { splitSentences } from '../japanese/sentences';

/** About 20 seconds of speech: the most that a pause or "previous sentence" repeats. */
const MAX_SENTENCE_LENGTH = 100;

/** start and end index into the paragraph; the rubies index into the sentence's own text. */
export interface Sentence extends TextRange, Required<Passage> {}

/** Splits a paragraph into sentences and parts of long sentences, never inside a ruby's base. */
export function splitPassage(text: string, rubies: Ruby[]): Sentence[] {
  const sentences: Sentence[] = [];
  let rubyIndex = 0;
  for (const range of splitSentences(text, MAX_SENTENCE_LENGTH)) {
    const firstRubyIndex = rubyIndex;
    while (rubyIndex < rubies.length && rubies[rubyIndex].start < range.end) {
      rubyIndex++;
    }
    const ownRubies = rubies.slice(firstRubyIndex, rubyIndex);
    const start = Math.max(
      Math.min(range.start, ownRubies[0]?.start ?? Infinity),
      sentences.at(-1)?.end ?? 0,
    );
    const end = Math.max(range.end, ownRubies.at(-1)?.end ?? 0);
    if (start < end) {
      sentences.push({
        start,
        end,
        text: text.slice(start, end),
        rubies: ownRubies.map(ruby => ({
          ...ruby,
          start: ruby.start - start,
          end: ruby.end - start,
        })),
      });
    }
  }
  return sentences;
}
