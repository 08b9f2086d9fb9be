import { join } from 'node:path';
import { ROOT } from '../shell';

export const FOLDER = join(ROOT, 'mobile/assets/sounds');

const SAMPLES_PER_SECOND = 16_000;
const FULL_SCALE = 32_767;
const HEADROOM = 0.95;
const STRIKE_SECONDS = 0.004;

interface Note {
  hertz: number;
  atSeconds: number;
}

interface Tune {
  seconds: number;
  /** How long a note takes to fall to about a third of its strength. */
  ringSeconds: number;
  notes: Note[];
}

/** Pitched where a small speaker is loudest. The names are also Android resources: no hyphens. */
export const TUNES: Record<string, Tune> = {
  money_in: {
    seconds: 0.7,
    ringSeconds: 0.12,
    notes: [
      { hertz: 1047, atSeconds: 0 },
      { hertz: 1319, atSeconds: 0.09 },
      { hertz: 2093, atSeconds: 0.18 },
    ],
  },
  trouble: {
    seconds: 0.7,
    ringSeconds: 0.1,
    notes: [
      { hertz: 740, atSeconds: 0 },
      { hertz: 523, atSeconds: 0.25 },
    ],
  },
};

/** A struck bar: its note, and a quieter octave above. */
function strike({ hertz, atSeconds }: Note, ringSeconds: number, now: number): number {
  const age = now - atSeconds;
  if (age < 0) return 0;
  const turn = 2 * Math.PI * hertz * age;
  const strength = Math.min(1, age / STRIKE_SECONDS) * Math.exp(-age / ringSeconds);
  return strength * (Math.sin(turn) + 0.3 * Math.sin(2 * turn));
}

/** 16-bit mono PCM, which both platforms also accept as a notification's sound. */
export function wavOf({ seconds, ringSeconds, notes }: Tune): Buffer {
  const levels = Array.from({ length: Math.round(seconds * SAMPLES_PER_SECOND) }, (_, at) =>
    notes.reduce((sum, note) => sum + strike(note, ringSeconds, at / SAMPLES_PER_SECOND), 0),
  );
  const gain = (FULL_SCALE * HEADROOM) / Math.max(...levels.map(Math.abs));
  const samples = Buffer.alloc(levels.length * 2);
  levels.forEach((level, at) => samples.writeInt16LE(Math.round(level * gain), at * 2));

  const format = Buffer.alloc(16);
  format.writeUInt16LE(1, 0); // PCM
  format.writeUInt16LE(1, 2); // Channels
  format.writeUInt32LE(SAMPLES_PER_SECOND, 4);
  format.writeUInt32LE(SAMPLES_PER_SECOND * 2, 8); // Bytes a second
  format.writeUInt16LE(2, 12); // Bytes a sample
  format.writeUInt16LE(16, 14); // Bits a sample
  return chunk('RIFF', Buffer.from('WAVE'), chunk('fmt ', format), chunk('data', samples));
}

function chunk(name: string, ...parts: Buffer[]): Buffer {
  const content = Buffer.concat(parts);
  const size = Buffer.alloc(4);
  size.writeUInt32LE(content.length);
  return Buffer.concat([Buffer.from(name), size, content]);
}
