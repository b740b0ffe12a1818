import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { Display } from '../Services';

export const display: Display = {
  keepAwake: awake => (awake ? activateKeepAwake() : deactivateKeepAwake()),
};
