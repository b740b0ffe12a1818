import { SOUND_IDS, type SoundId } from '../../src/constants/tones';
import type { Speaker } from '../../src/services/Services';
import type { Surroundings } from '../Surroundings';

export const createSpeaker = (surroundings: Surroundings): Speaker => {
  const audio = new AudioContext();
  const buffers = new Map<SoundId, AudioBuffer>();
  SOUND_IDS.forEach(async sound => {
    const file = await fetch(
      new URL(`../../src/assets/tones/${sound}.wav`, import.meta.url).href,
    );
    buffers.set(sound, await audio.decodeAudioData(await file.arrayBuffer()));
  });

  return {
    play(sound) {
      // Before the first click a browser holds sounds back, and would play them all at once later.
      if (navigator.userActivation.hasBeenActive) {
        const source = new AudioBufferSourceNode(audio, {
          buffer: buffers.get(sound),
        });
        source.connect(audio.destination);
        source.start();
        audio.resume();
      }
      surroundings.note(`Tone: ${sound}`);
    },
  };
};
