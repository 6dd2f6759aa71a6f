import { memoizeAsync } from '../../lib/async/memoizeAsync';
import type { Work } from '../../lib/catalogue/types';
import { clampOffset } from '../../lib/document/readWork';
import type { Paragraph, StoredWork, TextRange } from '../../lib/document/types';
import { listContents, type ContentsEntry } from '../../lib/reader/contents';
import { PageNavigator } from '../../lib/reader/PageNavigator';
import { getFinishedOffset, type Slide, type TurnDirection } from '../../lib/reader/slides';
import { StateStore } from '../../lib/reader/StateStore';
import type { Highlight } from '../../lib/reading/types';
import type { TapTarget } from '../../lib/typesetting/types';
import type { OpenedWork } from '../../store/readerThunks';

/** Offsets are absolute. range is set when the user has chosen the word's boundaries. */
export interface LookupRequest {
  paragraph: Paragraph;
  offset: number;
  range?: TextRange;
}

/** The screen reader's request for the words of one element. */
export interface WordListRequest {
  paragraph: Paragraph;
  range: TextRange;
}

type MarkKind = 'speech' | 'lookup' | 'passage';

export type ReaderSheet =
  | { name: 'contents' | 'search' | 'type' }
  | { name: 'highlight'; highlight: Highlight; isNoteFocused?: boolean }
  | { name: 'annotation'; annotation: TapTarget['annotation'] };

export interface ViewState {
  isToolbarVisible: boolean;
  sheet: ReaderSheet | null;
  marks: Partial<Record<MarkKind, TextRange | null>>;
  /** The matches of the last search from which the user chose one. */
  searchMatches: TextRange[];
  selection: TextRange | null;
  isSelectionDragged: boolean;
  lookupRequest: LookupRequest | null;
  wordListRequest: WordListRequest | null;
  /** The slide whose first element is to take the screen reader's focus. */
  focusedSlide: Slide | null;
  /** The start offset of every page; null until the background count finishes. */
  pageStarts: number[] | null;
}

/** The commands and state of one open work. Its identity is stable while the work is open. */
export interface Reader {
  work: Work;
  storedWork: StoredWork;
  charCount: number;
  isOpenedAtPassage: boolean;
  navigator: PageNavigator;
  view: StateStore<ViewState>;
  /** Computed on first use. */
  loadContents(): Promise<ContentsEntry[]>;
  turnPage(direction: TurnDirection): void;
  /** Saves offset as the position and offers the way back. Resolves once its page is shown. */
  jumpTo(offset: number): Promise<void>;
  /** Opens and marks range without moving the reading position. */
  visitPassage(range: TextRange): void;
  /** Shows the page that holds offset without recording anything. */
  followOffset(offset: number): void;
  showFinished(): void;
  /** listener receives the new offset after each turn or jump by the user. */
  subscribeToNavigation(listener: (offset: number) => void): () => void;
  hideToolbar(): void;
  toggleToolbar(): void;
  openSheet(sheet: ReaderSheet): void;
  closeSheet(): void;
  setMark(kind: MarkKind, range: TextRange | null): void;
  clearSelection(): void;
  requestLookup(request: LookupRequest): void;
  requestWordList(request: WordListRequest): void;
  closeLookup(): void;
}

export function createReader(work: Work, openedWork: OpenedWork): Reader {
  const { storedWork, charCount, offset, returnOffset, passage } = openedWork;
  const { index } = storedWork;
  const navigator = new PageNavigator({ textEnd: index.textEnd, offset, returnOffset });
  const view = new StateStore<ViewState>({
    isToolbarVisible: false,
    sheet: null,
    marks: { passage },
    searchMatches: [],
    selection: null,
    isSelectionDragged: false,
    lookupRequest: null,
    wordListRequest: null,
    focusedSlide: null,
    pageStarts: null,
  });
  const setMark: Reader['setMark'] = (kind, range) =>
    view.setState({ marks: { ...view.getState().marks, [kind]: range } });
  const noOverlays = { isToolbarVisible: false, selection: null };

  return {
    work,
    storedWork,
    charCount,
    isOpenedAtPassage: passage !== null,
    navigator,
    view,
    setMark,
    loadContents: memoizeAsync(() => listContents(storedWork)),
    turnPage(direction) {
      view.setState(noOverlays);
      void navigator.turnPage(direction);
    },
    jumpTo(targetOffset) {
      setMark('passage', null);
      return navigator.jumpTo(targetOffset);
    },
    visitPassage(range) {
      setMark('passage', range);
      void navigator.jumpTo(range.start, 'visit');
    },
    followOffset: targetOffset => navigator.followOffset(targetOffset),
    showFinished: () => navigator.followOffset(getFinishedOffset(index.textEnd)),
    subscribeToNavigation: listener =>
      navigator.subscribeToEvents(event => {
        if (event.cause !== 'follow') {
          listener(clampOffset(index, event.offset));
        }
      }),
    hideToolbar: () => view.setState({ isToolbarVisible: false }),
    toggleToolbar: () => view.setState({ isToolbarVisible: !view.getState().isToolbarVisible }),
    openSheet: sheet => view.setState({ ...noOverlays, sheet }),
    closeSheet: () => view.setState({ sheet: null }),
    clearSelection: () => view.setState({ selection: null }),
    requestLookup: lookupRequest =>
      view.setState({ ...noOverlays, lookupRequest, wordListRequest: null }),
    requestWordList: wordListRequest => view.setState({ ...noOverlays, wordListRequest }),
    closeLookup() {
      view.setState({ lookupRequest: null, wordListRequest: null });
      setMark('lookup', null);
    },
  };
}
