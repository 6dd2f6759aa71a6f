/** corrupt means that the stored copy is damaged; a damaged transfer is a transfer failure. */
export type DownloadFailure = 'transfer' | 'storageFull' | 'tooLarge' | 'corrupt';

export type Download =
  | { status: 'none' }
  /** progress runs from 0 to 1 over the transfer and the import. */
  | { status: 'downloading'; progress: number }
  | { status: 'ready'; byteCount: number; charCount: number; parsedAt: number }
  | { status: 'failed'; reason: DownloadFailure };
