import type { FirebaseApp } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import type { ComponentType } from 'react';
import type { UploadLink } from '../domain/callables';
import type { Pack, Receipt } from '../domain/packs';

export type Unsubscribe = () => void;

export interface RecorderTick {
  /** Time recorded into the current file. */
  elapsedMs: number;
  /** From -160, digital silence, to 0. */
  levelDb: number;
}

/** Files go by bare name everywhere: iOS moves the app's folder at each update. */
export interface Recorder {
  /** Ticks about ten times a second. Rejects if it cannot start. */
  start(file: string, onTick: (tick: RecorderTick) => void): Promise<void>;
  /** Resolves once the file is finished. Does nothing when not recording. */
  stop(): Promise<void>;
}

export type AudioSource = { file: string } | { url: string };

interface PlayOptions {
  fromMs: number;
  onProgress(positionMs: number): void;
  onEnd(): void;
}

export interface Player {
  /** Replaces whatever is playing. Resolves once sound has started. */
  play(source: AudioSource, options: PlayOptions): Promise<void>;
  /** Does nothing when not playing. */
  stop(): Promise<void>;
}

interface UploadOptions {
  signal: AbortSignal;
  onProgress(sentBytes: number): void;
}

export interface AudioFiles {
  /** 0 for a file that does not exist. */
  size(file: string): Promise<number>;
  read(file: string): Promise<Uint8Array>;
  /** Does nothing for a file that does not exist. */
  remove(file: string): Promise<void>;
  /** Gives the HTTP status. Rejects with no network, with no file, or on abort. */
  upload(
    file: string,
    link: UploadLink,
    options: UploadOptions,
  ): Promise<number>;
}

export interface Microphone {
  /** Never prompts. */
  isAllowed(): Promise<boolean>;
  /** Prompts if the system still lets the app ask. */
  request(): Promise<boolean>;
  openSettings(): Promise<void>;
}

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}

export interface DatePickerProps {
  /** Names the control for screen readers. The app draws the visible label and the frame. */
  label: string;
  /** A calendar day, `YYYY-MM-DD`. */
  value: string;
  onChange(day: string): void;
}

export interface Device {
  recorder: Recorder;
  player: Player;
  files: AudioFiles;
  microphone: Microphone;
  openStore(name: string): KeyValueStore;
  /** A hint, false only when the system is sure. Also reports the state at first. */
  onConnectivity(listener: (connected: boolean) => void): Unsubscribe;
  /** False as soon as the app leaves `active`. */
  onForeground(listener: (active: boolean) => void): Unsubscribe;
  keepAwake(held: boolean): void;
  vibrate(): void;
  copyText(text: string): Promise<void>;
  /** Rejects when no app takes the `mailto:` link. */
  openMail(link: string): Promise<void>;
  hideSplash(): void;
  DatePicker: ComponentType<DatePickerProps>;
}

interface Identity {
  idToken: string;
  rawNonce?: string;
  name: string | null;
}

export interface SignInButtonProps {
  onPress(): void;
}

export interface IdentityProvider {
  /** The provider's branded button, which its store guidelines require. */
  SignInButton: ComponentType<SignInButtonProps>;
  /** Null when the user cancels. */
  signIn(): Promise<Identity | null>;
}

export interface AppleIdentityProvider extends IdentityProvider {
  /** Asks for a fresh authorisation and revokes it. False when the user cancels. */
  revoke(firebaseIdToken: string): Promise<boolean>;
}

export interface Offer {
  pack: Pack;
  /** As the store writes it, with its currency. */
  price: string;
}

export interface Billing {
  offers(): Promise<Offer[]>;
  /** Ties the purchase to the profile's `id`. Null when the user cancels. */
  purchase(pack: Pack, profileId: string): Promise<Receipt | null>;
  unfinished(): Promise<Receipt[]>;
  /** Safe to repeat. */
  finish(receipt: Receipt): Promise<void>;
}

/** All that an entry point hands to `<App>`. */
export interface Services {
  firebase: { app: FirebaseApp; auth: Auth };
  device: Device;
  identity: { google: IdentityProvider; apple?: AppleIdentityProvider };
  billing?: Billing;
}
