/** One SQLite connection. The till queues its statements and issues BEGIN and COMMIT itself. */
export interface SqlConnection {
  query: (sql: string, parameters: readonly unknown[]) => Promise<unknown[]>;
  close: () => Promise<void>;
}

export interface Secrets {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

export interface StreamRequest {
  url: string;
  headers: Record<string, string>;
  onEvent: (name: 'changes' | 'heartbeat') => void;
  onError: () => void;
}

/** All that the till needs from the device it runs on. */
export interface Device {
  openDatabase: (name: string) => Promise<SqlConnection>;
  deleteDatabase: (name: string) => Promise<void>;
  /** Hears that SQLite has found a database damaged, in whichever query. */
  onDamage?: () => void;
  /** How many more bytes the app may store. */
  freeBytes: () => Promise<number>;
  /** A browser's page takes some 300 MB before it does anything, and keeps much of what a long download adds. */
  isShortOfMemory?: boolean;
  secrets: Secrets;
  /** The clock that users can set. All but the till's own `clock` should ask that one. */
  now: () => number;
  /** Whole milliseconds on a clock that nobody can set. It may stand still in sleep, and starts anew with the app. */
  elapsed: () => number;
  randomBytes: (count: number) => Uint8Array;
  sha256Hex: (text: string) => Promise<string>;
  /** Connects once, without retrying. Returns the function that closes the stream. */
  openStream: (request: StreamRequest) => () => void;
}
