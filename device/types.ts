import type { LocationValue, MediaKind } from '@/models/values';

type Unsubscribe = () => void;

export interface TextStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export type SqlValue = string | number | null;

/** One SQLite connection. Callers never overlap their calls, on this or any other connection. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  exec(sql: string): Promise<void>;
  /** Runs one statement with `?` parameters and gives its rows, if it has any. */
  query<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface Databases {
  /** How many can exist at once. */
  capacity: number;
  /** Creates it if need be, set up so that a commit is durable. */
  open(profileId: string): Promise<SqlConnection>;
  /** Removes a closed database, if it exists. */
  remove(profileId: string): Promise<void>;
}

/** What the camera gave, in temporary storage. A photo is already upright and compressed. */
export interface Capture {
  kind: MediaKind;
  uri: string;
  mimeType: string;
  sizeBytes: number;
  /** Zero for a photo. */
  durationMs: number;
}

/** One profile's lasting media. Names are relative, and a file is there whole or not at all. */
export interface MediaFolder {
  keep(capture: Capture, name: string): Promise<void>;
  /** Stores the pieces that `nextPiece` gives, until it gives null. */
  write(name: string, mimeType: string, nextPiece: () => Promise<Uint8Array | null>): Promise<void>;
  /** The result fills its own buffer exactly. */
  read(name: string, offset: number, length: number): Promise<Uint8Array>;
  /** Null if there is no such file. */
  size(name: string): Promise<number | null>;
  /** An address that an image or video view can show. */
  uri(name: string): Promise<string>;
  remove(name: string): Promise<void>;
  removeAll(): Promise<void>;
}

export interface Camera {
  /** Asks for permission if need be, then opens the camera. */
  capture(kind: MediaKind): Promise<Capture | 'cancelled' | 'denied'>;
  /** What the camera took while the system had closed the app. Answers once. */
  recoverCapture(): Promise<Capture | null>;
  /** Erases a capture, unless it has been kept. Never throws. */
  discard(capture: Capture): void;
}

export type LocationFailure = 'denied' | 'switchedOff' | 'timeout';

/** One fresh fix within 10 s of permission. `precise` asks for GPS in place of balanced accuracy. */
export type Locate = (options: { precise: boolean }) => Promise<LocationValue | LocationFailure>;

export interface SignInBrowser {
  /** Where the server sends the browser back to. */
  redirectUri: string;
  /** Gives the address that came back, or null if the user left. In a browser the page is replaced. */
  open(address: string): Promise<string | null>;
  /** The address that came back, where that return started the app. Answers once. */
  takeLaunchRedirect(): Promise<string | null>;
}

/** What the app needs from hardware and the system. */
export interface Device {
  appVersion: string;
  /** The server that the app came from, where it came from one, as a web build does. */
  suggestedAddress: string;
  /** For what is not secret: the server address, the profiles, the theme. */
  settings: TextStore;
  /** For tokens. Keys hold only letters, digits, `.`, `-` and `_`. */
  secrets: TextStore;
  databases: Databases;
  mediaFolder(profileId: string): MediaFolder;
  camera: Camera;
  locate: Locate;
  signInBrowser: SignInBrowser;
  /** Fit for secrets. */
  randomBytes(count: number): Uint8Array;
  sha256Base64(text: string): Promise<string>;
  /** Reports whether there is a network link, soon after the call and then on each change. */
  watchLink(listener: (linked: boolean) => void): Unsubscribe;
  /** Reports each move to and from the foreground. */
  watchForeground(listener: (inForeground: boolean) => void): Unsubscribe;
  /** Null where settings cannot be opened, as in a browser. */
  openSettings: (() => Promise<void>) | null;
  /** A confirmation that can be felt through gloves. */
  vibrate(outcome: 'success' | 'error'): void;
  /** Resolves once no other copy of the app holds the storage; calls `onWait` if one does. */
  claimStorage(onWait: () => void): Promise<void>;
  /** Reports a newer build that is ready, with the way to restart into it. */
  watchUpdates(listener: (restart: () => void) => void): Unsubscribe;
}
