import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Services } from '../Services';
import { createClock } from './clock';
import { contacts } from './contacts';
import { display } from './display';
import { files } from './files';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { NativeDateTimeInput } from './NativeDateTimeInput';
import { createNotifier } from './notifier/notifier';
import { createSpeaker } from './speaker';

export const createDeviceServices = (): Services => ({
  clock: createClock(),
  lifecycle,
  storage: createAsyncStorage('stagebell'),
  notifier: createNotifier(),
  speaker: createSpeaker(),
  haptics,
  display,
  links,
  files,
  contacts,
  DateTimeInput: NativeDateTimeInput,
});
