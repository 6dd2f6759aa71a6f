import { detectProseStyle } from '../../dictionary/analysisText';
import type { Ruby, WordCandidate } from '../../dictionary/types';
import { getPronunciationKey } from '../../japanese/historicalKana';
import { modernizeKanji } from '../../japanese/oldKanji';
import { containsKanji, isKatakana } from '../../japanese/scripts';
import { alignReading } from './alignReading';
import { encodeReading, encodeWord } from './encodeCandidate';
import { normalizeAttestedLogits, type RankingFeatures } from './ranker';
import { type CandidateScores, type Query, scoreCandidates } from './scoreCandidates';
import type { ContextModel } from './types';

export interface ReadingRequest {
  text: string;
  /** The index of a kanji in text. */
  offset: number;
  /** The dictionary's candidates for the word at offset, best first. */
  candidates: WordCandidate[];
}

/** The candidates that give the same run of kanji the same reading, in the dictionary's order. */
export interface ReadingChoice {
  ruby: Ruby;
  candidates: WordCandidate[];
}

export interface DescribedReadingChoice extends ReadingChoice {
  features: RankingFeatures;
}

const STYLE_WINDOW_LENGTH = 40;
const NAME_TYPES = ['surname', 'givenName', 'personName', 'placeName', 'otherName'];

export function listReadingChoices({ offset, candidates }: ReadingRequest): ReadingChoice[] {
  const choices = new Map<string, ReadingChoice>();
  for (const candidate of candidates) {
    const ruby = alignReading(candidate).find(
      ({ start, end }) => start <= offset && offset < end,
    ) ?? {
      start: candidate.start,
      end: candidate.end,
      reading: '',
    };
    const key = `${ruby.start} ${ruby.end} ${getPronunciationKey(ruby.reading)}`;
    choices.set(key, { ruby, candidates: [...(choices.get(key)?.candidates ?? []), candidate] });
  }
  return [...choices.values()];
}

/** Two queries for each choice: its reading at the kanji, and its word at the whole match. */
function listQueries(text: string, choices: ReadingChoice[]): Query[] {
  return choices.flatMap(({ ruby, candidates: [word] }) => [
    {
      use: { text, start: ruby.start, end: ruby.end },
      candidates: [encodeReading(text.slice(ruby.start, ruby.end), ruby.reading)],
    },
    {
      use: { text, start: word.start, end: word.end },
      candidates: [encodeWord(word.headword, word.entry?.senses[0].glosses)],
    },
  ]);
}

/** Returns the log probability of each choice among the readings of the same run of kanji. */
function normalizeByRun(
  choices: ReadingChoice[],
  scores: CandidateScores[],
  evidenceName: 'sparseRubyEvidence' | 'runningTextEvidence',
): number[] {
  return choices.map(({ ruby }, choiceIndex) => {
    const logits = scores.map((score, index) => {
      const rival = choices[index].ruby;
      const isRival = score.isAttested && rival.start === ruby.start && rival.end === ruby.end;
      return isRival ? score.fit + score[evidenceName] : null;
    });
    return normalizeAttestedLogits(logits)[choiceIndex];
  });
}

function describeStyle({ text, offset }: ReadingRequest): RankingFeatures {
  const window = text.slice(
    Math.max(0, offset - STYLE_WINDOW_LENGTH),
    offset + STYLE_WINDOW_LENGTH,
  );
  return {
    ...detectProseStyle(window),
    hasOldKanji: modernizeKanji(window) !== window,
    hiraganaShare: window.replace(/[^ぁ-ん]/g, '').length / window.length,
  };
}

function describeMatch({ text, offset }: ReadingRequest, choice: ReadingChoice): RankingFeatures {
  const { ruby, candidates } = choice;
  const [{ score, entry, end, inflections }] = candidates;
  const kanji = modernizeKanji(text.slice(ruby.start, ruby.end));
  // An author's own reading is far more frequent in ruby than in text without ruby.
  const listedEntries = candidates.flatMap(word =>
    word.entry && word.authorReading === null && word.headword.includes(kanji) ? [word.entry] : [],
  );
  const commonEntry = listedEntries.find(listedEntry => listedEntry.isCommon);
  return {
    dictionaryScore: score,
    isDictionaryBest: score === 0,
    hasReading: ruby.reading !== '',
    hasEntry: entry !== null,
    isName: NAME_TYPES.includes(entry?.senses[0].partsOfSpeech[0] ?? ''),
    isListedReading: listedEntries.length > 0,
    isCommonReading: commonEntry !== undefined,
    commonReadingLogFrequency: Math.log1p(commonEntry?.frequency ?? 0),
    isCommonCompound: commonEntry !== undefined && kanji.length > 1,
    isKatakanaReading: isKatakana(ruby.reading),
    logFrequency: Math.log1p(entry?.frequency ?? 0),
    kanjiCount: Math.min(ruby.end - ruby.start, 4),
    okuriganaLength: Math.min(end - ruby.end, 3),
    isInflected: inflections.length > 0,
    startsBeforeOffset: ruby.start < offset,
    isAfterKanji: containsKanji(text.charAt(ruby.start - 1)),
    isBeforeKanji: containsKanji(text.charAt(ruby.end)),
  };
}

/** Runs the model once, and returns each request's choices with the features that rank them. */
export async function describeReadingChoices(
  model: ContextModel,
  requests: ReadingRequest[],
): Promise<DescribedReadingChoice[][]> {
  const choiceLists = requests.map(listReadingChoices);
  const resultLists = await scoreCandidates(
    model,
    requests.map(({ text }, index) => listQueries(text, choiceLists[index])),
  );
  return requests.map((request, requestIndex) => {
    const choices = choiceLists[requestIndex];
    const scores = resultLists[requestIndex].map(result => result.scores[0]);
    const readingScores = choices.map((_, index) => scores[2 * index]);
    const sparseRuby = normalizeByRun(choices, readingScores, 'sparseRubyEvidence');
    const runningText = normalizeByRun(choices, readingScores, 'runningTextEvidence');
    const style = describeStyle(request);
    return choices.map((choice, index) => {
      const { isAttested, fit } = readingScores[index];
      const features = {
        sparseRubyLogProbability: sparseRuby[index],
        runningTextLogProbability: runningText[index],
        isAttested,
        readingFit: fit,
        wordFit: scores[2 * index + 1].fit,
        ...describeMatch(request, choice),
        ...style,
      };
      return { ...choice, features };
    });
  });
}
