import { setImmediate as settle } from 'node:timers/promises';
import { SOUND_IDS } from '../../src/constants/tones';
import { createSpeaker } from '../../src/services/device/speaker';

const freshPhone = () => ({
  isMixing: false,
  isMusicPlaying: true,
  loading: [] as (() => void)[],
  heard: [] as string[],
});
let mockPhone = freshPhone();

// Like the library, it ignores calls until loaded, and `play` while playing.
jest.mock(
  'react-native-sound',
  () =>
    class {
      static setCategory(category: string, mix: boolean) {
        mockPhone.isMixing = category === 'Playback' && mix;
      }

      file: string;
      state = 'loading';

      constructor(file: string, _folder: string, onLoad: () => void) {
        this.file = file;
        mockPhone.isMusicPlaying &&= mockPhone.isMixing;
        mockPhone.loading.push(() => {
          this.state = 'ready';
          onLoad();
        });
      }

      stop(onStop: () => void) {
        if (this.state !== 'loading') {
          this.state = 'ready';
          onStop();
        }
      }

      play() {
        if (this.state === 'ready') {
          this.state = 'playing';
          mockPhone.heard.push(this.file);
        }
      }
    },
);

const finishLoading = () => {
  mockPhone.loading.forEach(finish => finish());
  return settle();
};

beforeEach(() => {
  mockPhone = freshPhone();
});

test("every sound is preloaded without stopping the user's music", () => {
  createSpeaker();
  expect(mockPhone.loading).toHaveLength(SOUND_IDS.length);
  expect(mockPhone.isMusicPlaying).toBe(true);
});

test('a tone asked for while it loads plays once it has loaded', async () => {
  createSpeaker().play('gong');
  await settle();
  await finishLoading();
  expect(mockPhone.heard).toEqual(['gong.wav']);
});

test('a tone that is still playing starts again', async () => {
  const speaker = createSpeaker();
  await finishLoading();
  speaker.play('bell');
  speaker.play('beep');
  speaker.play('bell');
  await settle();
  expect(mockPhone.heard).toEqual(['bell.wav', 'beep.wav', 'bell.wav']);
});
