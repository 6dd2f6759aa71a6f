import { createTaskQueue } from '../async/createTaskQueue';
import { containsOffset } from '../document/ranges';
import { SlideSource, type PageSource, type Slide, type TurnDirection } from './slides';
import { StateStore } from './StateStore';

/** After this many turns the user is taken to be reading at the new position. */
const RETURN_OFFER_TURN_COUNT = 3;

export interface NavigationState {
  /** Changes by one with each turn and has no other meaning. It positions slides on screen. */
  slideIndex: number;
  /** An offset within current. Re-pagination never changes it. */
  offset: number;
  current: Slide | null;
  previous: Slide | null;
  next: Slide | null;
  /** The target of "Back to where you were". */
  returnOffset: number | null;
  hasFailed: boolean;
}

export interface NavigationEvent {
  /** A visit is a jump to a saved or found passage; follow is the only cause that is not the user's. */
  cause: TurnDirection | 'jump' | 'visit' | 'follow';
  source: Slide | null;
  target: Slide;
  offset: number;
}

interface PageNavigatorOptions {
  textEnd: number;
  offset: number;
  returnOffset: number | null;
}

/** Keeps the current slide and its neighbours loaded. Commands are queued, so none is lost. */
export class PageNavigator extends StateStore<NavigationState> {
  private readonly textEnd: number;
  private readonly enqueueTask = createTaskQueue();
  private readonly eventListeners = new Set<(event: NavigationEvent) => void>();
  private slides: SlideSource | null = null;
  private layoutRevision = 0;
  private turnCountSinceJump = 0;

  constructor({ textEnd, offset, returnOffset }: PageNavigatorOptions) {
    const slides = { current: null, previous: null, next: null };
    super({ ...slides, slideIndex: 0, offset, returnOffset, hasFailed: false });
    this.textEnd = textEnd;
  }

  subscribeToEvents(listener: (event: NavigationEvent) => void): () => void {
    this.eventListeners.add(listener);
    return () => this.eventListeners.delete(listener);
  }

  /** Cuts pages from the current offset. Resolves with null if a later call superseded it. */
  async paginate<Pages extends PageSource>(
    createPages: (anchorOffset: number) => Pages,
  ): Promise<Pages | null> {
    const revision = ++this.layoutRevision;
    let pages: Pages | null = null;
    await this.runCommand(async () => {
      if (revision === this.layoutRevision) {
        const { offset } = this.getState();
        pages = createPages(offset);
        this.slides = new SlideSource(pages, this.textEnd);
        const current = await this.slides.getSlideAt(offset);
        this.setState({ current, previous: null, next: null, hasFailed: false });
        this.dismissStaleOffer();
      }
    });
    return pages;
  }

  turnPage(direction: TurnDirection): Promise<void> {
    return this.runCommand(async () => {
      const target = this.getState()[direction];
      if (target) {
        this.showSlide(direction, target);
      }
    });
  }

  /** Consecutive jumps keep the first one's origin as the position to return to. */
  jumpTo(offset: number, cause: 'jump' | 'visit' = 'jump'): Promise<void> {
    return this.runCommand(async () => {
      const { offset: originOffset, returnOffset } = this.getState();
      const target = await this.findOtherSlide(offset);
      if (target) {
        this.showSlide(cause, target, {
          returnOffset: returnOffset ?? originOffset,
        });
      }
    });
  }

  returnToOrigin(): Promise<void> {
    return this.runCommand(async () => {
      const { returnOffset } = this.getState();
      if (returnOffset !== null && this.slides) {
        const target = await this.slides.getSlideAt(returnOffset);
        this.showSlide('jump', target, { offset: returnOffset });
      }
    });
  }

  dismissReturnOffer(): void {
    this.setState({ returnOffset: null });
  }

  followOffset(offset: number): Promise<void> {
    return this.runCommand(async () => {
      const target = await this.findOtherSlide(offset);
      if (target) {
        this.showSlide('follow', target);
      }
    });
  }

  /** Returns null if the current slide holds offset. */
  private async findOtherSlide(offset: number): Promise<Slide | null> {
    const { current, previous, next } = this.getState();
    if (!this.slides || (current && containsOffset(current, offset))) {
      return null;
    }
    const neighbor = [previous, next].find(slide => slide && containsOffset(slide, offset));
    return neighbor ?? this.slides.getSlideAt(offset);
  }

  private showSlide(
    cause: NavigationEvent['cause'],
    target: Slide,
    changes: Partial<NavigationState> = {},
  ): void {
    const { slideIndex, current, previous, next } = this.getState();
    const step = Number(target === next) - Number(target === previous);
    const offset = changes.offset ?? target.start;
    this.setState({
      ...changes,
      offset,
      slideIndex: slideIndex + step,
      current: target,
      previous: step > 0 ? current : null,
      next: step < 0 ? current : null,
    });
    const isJump = cause === 'jump' || cause === 'visit';
    this.turnCountSinceJump = isJump ? 0 : this.turnCountSinceJump + 1;
    this.dismissStaleOffer();
    this.eventListeners.forEach(listener => listener({ cause, source: current, target, offset }));
  }

  private dismissStaleOffer(): void {
    const { current, returnOffset } = this.getState();
    const isExpired = this.turnCountSinceJump >= RETURN_OFFER_TURN_COUNT;
    if (current && returnOffset !== null && (isExpired || containsOffset(current, returnOffset))) {
      this.dismissReturnOffer();
    }
  }

  private async loadNeighbor(direction: TurnDirection): Promise<void> {
    const { current, [direction]: neighbor } = this.getState();
    if (this.slides && current && !neighbor) {
      this.setState({ [direction]: await this.slides.getNeighbor(current, direction) });
    }
  }

  private runCommand(command: () => Promise<void>): Promise<void> {
    return this.enqueueTask(async () => {
      try {
        await command();
        await this.loadNeighbor('next');
        await this.loadNeighbor('previous');
      } catch {
        this.setState({ hasFailed: true });
      }
    });
  }
}
