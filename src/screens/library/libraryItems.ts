import type { Download } from '../../lib/import/types';
import type { ReadingState, Shelf } from '../../lib/reading/types';

export type LibrarySegment = Shelf | 'downloaded';

export interface LibraryItem {
  workId: string;
  /** Absent for a work that is downloaded but was never opened. */
  readingState?: ReadingState;
  /** Absent unless the download is ready. */
  download?: Extract<Download, { status: 'ready' }>;
}

/** A shelf is ordered like readingStates; downloads are ordered newest first. */
export function listLibraryItems(
  segment: LibrarySegment,
  readingStates: ReadingState[],
  downloads: Record<string, Download>,
): LibraryItem[] {
  const statesById = new Map(readingStates.map(state => [state.workId, state]));
  const createItem = (workId: string): LibraryItem => {
    const download = downloads[workId];
    return {
      workId,
      readingState: statesById.get(workId),
      download: download?.status === 'ready' ? download : undefined,
    };
  };

  if (segment !== 'downloaded') {
    return readingStates
      .filter(({ shelf }) => shelf === segment)
      .map(({ workId }) => createItem(workId));
  }
  return Object.keys(downloads)
    .map(createItem)
    .filter(({ download }) => download)
    .sort((left, right) => right.download!.parsedAt - left.download!.parsedAt);
}

export function sumByteCounts(items: LibraryItem[]): number {
  return items.reduce((sum, { download }) => sum + (download?.byteCount ?? 0), 0);
}
