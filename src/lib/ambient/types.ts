export const AMBIENT_SOUNDS = ['rain', 'stream', 'wind', 'fire'] as const;

export type AmbientSound = (typeof AMBIENT_SOUNDS)[number];

export const LOOP_SAMPLE_RATE = 24000;

/** Mono samples in [-1, 1] at LOOP_SAMPLE_RATE, whose last sample leads into the first. */
export type AudioLoop = Float32Array<ArrayBuffer>;
