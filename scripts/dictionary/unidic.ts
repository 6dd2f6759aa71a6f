import { readFileSync } from 'node:fs';
import { getSpellingKey } from '../../src/lib/dictionary/analysisText';
import type { WordOrigin } from '../../src/lib/dictionary/types';
import { convertToHiragana } from '../../src/lib/japanese/kana';
import { containsKanji, isKanji, isKatakana } from '../../src/lib/japanese/scripts';
import { getOrCreate } from './collections';
import { createSpellingForms } from './createForms';
import { createForm, type LexiconEntry, type LexiconForm } from './lexicon';

export interface UnidicWord {
  spelling: string;
  reading: string;
  lemma: string;
  lemmaReading: string;
  origin: WordOrigin | null;
  /** The source word of a loanword, in its own spelling. */
  sourceWord: string | null;
  isName: boolean;
  isInflected: boolean;
}

// MeCab's documented layout: a header with the section sizes, the trie, the tokens, the features.
const HEADER_LENGTH = 72;
const TRIE_SIZE_OFFSET = 24;
const TOKENS_SIZE_OFFSET = 28;
const FIELDS = {
  pos1: 0,
  pos2: 1,
  type: 4,
  form: 5,
  lemmaReading: 6,
  lemma: 7,
  spelling: 10,
  origin: 12,
  reading: 20,
};
const ORIGINS: Record<string, WordOrigin | undefined> = {
  和: 'native',
  漢: 'sinoJapanese',
  外: 'loanword',
  混: 'hybrid',
};
const UNLISTED_WORD_PRIOR_COUNT = 0.2;

function parseFeature(fields: string[]): UnidicWord {
  const [lemma, note] = fields[FIELDS.lemma].split('-');
  const origin = ORIGINS[fields[FIELDS.origin]] ?? null;
  return {
    spelling: fields[FIELDS.spelling],
    reading: convertToHiragana(fields[FIELDS.reading]),
    lemma,
    lemmaReading: convertToHiragana(fields[FIELDS.lemmaReading]),
    origin,
    sourceWord: origin === 'loanword' ? (/^[A-Za-zÀ-ɏ' ]+/.exec(note ?? '')?.[0] ?? null) : null,
    isName: fields[FIELDS.pos2] === '固有名詞',
    isInflected: fields[FIELDS.type] !== '*',
  };
}

/** Reads the dictionary form of each modern word from UniDic's sys.dic. */
export function readUnidicWords(filePath: string): UnidicWord[] {
  const bytes = readFileSync(filePath);
  const featureOffset =
    HEADER_LENGTH + bytes.readUInt32LE(TRIE_SIZE_OFFSET) + bytes.readUInt32LE(TOKENS_SIZE_OFFSET);
  const words: UnidicWord[] = [];
  for (const feature of bytes.toString('utf8', featureOffset).split('\0')) {
    const fields = feature.split(',', FIELDS.reading + 1);
    const isDictionaryForm = fields[FIELDS.form] === '*' || fields[FIELDS.form] === '終止形-一般';
    if (
      isDictionaryForm &&
      !fields[FIELDS.type].startsWith('文語') &&
      !fields[FIELDS.pos1].endsWith('記号')
    ) {
      words.push(parseFeature(fields));
    }
  }
  return words;
}

export function getWordKey(spelling: string, reading: string): string {
  return `${getSpellingKey(spelling)} ${convertToHiragana(reading)}`;
}

function indexEntries(entries: LexiconEntry[]): Map<string, LexiconEntry[]> {
  const entriesByWordKey = new Map<string, LexiconEntry[]>();
  for (const entry of entries) {
    for (const { spelling, reading } of entry.lines) {
      getOrCreate(entriesByWordKey, getWordKey(spelling, reading), () => []).push(entry);
    }
  }
  return entriesByWordKey;
}

/** UniDic has homographs such as ランプ (lamp, ramp); the right source word appears in the glosses. */
function setOrigin(entry: LexiconEntry, { origin, sourceWord }: UnidicWord): void {
  entry.origin ??= origin;
  const glossText = entry.senses[0].glosses.join(' ').toLowerCase();
  if (sourceWord && !entry.loanSource?.word && glossText.includes(sourceWord.toLowerCase())) {
    entry.loanSource = { language: entry.loanSource?.language ?? null, word: sourceWord };
  }
}

function createUnlistedForms(word: UnidicWord): LexiconForm[] {
  if (word.isInflected || word.spelling.length < 2 || !isKanji(word.spelling.slice(0, 2))) {
    return [];
  }
  const { spelling, reading } = word;
  return [
    createForm({
      key: getSpellingKey(spelling),
      entryId: null,
      stemReading: reading,
      headword: spelling,
      source: 'variant',
      priorCount: UNLISTED_WORD_PRIOR_COUNT,
    }),
  ];
}

/** Sets the entries' origins, and returns forms for the spellings and words that EDICT lacks. */
export function mergeUnidic(entries: LexiconEntry[], words: UnidicWord[]): LexiconForm[] {
  const entriesByWordKey = indexEntries(entries);
  const listedKeys = new Set([...entriesByWordKey.keys()].map(wordKey => wordKey.split(' ')[0]));
  return words
    .filter(word => !word.isName)
    .flatMap(word => {
      const spelledEntries = entriesByWordKey.get(getWordKey(word.spelling, word.reading)) ?? [];
      spelledEntries
        .filter(
          () =>
            containsKanji(word.spelling) || word.spelling === word.lemma || isKatakana(word.lemma),
        )
        .forEach(entry => setOrigin(entry, word));
      if (spelledEntries.length > 0 || !containsKanji(word.spelling)) {
        return [];
      }
      const [entry] = entriesByWordKey.get(getWordKey(word.lemma, word.lemmaReading)) ?? [];
      if (entry && word.reading === word.lemmaReading) {
        const spelling = { text: word.spelling, reading: entry.reading };
        return createSpellingForms(entry, spelling, { priorCount: 1, isVariant: true });
      }
      return listedKeys.has(getSpellingKey(word.spelling)) ? [] : createUnlistedForms(word);
    });
}
