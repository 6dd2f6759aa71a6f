// Every operation treats the loop as circular, so the result has no seam to hide.
import type { Random } from '../random/createRandom';
import { type AudioLoop, LOOP_SAMPLE_RATE } from './types';

/** The filter's parameters are constant within a block. */
const BLOCK_LENGTH = 200;
/** Long enough for the filter state at the end of the loop to be reached before sample 0. */
const WARM_UP_LENGTH = 20 * BLOCK_LENGTH;
/** A decaying event ends after this many time constants, at -43 dB. */
const DECAY_COUNT = 5;
const SOFT_CLIP_THRESHOLD = 0.6;

interface NoiseBand {
  frequencyHz: number;
  gain: number;
}

export interface Impulse {
  startIndex: number;
  amplitude: number;
  decayMs: number;
}

/** Returns a smooth random function of the loop phase (0 to 1), with values from 0 to 1. */
export function createModulator(random: Random, cycleCounts: number[]): (phase: number) => number {
  const waves = cycleCounts.map(cycleCount => ({ cycleCount, shift: random() }));
  return phase => {
    let sum = 0;
    for (const { cycleCount, shift } of waves) {
      sum += Math.sin(2 * Math.PI * (phase * cycleCount + shift));
    }
    return 0.5 + sum / (2 * waves.length);
  };
}

/** Adds noise, band-passed by a state-variable filter. frequencyHz must stay below 4000. */
export function addNoiseBand(
  loop: AudioLoop,
  noise: Float32Array,
  { quality, getBand }: { quality: number; getBand(phase: number): NoiseBand },
): void {
  const damping = 1 / quality;
  let lowPass = 0;
  let bandPass = 0;
  for (let position = -WARM_UP_LENGTH; position < loop.length; position += BLOCK_LENGTH) {
    const start = (position + loop.length) % loop.length;
    const end = Math.min(start + BLOCK_LENGTH, loop.length);
    const band = getBand(start / loop.length);
    const coefficient = 2 * Math.sin((Math.PI * band.frequencyHz) / LOOP_SAMPLE_RATE);
    const gain = position < 0 ? 0 : band.gain;
    for (let index = start; index < end; index++) {
      lowPass += coefficient * bandPass;
      bandPass += coefficient * (noise[index] - lowPass - damping * bandPass);
      loop[index] += gain * bandPass;
    }
  }
}

function addDecay(loop: AudioLoop, impulse: Impulse, getSample: (age: number) => number): void {
  const decayLength = (impulse.decayMs * LOOP_SAMPLE_RATE) / 1000;
  const decayFactor = Math.exp(-1 / decayLength);
  let { amplitude } = impulse;
  for (let age = 0; age < decayLength * DECAY_COUNT; age++) {
    loop[(impulse.startIndex + age) % loop.length] += amplitude * getSample(age);
    amplitude *= decayFactor;
  }
}

/** Adds a decaying burst of noise: a drop's impact or a crackle. */
export function addBurst(loop: AudioLoop, impulse: Impulse, random: Random): void {
  addDecay(loop, impulse, () => 2 * random() - 1);
}

/** Adds a decaying tone whose pitch rises, as an air bubble's does in water. */
export function addBubble(loop: AudioLoop, impulse: Impulse, frequencyHz: number): void {
  const phaseStep = (2 * Math.PI * frequencyHz) / LOOP_SAMPLE_RATE;
  const pitchRise = 50 / (impulse.decayMs * LOOP_SAMPLE_RATE);
  addDecay(loop, impulse, age => Math.sin(phaseStep * age * (1 + pitchRise * age)));
}

/** Scales the loop to targetRms and rounds off the peaks that would clip. */
export function normalizeLoop(loop: AudioLoop, targetRms: number): void {
  let energy = 0;
  for (let index = 0; index < loop.length; index++) {
    energy += loop[index] * loop[index];
  }
  const gain = targetRms / Math.sqrt(energy / loop.length);
  const headroom = 1 - SOFT_CLIP_THRESHOLD;
  for (let index = 0; index < loop.length; index++) {
    const sample = loop[index] * gain;
    const excess = (sample < 0 ? -sample : sample) - SOFT_CLIP_THRESHOLD;
    loop[index] =
      excess > 0
        ? Math.sign(sample) * (SOFT_CLIP_THRESHOLD + headroom * Math.tanh(excess / headroom))
        : sample;
  }
}
