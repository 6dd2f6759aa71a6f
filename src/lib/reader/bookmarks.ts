import type { TextRange } from '../document/types';
import { containsOffset } from './ranges';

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
