import type { Task } from '../async/task';
import { createRandom, type Random } from '../random/createRandom';
import {
  addBubble,
  addBurst,
  addNoiseBand,
  createModulator,
  type Impulse,
  normalizeLoop,
} from './signal';
import { type AmbientSound, type AudioLoop, LOOP_SAMPLE_RATE } from './types';

const LOOP_SECONDS = 20;
const TARGET_RMS = 0.12;
const SEED = 1;

interface Synthesis {
  loop: AudioLoop;
  noise: Float32Array;
  random: Random;
}

type Layer = (synthesis: Synthesis) => void;

interface BandOptions {
  /** The centre frequency at the weakest and the strongest point of the modulation. */
  frequencyHz: [number, number];
  gain: [number, number];
  quality: number;
  /** The modulation is a sum of sines with these numbers of cycles per loop. */
  cycleCounts: number[];
}

interface ImpulseOptions {
  countPerSecond: number;
  maxAmplitude: number;
  decayMs: [number, number];
}

function interpolate([from, to]: [number, number], fraction: number): number {
  return from + (to - from) * fraction;
}

function createBandLayer({ frequencyHz, gain, quality, cycleCounts }: BandOptions): Layer {
  return ({ loop, noise, random }) => {
    const getStrength = createModulator(random, cycleCounts);
    addNoiseBand(loop, noise, {
      quality,
      getBand(phase) {
        const strength = getStrength(phase);
        return {
          frequencyHz: interpolate(frequencyHz, strength),
          gain: interpolate(gain, strength),
        };
      },
    });
  };
}

function createImpulses({ loop, random }: Synthesis, options: ImpulseOptions): Impulse[] {
  return Array.from({ length: options.countPerSecond * LOOP_SECONDS }, () => ({
    startIndex: Math.floor(random() * loop.length),
    // Most events are distant and quiet.
    amplitude: options.maxAmplitude * random() ** 3,
    decayMs: interpolate(options.decayMs, random()),
  }));
}

function createBurstLayer(options: ImpulseOptions): Layer {
  return synthesis =>
    createImpulses(synthesis, options).forEach(impulse =>
      addBurst(synthesis.loop, impulse, synthesis.random),
    );
}

function createBubbleLayer(options: ImpulseOptions, frequencyHz: [number, number]): Layer {
  return synthesis =>
    createImpulses(synthesis, options).forEach(impulse =>
      addBubble(synthesis.loop, impulse, interpolate(frequencyHz, synthesis.random() ** 2)),
    );
}

const LAYERS: Record<AmbientSound, Layer[]> = {
  rain: [
    createBandLayer({
      frequencyHz: [1900, 2300],
      gain: [0.3, 0.4],
      quality: 0.8,
      cycleCounts: [2, 5],
    }),
    createBandLayer({ frequencyHz: [300, 380], gain: [0.4, 0.5], quality: 0.7, cycleCounts: [3] }),
    createBurstLayer({ countPerSecond: 70, maxAmplitude: 0.7, decayMs: [0.4, 1.6] }),
    createBubbleLayer({ countPerSecond: 5, maxAmplitude: 0.25, decayMs: [2, 5] }, [1400, 3200]),
  ],
  stream: [
    createBandLayer({
      frequencyHz: [600, 1300],
      gain: [0.15, 0.3],
      quality: 1.1,
      cycleCounts: [37, 71, 113],
    }),
    createBubbleLayer({ countPerSecond: 60, maxAmplitude: 0.4, decayMs: [3, 11] }, [420, 2200]),
  ],
  wind: [
    createBandLayer({
      frequencyHz: [140, 480],
      gain: [0.3, 1],
      quality: 1.4,
      cycleCounts: [2, 3, 7],
    }),
    createBandLayer({ frequencyHz: [450, 950], gain: [0, 0.09], quality: 12, cycleCounts: [1, 4] }),
  ],
  fire: [
    createBandLayer({
      frequencyHz: [90, 220],
      gain: [0.5, 1],
      quality: 0.8,
      cycleCounts: [7, 23, 59],
    }),
    createBurstLayer({ countPerSecond: 26, maxAmplitude: 0.5, decayMs: [0.2, 1.2] }),
    createBurstLayer({ countPerSecond: 2, maxAmplitude: 0.9, decayMs: [2, 7] }),
  ],
};

export function* synthesizeLoop(sound: AmbientSound): Task<AudioLoop> {
  const random = createRandom(SEED);
  const loop = new Float32Array(LOOP_SECONDS * LOOP_SAMPLE_RATE);
  const noise = loop.map(() => 2 * random() - 1);
  for (const [index, addLayer] of LAYERS[sound].entries()) {
    yield index / LAYERS[sound].length;
    addLayer({ loop, noise, random });
  }
  yield 1;
  normalizeLoop(loop, TARGET_RMS);
  return loop;
}
