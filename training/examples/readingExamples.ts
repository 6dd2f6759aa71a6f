import { groupBy } from '../../scripts/dictionary/collections';
import { encodeReading } from '../../src/lib/ai/model/encodeCandidate';
import type { WordUse } from '../../src/lib/ai/model/types';
import type { Passage } from '../../src/lib/dictionary/types';
import { modernizeKanji } from '../../src/lib/japanese/oldKanji';
import { isKanji } from '../../src/lib/japanese/scripts';
import type { Example } from './exampleFile';
import { type CorpusOptions, readWorks, sampleEvenly } from './trainingWorks';

export interface AnnotatedUse extends WordUse {
  kanji: string;
  reading: string;
}

/** Keeps one long work from setting the prior of a word. */
const MAX_USES_PER_WORK = 100;

export function listAnnotatedUses(paragraphs: Required<Passage>[]): AnnotatedUse[] {
  return paragraphs
    .flatMap(({ text, rubies }) =>
      rubies.map(ruby => ({
        ...ruby,
        text,
        kanji: modernizeKanji(text.slice(ruby.start, ruby.end)),
      })),
    )
    .filter(use => isKanji(use.kanji));
}

export function* generateReadingExamples(options: CorpusOptions): Generator<Example> {
  for (const { paragraphs, isFullyAnnotated: isRunningText } of readWorks(options, 'training')) {
    const uses = listAnnotatedUses(paragraphs);
    for (const [kanji, kanjiUses] of groupBy(uses, use => use.kanji)) {
      for (const use of sampleEvenly(kanjiUses, MAX_USES_PER_WORK)) {
        yield { use, candidate: encodeReading(kanji, use.reading), group: kanji, isRunningText };
      }
    }
  }
}
