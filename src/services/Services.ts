import type { ComponentType } from 'react';
import type { SoundId } from '../constants/tones';
import type { OutgoingFile } from '../types/sharing';
import type { Notifier } from './Notifier';

export interface Clock {
  now(): number;
  /** Calls back once after the delay. Returns a function that cancels it. */
  after(delayMs: number, callback: () => void): () => void;
  uses24Hours(): boolean;
  /** The phone's time zone, once it has changed since the process began. */
  zoneMovedTo(): string | null;
}

export interface Lifecycle {
  isForeground(): boolean;
  /** Returns a function that stops listening. */
  onChange(listener: () => void): () => void;
}

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Speaker {
  /** Plays from the start, over any music and other tones. Never throws. */
  play(sound: SoundId): void;
}

export interface Haptics {
  vibrate(): void;
}

export interface Display {
  keepAwake(awake: boolean): void;
}

export interface Links {
  /** What comes between the number and `body=` in an `sms:` link. */
  smsBodySeparator: '?' | '&';
  /** Rejects when no app can open the link. */
  open(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface PickedFile {
  /** Null when the file's provider doesn't tell. */
  sizeBytes: number | null;
  readText(): Promise<string>;
}

export interface Files {
  /** Resolves to null when the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** Opens the mail composer with the file attached. Cancelling counts as opened. */
  mail(file: OutgoingFile): Promise<'opened' | 'noAccount'>;
  offerInShareSheet(file: OutgoingFile): Promise<void>;
}

export interface Contact {
  name: string;
  phones: ContactAddress[];
  emails: ContactAddress[];
}

export interface ContactAddress {
  label: string;
  value: string;
}

/** `askable` can still show the system's prompt; `blocked` needs the phone's Settings. */
export type PermissionState = 'granted' | 'askable' | 'blocked';

export interface Contacts {
  access(): Promise<PermissionState>;
  requestAccess(): Promise<PermissionState>;
  /** Needs access. Resolves to null when the user cancels. */
  pick(): Promise<Contact | null>;
}

export interface DateTimeInputProps {
  /** The control's accessible name. */
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`; null while unset. */
  value: string | null;
  /** The value as the app words it, for inputs that draw their own text. */
  text: string;
  onChange(value: string | null): void;
}

/** Everything the app needs from the device. An entry point hands these in. */
export interface Services {
  clock: Clock;
  lifecycle: Lifecycle;
  storage: KeyValueStorage;
  notifier: Notifier;
  speaker: Speaker;
  haptics: Haptics;
  display: Display;
  links: Links;
  files: Files;
  contacts: Contacts;
  /** Fills the outlined box that the form draws around it. */
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
