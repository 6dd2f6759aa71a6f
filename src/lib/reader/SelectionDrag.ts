import { mergeRanges } from '../document/ranges';
import type { TextRange } from '../document/types';
import { findNearestCharacter } from '../typesetting/hitTesting';
import type { Point } from '../typesetting/types';
import type { PageNavigator } from './PageNavigator';
import { getMarginDirection } from './selection';
import { getSlidePage, type TurnDirection } from './slides';

/** The time in a side margin after which a drag continues on the neighbouring page. */
export const MARGIN_DWELL_MS = 700;

/** One drag, which selects from fixedRange to the character under the finger. */
export class SelectionDrag {
  private point: Point | null = null;
  private marginDirection: TurnDirection | null = null;
  private dwellTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly navigator: PageNavigator,
    private readonly fixedRange: TextRange,
    private readonly onSelect: (selection: TextRange) => void,
  ) {}

  moveTo(point: Point): void {
    this.point = point;
    this.updateSelection();
    const page = getSlidePage(this.navigator.getState().current);
    const direction = page && getMarginDirection(page.geometry, point.x);
    // Each entry into a margin turns one page, so that a resting finger does not run through the book.
    if (direction !== this.marginDirection) {
      this.marginDirection = direction;
      clearTimeout(this.dwellTimeout);
      if (direction) {
        this.dwellTimeout = setTimeout(() => this.continueOnNeighbor(direction), MARGIN_DWELL_MS);
      }
    }
  }

  stop(): void {
    this.point = null;
    clearTimeout(this.dwellTimeout);
  }

  private updateSelection(): void {
    const page = getSlidePage(this.navigator.getState().current);
    const character = page && this.point && findNearestCharacter(page, this.point);
    if (character) {
      this.onSelect(mergeRanges(this.fixedRange, character));
    }
  }

  private async continueOnNeighbor(direction: TurnDirection): Promise<void> {
    const page = getSlidePage(this.navigator.getState()[direction]);
    if (page) {
      await this.navigator.followOffset(page.start);
      this.updateSelection();
    }
  }
}
