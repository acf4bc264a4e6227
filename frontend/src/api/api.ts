import type {
  AppEndpointName,
  InputOf,
  OutputOf,
  Problem,
  SocketMessage,
} from '@road-inspect/domain';

export interface CallOptions {
  signal?: AbortSignal;
  /** An earlier reply to this call. It is given back if the server has nothing newer. */
  held?: object | undefined;
}

type Call<Name extends AppEndpointName> =
  object extends InputOf<Name>
    ? (input?: InputOf<Name>, options?: CallOptions) => Promise<OutputOf<Name>>
    : (input: InputOf<Name>, options?: CallOptions) => Promise<OutputOf<Name>>;

export type ApiCalls = { [Name in AppEndpointName]: Call<Name> };

export interface LocalPhoto {
  uri: string;
  sizeBytes: number;
}

export interface UploadOptions extends CallOptions {
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface EventSocket {
  send(message: object): void;
  close(): void;
}

export interface SocketListener {
  onMessage(message: SocketMessage): void;
  /** Not called after the app's own `close`. */
  onClose(): void;
}

/** The backend as the app sees it. A call rejects with a `Problem` when refused, or with `Unreachable`. */
export interface Api extends ApiCalls {
  /** Gives the photo's media key. */
  uploadPhoto(photo: LocalPhoto, options?: UploadOptions): Promise<string>;
  openEvents(accessToken: string, listener: SocketListener): EventSocket;
  /** A record's signed URL, made absolute. */
  mediaUrl(signedPath: string): string;
}

/** What an Api needs from the session that it serves, and tells it. */
export interface ApiLink {
  /** Throws once the session has ended. */
  accessToken(): string;
  /** Gives a token newer than the one that was rejected. */
  renewToken(rejected: string): Promise<string>;
  onRefusal(refusal: Problem): void;
  onCall(reply: Promise<unknown>): void;
  /** Gives the error that the call rejects with. */
  onServerError(error: Problem): Error;
  onReply(serverTime: number | null): void;
  onNoReply(): void;
}

export type ConnectApi = (serverAddress: string, link: ApiLink) => Api;
