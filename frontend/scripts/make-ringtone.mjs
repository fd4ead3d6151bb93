// Remakes the sounds of a ride request. Run with `node frontend/scripts/make-ringtone.mjs`.
import { Buffer } from 'node:buffer';
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE = 16_000;
const SECONDS = 3;
// iOS plays its usual sound in place of one that lasts 30 seconds or more.
const PUSH_SECONDS = 29.5;
const NOTE_SECONDS = 0.7;
const NOTE_GAP_SECONDS = 0.14;

// A rising chord, high enough to carry over an engine on a phone's small speaker.
const NOTES_HZ = [880, 1108.73, 1318.51, 1760];
const CHIME_STARTS = [0, 1.2];

/** A struck bar, `age` seconds on. It fades to nothing, so that a loop has no click. */
function strike(hertz, age) {
  if (age < 0 || age > NOTE_SECONDS) return 0;
  const loudness = Math.min(1, age / 0.005) * (1 - age / NOTE_SECONDS) ** 3;
  const phase = 2 * Math.PI * hertz * age;
  return loudness * (Math.sin(phase) + 0.3 * Math.sin(2 * phase));
}

const notes = CHIME_STARTS.flatMap((start) =>
  NOTES_HZ.map((hertz, index) => ({ hertz, start: start + index * NOTE_GAP_SECONDS })),
);
const wave = Array.from({ length: SAMPLE_RATE * SECONDS }, (_, index) =>
  notes.reduce((sum, { hertz, start }) => sum + strike(hertz, index / SAMPLE_RATE - start), 0),
);
const peak = wave.reduce((highest, level) => Math.max(highest, Math.abs(level)), 0);

function littleEndian(value, bytes) {
  const buffer = Buffer.alloc(bytes);
  buffer.writeIntLE(value, 0, bytes);
  return buffer;
}

function chunk(name, parts) {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(name), littleEndian(body.length, 4), body]);
}

// 16-bit mono PCM, which iOS and Android both take as a notification's sound.
const format = [
  littleEndian(1, 2), // PCM
  littleEndian(1, 2), // channels
  littleEndian(SAMPLE_RATE, 4),
  littleEndian(SAMPLE_RATE * 2, 4), // bytes a second
  littleEndian(2, 2), // bytes a sample
  littleEndian(16, 2), // bits a sample
];
const samples = wave.map((level) => littleEndian(Math.round((30_000 * level) / peak), 2));

function writeSound(name, seconds) {
  const data = Buffer.alloc(seconds * SAMPLE_RATE * 2, Buffer.concat(samples));
  writeFileSync(
    new URL(`../assets/${name}`, import.meta.url),
    chunk('RIFF', [Buffer.from('WAVE'), chunk('fmt ', format), chunk('data', [data])]),
  );
}

// The app plays the first in a loop. A push's sound is played only once.
writeSound('chime.wav', SECONDS);
writeSound('ride_request.wav', PUSH_SECONDS);
