import { createTaskQueue } from '../async/createTaskQueue';
import { memoizeAsync } from '../async/memoizeAsync';
import type { Dictionary } from '../dictionary/types';
import { findChunkIndex, readText } from '../document/readWork';
import type { StoredWork } from '../document/types';
import { modernizeRubies } from './modernizeRubies';
import { detectOrthography } from './orthography';
import { ReadingIndex } from './ReadingIndex';
import { createSpeechText } from './speechText';
import { type Sentence, splitPassage } from './splitPassage';
import type { Utterance } from './types';

const ORTHOGRAPHY_SAMPLE_LENGTH = 8000;
/** A sentence without one, such as a row of asterisks, is skipped. */
const PRONOUNCEABLE_CHARACTER = /[\p{L}\p{N}]/u;

/** The utterances of a work's body, computed on demand. They do not depend on where speech starts. */
export class SpeechScript {
  private readonly work: StoredWork;
  private readonly dictionary: Dictionary;
  private readonly readingIndex = new ReadingIndex();
  private readonly enqueueTask = createTaskQueue();
  private indexedChunkCount = 0;
  private cachedChunk = { chunkIndex: -1, sentences: [] as Sentence[] };

  private readonly getOrthography = memoizeAsync(async () => {
    const end = Math.min(ORTHOGRAPHY_SAMPLE_LENGTH, this.work.index.bodyEnd);
    return detectOrthography(await readText(this.work, { start: 0, end }));
  });

  constructor(work: StoredWork, dictionary: Dictionary) {
    this.work = work;
    this.dictionary = dictionary;
  }

  /** Returns the utterance that holds offset, else the next one; null after the body's last. */
  async findUtterance(offset: number): Promise<Utterance | null> {
    const { index } = this.work;
    const lastChunkIndex = findChunkIndex(index, index.bodyEnd);
    for (
      let chunkIndex = findChunkIndex(index, offset);
      chunkIndex <= lastChunkIndex;
      chunkIndex++
    ) {
      const sentence = (await this.getSentences(chunkIndex)).find(({ end }) => end > offset);
      if (sentence) {
        return this.createUtterance(sentence);
      }
    }
    return null;
  }

  /** Returns the last utterance that ends at or before offset. */
  async findPreviousUtterance(offset: number): Promise<Utterance | null> {
    for (let chunkIndex = findChunkIndex(this.work.index, offset); chunkIndex >= 0; chunkIndex--) {
      const sentence = (await this.getSentences(chunkIndex))
        .filter(({ end }) => end <= offset)
        .pop();
      if (sentence) {
        return this.createUtterance(sentence);
      }
    }
    return null;
  }

  private async createUtterance({ start, end, ...passage }: Sentence): Promise<Utterance> {
    const orthography = await this.getOrthography();
    const rubies = orthography.isHistorical
      ? await modernizeRubies(this.dictionary, passage)
      : passage.rubies;
    return { start, end, text: createSpeechText({ text: passage.text, rubies }, orthography) };
  }

  /** The sentences' start and end are offsets into the work. */
  private getSentences(chunkIndex: number): Promise<Sentence[]> {
    return this.enqueueTask(async () => {
      if (this.cachedChunk.chunkIndex !== chunkIndex) {
        await this.indexReadings(chunkIndex);
        this.cachedChunk = { chunkIndex, sentences: await this.readSentences(chunkIndex) };
      }
      return this.cachedChunk.sentences;
    });
  }

  private async indexReadings(lastChunkIndex: number): Promise<void> {
    for (; this.indexedChunkCount <= lastChunkIndex; this.indexedChunkCount++) {
      const paragraphs = await this.work.readChunk(this.indexedChunkCount);
      paragraphs.forEach(paragraph => this.readingIndex.addParagraph(paragraph));
    }
  }

  private async readSentences(chunkIndex: number): Promise<Sentence[]> {
    return (await this.work.readChunk(chunkIndex))
      .filter(paragraph => paragraph.start < this.work.index.bodyEnd)
      .flatMap(paragraph =>
        splitPassage(paragraph.text, this.readingIndex.getRubies(paragraph))
          .filter(({ text, rubies }) => rubies.length > 0 || PRONOUNCEABLE_CHARACTER.test(text))
          .map(sentence => ({
            ...sentence,
            start: paragraph.start + sentence.start,
            end: paragraph.start + sentence.end,
          })),
      );
  }
}
