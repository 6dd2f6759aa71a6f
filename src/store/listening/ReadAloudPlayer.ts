import type { Work } from '../../lib/catalogue/types';
import { SpeechScript } from '../../lib/speech/SpeechScript';
import type { SleepTimerSetting, Utterance } from '../../lib/speech/types';
import type { MediaEvent } from '../../services/MediaSession';
import type { SpeechOutcome } from '../../services/SpeechSynthesizer';
import {
  type PlaybackStatus,
  selectIsSpeaking,
  selectListening,
  setIsSampleSpeaking,
  setListeningMode,
  setPlaybackStatus,
} from '../listeningSlice';
import { selectVoice } from '../listeningThunks';
import { selectPreferences } from '../preferencesSlice';
import { SleepTimerController } from './SleepTimerController';
import { SpeechPosition, type SpeechPositionOptions } from './SpeechPosition';
import { UtteranceQueue } from './UtteranceQueue';

/** A slider's intermediate values must not each restart the sentence. */
const SETTINGS_DEBOUNCE_MS = 300;

interface ReadAloudOptions extends SpeechPositionOptions {
  work: Pick<Work, 'id' | 'title' | 'authorName'>;
  onWorkEnd(): void;
}

/** Plays one work from construction until dispose. It needs no rendering, so it runs with the screen locked. */
export class ReadAloudPlayer {
  readonly position: SpeechPosition;
  readonly sleepTimer: SleepTimerController;
  private readonly options: ReadAloudOptions;
  private readonly script: SpeechScript;
  private readonly queue: UtteranceQueue;
  private readonly unsubscribeFunctions: (() => void)[];
  private sleepTimerSetting: SleepTimerSetting;
  private isInterrupted = false;
  private isDisposed = false;
  private cancelRestart: (() => void) | undefined;

  constructor(options: ReadAloudOptions) {
    const { store, services, storedWork } = options;
    this.options = options;
    this.position = new SpeechPosition(options);
    this.sleepTimerSetting = selectPreferences(store.getState()).sleepTimer;
    this.script = new SpeechScript(storedWork, services.dictionary);
    this.queue = new UtteranceQueue(this.script, services.speechSynthesizer, {
      onUtteranceStart: utterance => this.position.enterSentence(utterance),
      onProgress: offset => this.position.advanceTo(offset),
      onUtteranceEnd: (utterance, next) => this.handleUtteranceEnd(utterance, next),
      onEnd: outcome => this.handleSpeechEnd(outcome),
      canPrefetch: utterance => !this.sleepTimer.isDue(utterance.start),
    });
    this.sleepTimer = new SleepTimerController({
      store,
      services,
      workId: options.work.id,
      index: storedWork.index,
      onExpire: () => this.stopSpeech('timerExpired'),
    });
    this.unsubscribeFunctions = [
      services.mediaSession.subscribe(event => this.handleMediaEvent(event)),
      this.subscribeToStore(),
    ];
    this.play();
  }

  /** Starts at the beginning of the current sentence, since Android cannot pause within one. */
  play(): void {
    const { store } = this.options;
    this.isInterrupted = false;
    store.dispatch(setIsSampleSpeaking(false));
    if (!selectListening(store.getState()).sleepTimer) {
      this.sleepTimer.setTimer(this.sleepTimerSetting, this.position.getOffset());
    }
    store.dispatch(setPlaybackStatus('playing'));
    this.sleepTimer.resume();
    this.updateNowPlaying(true).then(
      () => this.restartSpeech(),
      () => this.stopSpeech('failed'),
    );
  }

  pause(): void {
    this.isInterrupted = false;
    if (this.isPlaying()) {
      this.stopSpeech('paused');
    }
  }

  seek(offset: number): void {
    this.position.resetTo(offset);
    this.sleepTimer.updateChapter(offset);
    if (offset >= this.options.storedWork.index.bodyEnd) {
      // Looking at the colophon must not count as having heard the work to its end.
      this.pause();
    }
    this.restartSpeech();
  }

  async skip(direction: 'previous' | 'next'): Promise<void> {
    try {
      const current = await this.script.findUtterance(this.position.getOffset());
      const target = await (direction === 'next'
        ? this.script.findUtterance(current?.end ?? Infinity)
        : this.script.findPreviousUtterance(current?.start ?? this.position.getOffset()));
      if (target && !this.isDisposed) {
        this.seek(target.start);
        this.position.enterSentence(target);
      }
    } catch {
      this.stopSpeech('failed');
    }
  }

  setSleepTimer(setting: SleepTimerSetting): void {
    this.sleepTimerSetting = setting;
    this.sleepTimer.setTimer(setting, this.position.getOffset());
    if (this.isPlaying()) {
      this.sleepTimer.resume();
    }
  }

  /** Returns the offset that it has moved to, or null if no timer has been set. */
  returnToTimerStart(): number | null {
    const offset = this.sleepTimer.getReturnOffset();
    if (offset !== null) {
      this.sleepTimer.clearReturnOffset();
      this.seek(offset);
      if (!this.isPlaying()) {
        this.stopSpeech('paused');
      }
    }
    return offset;
  }

  dispose(): void {
    if (!this.isDisposed) {
      this.isDisposed = true;
      this.unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      this.cancelRestart?.();
      this.queue.stop();
      this.position.resetTo(0);
      this.sleepTimer.setTimer('off', 0);
      this.options.services.mediaSession.setNowPlaying(null).catch(() => undefined);
    }
  }

  private isPlaying(): boolean {
    return !this.isDisposed && selectIsSpeaking(this.options.store.getState());
  }

  private getVoiceSettings() {
    const state = this.options.store.getState();
    return { voiceId: selectVoice(state)?.id, rate: selectPreferences(state).speechRate };
  }

  private subscribeToStore(): () => void {
    const { store, services } = this.options;
    let settings = this.getVoiceSettings();
    return store.subscribe(() => {
      const { mode, isSampleSpeaking } = selectListening(store.getState());
      const { voiceId, rate } = this.getVoiceSettings();
      if (mode !== 'readAloud') {
        this.dispose();
      } else if (isSampleSpeaking) {
        this.pause();
      } else if (voiceId !== settings.voiceId || rate !== settings.rate) {
        settings = { voiceId, rate };
        this.cancelRestart?.();
        this.cancelRestart = services.clock.startTimer(
          () => this.restartSpeech(),
          SETTINGS_DEBOUNCE_MS,
        );
      }
    });
  }

  private updateNowPlaying(isPlaying: boolean): Promise<void> {
    const { work, services } = this.options;
    return services.mediaSession.setNowPlaying({
      title: work.title,
      author: work.authorName,
      isPlaying,
    });
  }

  private restartSpeech(): void {
    this.cancelRestart?.();
    if (!this.isPlaying()) {
      return;
    }
    const { voiceId, rate } = this.getVoiceSettings();
    if (voiceId) {
      this.queue.start(this.position.getOffset(), { voiceId, rate });
    } else {
      this.stopSpeech('failed');
    }
  }

  private stopSpeech(status: PlaybackStatus): void {
    if (!this.isDisposed) {
      this.queue.stop();
      this.options.store.dispatch(setPlaybackStatus(status));
      this.sleepTimer.pause();
      // Speech has stopped whether or not the lock screen shows it.
      this.updateNowPlaying(false).catch(() => undefined);
    }
  }

  private handleUtteranceEnd(utterance: Utterance, next: Utterance | null): void {
    this.position.completeSentence(utterance);
    if (next && this.sleepTimer.isDue(next.start)) {
      this.position.enterSentence(next);
      this.sleepTimer.expire();
    }
  }

  private handleSpeechEnd(outcome: SpeechOutcome): void {
    if (outcome === 'finished') {
      this.options.store.dispatch(setListeningMode('idle'));
      this.options.onWorkEnd();
    } else {
      this.isInterrupted = outcome === 'interrupted';
      this.stopSpeech(this.isInterrupted ? 'paused' : 'failed');
    }
  }

  private handleMediaEvent(event: MediaEvent): void {
    if (event === 'previous' || event === 'next') {
      void this.skip(event);
    } else if (event === 'stop') {
      this.options.store.dispatch(setListeningMode('idle'));
    } else if (event === 'pause' || event === 'headphonesDisconnected') {
      this.pause();
    } else if (event === 'interruptionBegan' && this.isPlaying()) {
      this.stopSpeech('paused');
      this.isInterrupted = true;
    } else if (
      !this.isPlaying() &&
      (event === 'play' || (event === 'interruptionEnded' && this.isInterrupted))
    ) {
      this.play();
    }
  }
}
