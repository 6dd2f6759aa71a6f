import { containsOffset } from '../document/ranges';
import type { TextRange } from '../document/types';

export interface Bookmark {
  id: string;
  workId: string;
  position: number;
  /** The text at position; see Anchor. */
  snippet: string;
  createdAt: number;
}

export function findBookmarksIn(bookmarks: Bookmark[], range: TextRange): Bookmark[] {
  return bookmarks.filter(({ position }) => containsOffset(range, position));
}
