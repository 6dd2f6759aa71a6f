import type { AudioBufferSourceNode, GainNode } from 'react-native-audio-api';
import { LOOP_SAMPLE_RATE } from '../lib/ambient/types';
import type { AudioPlayer } from '../services/AudioPlayer';
import { getAudioContext, requestOutputState } from './audioOutput';

const FADE_TIME_CONSTANT_SECONDS = 0.25;

export function createAudioPlayer(): AudioPlayer {
  let nodes: { source: AudioBufferSourceNode; amplifier: GainNode } | null = null;
  let targetGain = 0;

  function fadeToTargetGain(): void {
    nodes?.amplifier.gain.setTargetAtTime(
      targetGain,
      getAudioContext().currentTime,
      FADE_TIME_CONSTANT_SECONDS,
    );
  }

  function disconnectNodes(): void {
    nodes?.source.stop();
    nodes?.amplifier.disconnect();
    nodes = null;
  }

  return {
    async playLoop(loop) {
      await requestOutputState('ambient', 'running');
      disconnectNodes();
      const context = getAudioContext();
      const buffer = context.createBuffer(1, loop.length, LOOP_SAMPLE_RATE);
      buffer.copyToChannel(loop, 0);
      const source = context.createBufferSource();
      source.buffer = buffer;
      source.loop = true;
      const amplifier = context.createGain();
      amplifier.gain.value = 0;
      source.connect(amplifier);
      amplifier.connect(context.destination);
      source.start();
      nodes = { source, amplifier };
      fadeToTargetGain();
    },
    setGain(gain) {
      targetGain = gain;
      fadeToTargetGain();
    },
    stopLoop() {
      disconnectNodes();
      return requestOutputState('ambient', 'released');
    },
  };
}
