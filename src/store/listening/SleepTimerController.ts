import type { WorkIndex } from '../../lib/document/types';
import { acceptRange, isString, parseStoredRecord } from '../../lib/preferences/storedRecord';
import {
  createSleepTimer,
  findChapterEnd,
  getRemainingMs,
  type SleepTimer,
} from '../../lib/speech/sleepTimer';
import type { SleepTimerSetting } from '../../lib/speech/types';
import type { AppServices } from '../appServices';
import type { AppStore } from '../createStore';
import { selectListening, setSleepTimer } from '../listeningSlice';
import { attemptSave } from '../saveFailureSlice';

const STORAGE_KEY = 'expiredSleepTimer';

interface SleepTimerOptions {
  store: AppStore;
  services: AppServices;
  workId: string;
  index: WorkIndex;
  onExpire(): void;
}

/** Runs the store's sleep timer on the background clock. */
export class SleepTimerController {
  private readonly options: SleepTimerOptions;
  private cancelTimeout: (() => void) | undefined;

  constructor(options: SleepTimerOptions) {
    this.options = options;
  }

  /** The timer does not count until resume is called. */
  setTimer(setting: SleepTimerSetting, offset: number): void {
    this.cancelTimeout?.();
    this.storeTimer(createSleepTimer(setting, this.options.index, offset));
  }

  resume(): void {
    const { clock } = this.options.services;
    const timer = this.getTimer();
    if (timer && timer.setting !== 'chapter' && timer.resumedAt === null) {
      this.storeTimer({ ...timer, resumedAt: clock.getTime() });
      this.cancelTimeout = clock.startTimer(() => this.expire(), timer.remainingMs);
    }
  }

  pause(): void {
    this.cancelTimeout?.();
    const timer = this.getTimer();
    if (timer && timer.setting !== 'chapter') {
      this.storeTimer({ ...timer, remainingMs: this.getRemainingMs(timer, 0), resumedAt: null });
    }
  }

  /** After the user moves, "end of chapter" means the chapter at offset. */
  updateChapter(offset: number): void {
    const timer = this.getTimer();
    if (timer?.setting === 'chapter') {
      this.storeTimer({ ...timer, endOffset: findChapterEnd(this.options.index, offset) });
    }
  }

  /** Check it between utterances too: the system may delay a timer while the screen is locked. */
  isDue(offset: number): boolean {
    const timer = this.getTimer();
    return timer !== null && this.getRemainingMs(timer, offset) === 0;
  }

  expire(): void {
    const { store, services, workId, onExpire } = this.options;
    const json = JSON.stringify({ workId, offset: this.getTimer()?.startOffset });
    void store.dispatch(attemptSave(() => services.keyValueStore.setString(STORAGE_KEY, json)));
    this.cancelTimeout?.();
    this.storeTimer(null);
    onExpire();
  }

  /** Where the last expired timer started, else the current one. It survives a relaunch. */
  getReturnOffset(): number | null {
    const { services, workId, index } = this.options;
    const stored = parseStoredRecord<{ workId: string | null; offset: number | null }>(
      services.keyValueStore.getString(STORAGE_KEY),
      { workId: null, offset: null },
      { workId: isString, offset: acceptRange({ min: 0, max: index.bodyEnd }) },
    );
    const storedOffset = stored.workId === workId ? stored.offset : null;
    return storedOffset ?? this.getTimer()?.startOffset ?? null;
  }

  clearReturnOffset(): void {
    const { store, services } = this.options;
    void store.dispatch(attemptSave(() => services.keyValueStore.removeKey(STORAGE_KEY)));
  }

  private getRemainingMs(timer: SleepTimer, offset: number): number {
    return getRemainingMs(timer, { now: this.options.services.clock.getTime(), offset, rate: 1 });
  }

  private getTimer(): SleepTimer | null {
    return selectListening(this.options.store.getState()).sleepTimer;
  }

  private storeTimer(timer: SleepTimer | null): void {
    this.options.store.dispatch(setSleepTimer(timer));
  }
}
