// A voice maps seconds since its start to an amplitude.

const sine = cycles => Math.sin(2 * Math.PI * cycles);

/** Rises smoothly from 0 to 1, since a sudden edge is heard as a click. */
export const ramp = (time, seconds) =>
  Math.sin((Math.PI / 2) * Math.min(1, Math.max(0, time / seconds))) ** 2;

const gate = (time, seconds) => ramp(time, 0.008) * ramp(seconds - time, 0.03);

export const mix =
  (...voices) =>
  time =>
    voices.reduce((sum, voice) => sum + voice(time), 0);

export const at = (start, voice) => time =>
  time < start ? 0 : voice(time - start);

/** Something hit. Each partial is [ratio to `hz`, level, decay in seconds]. */
export const struck = (hz, partials) =>
  mix(
    ...partials.map(
      ([ratio, level, decay]) =>
        time =>
          level *
          ramp(time, 0.003) *
          Math.exp(-time / decay) *
          sine(hz * ratio * time),
    ),
  );

/** A sustained note, which may glide to `endHz` and waver by `vibrato`. */
export const held =
  ({ hz, endHz = hz, seconds, harmonics, vibrato }) =>
  time => {
    const glide = ((endHz - hz) * time ** 2) / (2 * seconds);
    const waver = vibrato
      ? (vibrato.depthHz * sine(vibrato.rateHz * time)) /
        (2 * Math.PI * vibrato.rateHz)
      : 0;
    const cycles = hz * time + glide + waver;
    const wave = harmonics.reduce(
      (sum, level, index) => sum + level * sine((index + 1) * cycles),
      0,
    );
    return gate(time, seconds) * wave;
  };
