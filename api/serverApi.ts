import type {
  AssetPage,
  Batch,
  BatchReply,
  Changes,
  Config,
  Credentials,
  EntryPage,
  History,
  PageRequest,
  ServerStatus,
  Session,
  SsoExchange,
  SsoStart,
  TransitionReply,
  TransitionRequest,
} from '@/models/protocol';
import type { MediaItem } from '@/models/values';

/** The calls that need a token. Every failure is an `ApiError`. */
export interface SessionApi {
  /** `DELETE /v1/sessions/current` */
  signOut(): Promise<void>;
  /** `GET /v1/config` */
  config(): Promise<Config>;
  /** `GET /v1/assets` */
  assets(page: PageRequest): Promise<AssetPage>;
  /** `GET /v1/changes` */
  changes(page: PageRequest): Promise<Changes>;
  /** `GET /v1/applications/:id/older-entries`: those past `keepDays`, newest first. */
  olderEntries(applicationId: string, page: PageRequest): Promise<EntryPage>;
  /** `POST /v1/entries` */
  sendEntries(batch: Batch): Promise<BatchReply>;
  /** `POST /v1/entries/:id/transitions` */
  transition(entryId: string, request: TransitionRequest): Promise<TransitionReply>;
  /** `GET /v1/entries/:id/history` */
  history(entryId: string): Promise<History>;
  /** `POST /v1/uploads`. Repeating it keeps what was already uploaded. */
  beginUpload(file: MediaItem): Promise<void>;
  /** `HEAD /v1/uploads/:key`: the bytes held so far, or null for an unknown upload. */
  uploadOffset(remoteKey: string): Promise<number | null>;
  /** `PATCH /v1/uploads/:key`: gives the new offset; a wrong one is refused with 409. */
  uploadPiece(remoteKey: string, offset: number, piece: Uint8Array): Promise<number>;
  /** `GET /v1/media/:key` with a `Range`. */
  mediaPiece(remoteKey: string, offset: number, length: number): Promise<Uint8Array>;
}

/** All that the app knows of a server. Every failure is an `ApiError`. */
export interface ServerApi {
  /** `GET /` */
  status(): Promise<ServerStatus>;
  /** `POST /v1/sessions` */
  signIn(credentials: Credentials): Promise<Session>;
  /** The address of `GET /sso/start`, for the system browser. */
  ssoAddress(start: SsoStart): string;
  /** `POST /v1/sessions/sso` */
  signInWithCode(exchange: SsoExchange): Promise<Session>;
  /** Calls under one token. `signal` cancels those in flight and refuses later ones. */
  session(token: string, signal?: AbortSignal): SessionApi;
}

export type ServerAt = (baseUrl: string) => ServerApi;
