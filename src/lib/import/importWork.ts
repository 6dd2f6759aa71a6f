import { createDecodeTask } from '../aozora/decodeWorkFile';
import { createParseTask } from '../aozora/parseWork';
import { runTaskInSlices, scaleTask, type Task, type TaskOptions } from '../async/task';
import { countCharacters, getBodyParagraphs } from '../document/documentText';
import type { WorkFiles } from '../document/storedFormat';
import { storeWork } from '../document/storeWork';
import type { WorkDocument } from '../document/types';
import { createOcrParseTask } from '../nationalLibrary/parseOcr';

/** A work as its source serves it. */
export type WorkFile =
  { format: 'archiveZip'; bytes: Uint8Array } | { format: 'libraryOcr'; json: string };

interface ImportWorkOptions extends TaskOptions {
  files: WorkFiles;
  workId: string;
  file: WorkFile;
}

export interface ImportedWork {
  byteCount: number;
  charCount: number;
  unknownAnnotations: string[];
}

/** The progress at which each stage ends. */
const DECODED_FRACTION = 0.45;
const PARSED_FRACTION = 0.85;

function* convertFile(
  file: WorkFile,
): Task<{ document: WorkDocument; figures?: Map<string, Uint8Array> }> {
  if (file.format === 'libraryOcr') {
    return { document: yield* scaleTask(createOcrParseTask(file.json), 0, PARSED_FRACTION) };
  }
  const { text, figures } = yield* scaleTask(createDecodeTask(file.bytes), 0, DECODED_FRACTION);
  const document = yield* scaleTask(createParseTask(text), DECODED_FRACTION, PARSED_FRACTION);
  return { document, figures };
}

/** Converts and stores a downloaded file. On any error, no part of it is stored. */
export async function importWork({ file, ...options }: ImportWorkOptions): Promise<ImportedWork> {
  const { document, figures } = await runTaskInSlices(convertFile(file), options);
  const byteCount = await storeWork({
    ...options,
    document,
    figures,
    onProgress: fraction =>
      options.onProgress?.(PARSED_FRACTION + fraction * (1 - PARSED_FRACTION)),
  });
  const charCount = countCharacters(getBodyParagraphs(document));
  return { byteCount, charCount, unknownAnnotations: document.unknownAnnotations };
}
