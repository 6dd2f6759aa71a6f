import { findRubyGlosses, type GlossLanguage } from '../dictionary/rubyGlosses';
import { segmentIntoCandidates } from '../dictionary/segmentText';
import type { Dictionary, Passage, Ruby, Sense, Word } from '../dictionary/types';
import type { OverlayText } from '../typesetting/types';
import { selectSenses } from './model/selectSenses';
import { findMissingRubies, selectWords } from './model/selectWords';
import type { ContextModel } from './model/types';

export interface AssistRequest {
  passage: Passage;
  /** Null if the page shows no glosses. */
  glossLanguage: GlossLanguage | null;
}

/** Offsets index the passage. */
export interface Assistance {
  readings: Ruby[];
  glosses: OverlayText[];
}

/** Reads the kanji words that have no ruby, and glosses each rare word in the sense that it has here. */
export async function assistPassage(
  { dictionary, model }: { dictionary: Dictionary; model: ContextModel },
  { passage, glossLanguage }: AssistRequest,
): Promise<Assistance> {
  const words = await selectWords(model, passage, await segmentIntoCandidates(dictionary, passage));

  // The model may have chosen another word than the dictionary did for the same text.
  async function selectSense({ start, end, entry: defaultEntry }: Word): Promise<Sense> {
    const entry = words.find(word => word.start === start)?.entry ?? defaultEntry;
    if (!entry) {
      throw new Error(`The glossed word at offset ${start} has no entry`);
    }
    const use = { text: passage.text, start, end };
    const [{ rankedSenses }] = await selectSenses(model, [{ use, entry }]);
    return rankedSenses[0].sense;
  }

  return {
    readings: words.flatMap(word => findMissingRubies(passage, word)),
    glosses: glossLanguage
      ? await findRubyGlosses(dictionary, { passage, language: glossLanguage, selectSense })
      : [],
  };
}
