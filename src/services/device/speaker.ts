import Sound from 'react-native-sound';
import { SOUND_IDS, type SoundId } from '../../constants/tones';
import type { Speaker } from '../Services';

// A player that failed to load ignores every call, so it needs no handling.
const load = (id: SoundId) =>
  new Promise<Sound>(resolve => {
    const player: Sound = new Sound(`${id}.wav`, Sound.MAIN_BUNDLE, () =>
      resolve(player),
    );
  });

export const createSpeaker = (): Speaker => {
  // Mixing must be on before anything loads, or the user's music stops.
  Sound.setCategory('Playback', true);
  const players = new Map(SOUND_IDS.map(id => [id, load(id)]));

  return {
    play: id => {
      // A tone that is still sounding doesn't restart unless it is stopped.
      players.get(id)?.then(player => player.stop(() => player.play()));
    },
  };
};
