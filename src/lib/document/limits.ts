const MEBIBYTE = 1024 * 1024;

/** Each limit is well above the largest value in the archive; see docs/text-format.md. */
export const WORK_LIMITS = {
  downloadByteCount: 64 * MEBIBYTE,
  unzippedByteCount: 96 * MEBIBYTE,
  textByteCount: 24 * MEBIBYTE,
  lineCount: 1_000_000,
  zipEntryCount: 4_000,
  annotationLength: 4_000,
  nestingDepth: 32,
  ocrFrameCount: 10_000,
  ocrBoxCountPerFrame: 3_000,
};

type LimitName = keyof typeof WORK_LIMITS;

export class WorkLimitError extends Error {
  override name = 'WorkLimitError';
}

export function assertWithinLimit(limitName: LimitName, value: number): void {
  if (value > WORK_LIMITS[limitName]) {
    throw new WorkLimitError(`${limitName} is ${value}; the limit is ${WORK_LIMITS[limitName]}`);
  }
}
