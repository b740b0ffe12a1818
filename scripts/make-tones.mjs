import { importConstants, writeProjectFile } from './project.mjs';
import { SCORES } from './tones/scores.mjs';
import { ramp } from './tones/voices.mjs';
import { encodeWav } from './tones/wav.mjs';

// Xcode refers to the first folder; Android needs copies among its resources.
const FOLDERS = ['src/assets/tones', 'android/app/src/main/res/raw'];

const SAMPLE_RATE = 44100;
const BEEP_MS = 120;
const FADE_SHARE = 0.1;
const MAX_PEAK = 0.89;
const MAX_RMS = 0.3;

const record = (voice, ms) => {
  const seconds = ms / 1000;
  const length = Math.round(seconds * SAMPLE_RATE);
  return Array.from({ length }, (_, index) => {
    const time = index / SAMPLE_RATE;
    return voice(time) * ramp(seconds - time, seconds * FADE_SHARE);
  });
};

/** As loud as fits, except that held notes must not dwarf the struck ones. */
const level = samples => {
  const peak = samples.reduce((most, x) => Math.max(most, Math.abs(x)), 0);
  const energy = samples.reduce((sum, x) => sum + x * x, 0);
  const rms = Math.sqrt(energy / samples.length);
  const gain = Math.min(MAX_PEAK / peak, MAX_RMS / rms);
  return samples.map(sample => sample * gain);
};

const { SOUND_IDS, TONES } = await importConstants('tones');

for (const id of SOUND_IDS) {
  const ms = id === 'beep' ? BEEP_MS : TONES[id].ms;
  const file = encodeWav(level(record(SCORES[id], ms)), SAMPLE_RATE);
  FOLDERS.forEach(folder => writeProjectFile(`${folder}/${id}.wav`, file));
  console.log(`${id}.wav: ${ms} ms`);
}
