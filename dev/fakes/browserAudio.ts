import { LOOP_SAMPLE_RATE } from '../../src/lib/ambient/types';
import type { AudioPlayer } from '../../src/services/AudioPlayer';
import type { SpeakRequest } from './fakeSpeechSynthesizer';

/** Uses the browser's own Japanese voice, except under automation, which needs the fake clock. */
export const speakInBrowser: SpeakRequest = ({ text, rate, onProgress, onEnd }) => {
  const voice = speechSynthesis
    .getVoices()
    .find(({ lang, localService }) => localService && lang.startsWith('ja'));
  if (!voice || navigator.webdriver) {
    return null;
  }
  const utterance = Object.assign(new SpeechSynthesisUtterance(text), { voice, rate });
  utterance.onboundary = event => onProgress?.(event.charIndex);
  utterance.onend = () => onEnd('finished');
  utterance.onerror = () => onEnd('failed');
  speechSynthesis.speak(utterance);
  return () => {
    Object.assign(utterance, { onboundary: null, onend: null, onerror: null });
    speechSynthesis.cancel();
  };
};

export function createBrowserAudioPlayer(): AudioPlayer {
  // The first call starts loading the voices that speakInBrowser needs.
  speechSynthesis.getVoices();
  let output: { context: AudioContext; amplifier: GainNode } | null = null;
  let currentGain = 0;

  async function stopLoop(): Promise<void> {
    void output?.context.close();
    output = null;
  }

  return {
    async playLoop(loop) {
      await stopLoop();
      const context = new AudioContext();
      const buffer = new AudioBuffer({ length: loop.length, sampleRate: LOOP_SAMPLE_RATE });
      buffer.copyToChannel(loop, 0);
      const source = new AudioBufferSourceNode(context, { buffer, loop: true });
      const amplifier = new GainNode(context, { gain: currentGain });
      source.connect(amplifier).connect(context.destination);
      source.start();
      output = { context, amplifier };
    },
    setGain(gain) {
      currentGain = gain;
      output?.amplifier.gain.setValueAtTime(gain, 0);
    },
    stopLoop,
  };
}
