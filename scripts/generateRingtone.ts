// Synthesizes the alarm sound: a mantel clock's chime, four phrases of struck bells that loop without a gap.
import { writeFileSync } from "node:fs";

const OUTPUT_PATH = "apps/mobile/modules/alarms/android/src/main/res/raw/mantel_alarm.wav";
const SAMPLE_RATE = 22_050;
const BEAT_SECONDS = 0.2;
const BEATS_PER_PHRASE = 12;
const STRIKE_SECONDS = 1.6;
const ATTACK_SECONDS = 0.004;
const PEAK_AMPLITUDE = 0.92;

/** MIDI note numbers in A major pentatonic, one per beat. The rest of each phrase is silent. */
const PHRASES = [
  [81, 85, 88, 93, 88, 90, 93],
  [90, 88, 85, 88, 83, 85, 88],
  [81, 85, 88, 93, 88, 90, 95],
  [93, 90, 88, 85, 88, 83, 81],
];

const PARTIALS = [
  { ratio: 1, amplitude: 1, decayRate: 4.5 },
  { ratio: 2, amplitude: 0.35, decayRate: 7 },
  { ratio: 2.76, amplitude: 0.18, decayRate: 11 },
  { ratio: 4.07, amplitude: 0.08, decayRate: 18 },
];

function addStrike(samples: Float64Array, note: number, startSeconds: number): void {
  const frequency = 440 * 2 ** ((note - 69) / 12);
  const startIndex = Math.round(startSeconds * SAMPLE_RATE);
  for (let offset = 0; offset < STRIKE_SECONDS * SAMPLE_RATE; offset += 1) {
    const time = offset / SAMPLE_RATE;
    const value = PARTIALS.reduce(
      (sum, { ratio, amplitude, decayRate }) =>
        sum + amplitude * Math.exp(-decayRate * time) * Math.sin(2 * Math.PI * frequency * ratio * time),
      0,
    );
    // The last strike's decay wraps to the start, so the loop has no click.
    const index = (startIndex + offset) % samples.length;
    samples[index] = (samples[index] ?? 0) + value * Math.min(1, time / ATTACK_SECONDS);
  }
}

/** Encodes `samples` as normalized 16-bit mono PCM, which Android and iOS notifications both accept. */
function encodeWav(samples: Float64Array): Buffer {
  const dataLength = samples.length * 2;
  const wav = Buffer.alloc(44 + dataLength);
  wav.write("RIFF", 0);
  wav.writeUInt32LE(36 + dataLength, 4);
  wav.write("WAVEfmt ", 8);
  wav.writeUInt32LE(16, 16); // format chunk length
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // channel count
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * 2, 28); // bytes per second
  wav.writeUInt16LE(2, 32); // bytes per frame
  wav.writeUInt16LE(16, 34); // bits per sample
  wav.write("data", 36);
  wav.writeUInt32LE(dataLength, 40);
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(Math.round((sample / peak) * PEAK_AMPLITUDE * 0x7fff), 44 + index * 2);
  });
  return wav;
}

const samples = new Float64Array(Math.round(PHRASES.length * BEATS_PER_PHRASE * BEAT_SECONDS * SAMPLE_RATE));
PHRASES.forEach((notes, phraseIndex) => {
  notes.forEach((note, beat) =>
    addStrike(samples, note, (phraseIndex * BEATS_PER_PHRASE + beat) * BEAT_SECONDS),
  );
});
writeFileSync(OUTPUT_PATH, encodeWav(samples));
