import { at, held, mix, struck } from './voices.mjs';

// A phone's speaker carries best from 0.7 to 4 kHz, so the notes sit high.
const G5 = 783.99;
const A5 = 880;
const C6 = 1046.5;
const D6 = 1174.66;
const E6 = 1318.51;
const G6 = 1567.98;
const C7 = 2093;

const handbell = hz =>
  struck(hz, [
    [1, 1, 0.5],
    [1.004, 0.2, 0.6],
    [2, 0.45, 0.3],
    [2.4, 0.25, 0.2],
    [3, 0.15, 0.12],
  ]);

const chimeBar = hz =>
  struck(hz, [
    [1, 1, 0.32],
    [2.76, 0.12, 0.08],
  ]);

const woodBar = hz =>
  struck(hz, [
    [1, 1, 0.14],
    [3.93, 0.25, 0.03],
  ]);

const trill = seconds =>
  held({
    hz: 2350,
    seconds,
    harmonics: [1, 0.04],
    vibrato: { rateHz: 34, depthHz: 130 },
  });

const pip = held({ hz: A5, seconds: 0.11, harmonics: [1, 0, 0.3] });

const horn = (hz, seconds) =>
  held({
    hz,
    seconds,
    harmonics: [1, 0.6, 0.3, 0.12, 0.05],
    vibrato: { rateHz: 5.5, depthHz: 5 },
  });

export const SCORES = {
  bell: handbell(D6),
  chime: mix(chimeBar(C7), at(0.17, chimeBar(G6)), at(0.34, chimeBar(E6))),
  marimba: mix(
    woodBar(G5),
    at(0.14, woodBar(C6)),
    at(0.28, woodBar(A5)),
    at(0.42, woodBar(D6)),
  ),
  gong: struck(370, [
    [1, 0.4, 0.9],
    [2.01, 1, 0.8],
    [2.025, 0.35, 0.9],
    [2.94, 0.6, 0.65],
    [4.13, 0.35, 0.5],
    [5.43, 0.2, 0.35],
    [6.79, 0.12, 0.2],
  ]),
  whistle: mix(trill(0.17), at(0.24, trill(0.45))),
  pulse: mix(pip, at(0.18, pip), at(0.36, pip), at(0.54, pip)),
  rise: held({ hz: G5, endHz: C7, seconds: 0.6, harmonics: [1, 0.2] }),
  fanfare: mix(
    horn(G5, 0.14),
    at(0.15, horn(C6, 0.14)),
    at(0.3, horn(E6, 0.14)),
    at(0.45, horn(G6, 0.22)),
    at(0.7, horn(E6, 0.12)),
    at(0.83, horn(G6, 0.47)),
  ),
  beep: held({ hz: E6, seconds: 0.12, harmonics: [1, 0.1] }),
};
