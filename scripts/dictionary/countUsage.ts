import type { UsageRecord } from '../../src/db/dictionaryRows';
import type { AnalysisText } from '../../src/lib/dictionary/analysisText';
import type { Match } from '../../src/lib/dictionary/match';
import { modernizeKanji } from '../../src/lib/japanese/oldKanji';
import { containsKanji } from '../../src/lib/japanese/scripts';
import { addCount, getOrCreate, rankBy } from './collections';
import type { Lexicon, LexiconForm } from './lexicon';

interface Phrase {
  entryIds: [number, number];
  occurrenceCount: number;
  workCount: number;
  lastWorkId: string;
}

const LINKING_PARTICLES = new Set([...'をにがのとでへな']);
const MIN_PHRASE_WORK_COUNT = 2;
const MAX_COLLOCATION_COUNT = 6;
const MAX_WORK_COUNT = 4;
const MIN_KANA_WORD_LENGTH = 3;
const MAX_MODIFIER_TAIL_LENGTH = 1;
/** Discounts a partner that is frequent everywhere, such as 事. */
const PARTNER_FREQUENCY_EXPONENT = 0.35;

/** Collects, from the segmenter's paths, two-word phrases and each word's count in each work. */
export class UsageCounter {
  private readonly phrases = new Map<string, Phrase>();
  private readonly workCountsByEntryId = new Map<number, Map<string, number>>();
  private readonly entryCounts = new Map<number, number>();

  constructor(private readonly lexicon: Lexicon) {}

  addPath(workId: string, text: AnalysisText, path: Match[]): void {
    path.forEach((match, index) => {
      const entryId = match.form?.entryId;
      if (entryId) {
        addCount(this.entryCounts, entryId);
        addCount(
          getOrCreate(this.workCountsByEntryId, entryId, () => new Map()),
          workId,
        );
        this.addPhrase(workId, text, path.slice(index, index + 3));
      }
    });
  }

  getRecords(): Map<number, UsageRecord> {
    const collocationsByEntryId = this.scoreCollocations();
    const entryIds = [...this.workCountsByEntryId.keys()].sort((left, right) => left - right);
    return new Map(
      entryIds.map(entryId => {
        const works = rankBy(this.workCountsByEntryId.get(entryId) ?? [], ([, count]) => count);
        const collocations = rankBy(collocationsByEntryId.get(entryId) ?? [], ({ score }) => score)
          .slice(0, MAX_COLLOCATION_COUNT)
          .sort((left, right) => right.count - left.count);
        const record: UsageRecord = [
          works.slice(0, MAX_WORK_COUNT).map(([workId, count]) => [Number(workId), count]),
          collocations.map(({ text, count }) => [text, count]),
        ];
        return [entryId, record];
      }),
    );
  }

  private getContentForm(text: AnalysisText, match: Match | undefined): LexiconForm | null {
    const form = match?.form as LexiconForm | null | undefined;
    const entry = this.lexicon.entries.get(form?.entryId ?? -1);
    if (
      !match ||
      !form ||
      !entry ||
      entry.isName ||
      form.attachment ||
      entry.senses[0].partsOfSpeech[0] === 'expression'
    ) {
      return null;
    }
    const isDistinct =
      containsKanji(text.text.slice(match.start, match.end)) ||
      (form.conjugationClass ? entry.isCommon : form.key.length >= MIN_KANA_WORD_LENGTH);
    return isDistinct ? form : null;
  }

  /** A phrase is a word, at most one particle, and a word in its dictionary form. */
  private addPhrase(workId: string, text: AnalysisText, [first, second, third]: Match[]): void {
    const particle =
      second && LINKING_PARTICLES.has(text.text.slice(second.start, second.end)) ? second : null;
    const last = particle ? third : second;
    const firstForm = this.getContentForm(text, first);
    const lastForm = this.getContentForm(text, last);
    if (
      !firstForm?.entryId ||
      !lastForm?.entryId ||
      last.start - first.end !== (particle ? 1 : 0)
    ) {
      return;
    }
    const modifier = text.text.slice(first.start, first.end);
    const isKanjiCompound =
      !particle && containsKanji(modifier.slice(-1)) && containsKanji(text.text[last.start]);
    const isPlainModifier =
      !firstForm.conjugationClass ||
      (!particle &&
        first.end - first.stemEnd <= MAX_MODIFIER_TAIL_LENGTH &&
        first.end > first.stemEnd);
    if (isKanjiCompound || !isPlainModifier || !containsKanji(modifier + lastForm.key)) {
      return;
    }
    const firstText = first.inflections.length > 0 ? modernizeKanji(modifier) : firstForm.headword;
    const phraseText = firstText + (particle ? text.text[particle.start] : '') + lastForm.headword;
    const entryIds: [number, number] = [firstForm.entryId, lastForm.entryId];
    const phrase = getOrCreate(this.phrases, phraseText, () => ({
      entryIds,
      occurrenceCount: 0,
      workCount: 0,
      lastWorkId: '',
    }));
    phrase.occurrenceCount++;
    phrase.workCount += phrase.lastWorkId === workId ? 0 : 1;
    phrase.lastWorkId = workId;
  }

  private scoreCollocations() {
    const collocations = new Map<number, { text: string; count: number; score: number }[]>();
    for (const [text, { entryIds, occurrenceCount, workCount }] of this.phrases) {
      if (workCount >= MIN_PHRASE_WORK_COUNT && entryIds[0] !== entryIds[1]) {
        entryIds.forEach((entryId, index) => {
          const partnerCount = this.entryCounts.get(entryIds[1 - index]) ?? 1;
          const score = workCount / partnerCount ** PARTNER_FREQUENCY_EXPONENT;
          getOrCreate(collocations, entryId, () => []).push({
            text,
            count: occurrenceCount,
            score,
          });
        });
      }
    }
    return collocations;
  }
}
