import type { Crop, Pixels, Size } from '@mistmark/domain';

// What each service's native file and its .web.ts form both provide.

export type Entry = [key: string, value: string];

export interface KeyValueStorage {
  readAll(prefix: string): Promise<Entry[]>;
  writeAll(entries: Entry[]): Promise<void>;
}

export interface TokenVault {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** One account's photos, by name. A name outlives an app update; an absolute path does not. */
export interface PhotoFiles {
  keep(name: string, fromUri: string): Promise<void>;
  keepBytes(name: string, bytes: ArrayBuffer): Promise<void>;
  /** Null when the photo is not on this device. */
  uriOf(name: string): Promise<string | null>;
  asFormPart(name: string): Promise<Blob | null>;
  remove(name: string): Promise<void>;
}

export interface Photo extends Size {
  uri: string;
}

export interface PhotoEditor {
  /** The photo as a person sees it, whatever its EXIF rotation. Rejects a file that is no image. */
  upright(uri: string): Promise<Photo>;
  /** The crop at the size that is measured, as a picture and as pixels. */
  cutOut(photo: Photo, crop: Crop): Promise<{ photo: Photo; pixels: Pixels }>;
}

export interface Handover {
  printPage(html: string): Promise<void>;
  /** Null where printing is itself the way to a PDF. */
  sharePage: ((html: string) => Promise<void>) | null;
  shareCsv(fileName: string, csv: string): Promise<void>;
}

export interface StoreClaim {
  /** Whether this window now has the local store to itself. `onLost` says when it no longer does. */
  request(options: { takeOver: boolean; onLost(): void }): Promise<boolean>;
}

export interface Connectivity {
  isOnline(): boolean;
  subscribe(onChange: () => void): () => void;
}
