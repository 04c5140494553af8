import type { UploadLink } from '../../domain/callables';
import type { Purchase } from '../../domain/documents';
import type { Receipt } from '../../domain/packs';
import type { Models } from './analysis/models';

export interface AudioStore {
  /** The link writes once, and only a body of exactly `size` bytes. */
  uploadLink(path: string, size: number, expires: number): Promise<UploadLink>;
  playbackLink(path: string, expires: number): Promise<string>;
  /** Null for a file that does not exist. */
  read(path: string): Promise<Uint8Array | null>;
  write(path: string, audio: Uint8Array): Promise<void>;
  /** Does nothing for a folder that does not exist. */
  removeFolder(folder: string): Promise<void>;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  attachments?: { filename: string; content: string }[];
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** A store's own account of a purchase. */
export interface Sale {
  /** Unique within the store. */
  id: string;
  productId: string;
  quantity: number;
  /** The profile `id` that the phone gave the store when it paid. */
  profileId: string | null;
  status: Purchase['status'];
}

export interface ReceiptVerifier {
  /** Null when the store knows no such sale of this app. Rejects when it cannot say. */
  lookUp(receipt: Receipt): Promise<Sale | null>;
}

/** All that an entry point hands to `createFunctions`. */
export interface Parts {
  models: Models;
  audio: AudioStore;
  mailer: Mailer;
  /** Only the stores that are configured. */
  stores: Partial<Record<Receipt['store'], ReceiptVerifier>>;
}
