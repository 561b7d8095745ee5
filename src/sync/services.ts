import type { CreateAxiosDefaults } from "axios";

export type Bytes = Uint8Array<ArrayBuffer>;

/** AES-256-GCM under one key. A sealed message is the 12-byte nonce, the ciphertext and the 16-byte tag. */
type Aes = {
  seal: (plain: Uint8Array, nonce: Bytes, boundTo: Bytes) => Promise<Uint8Array>;
  /** Rejects when the message, or what it is bound to, has been changed. */
  open: (sealed: Bytes, boundTo: Bytes) => Promise<Uint8Array>;
};

export type Cipher = {
  randomBytes: (count: number) => Promise<Uint8Array>;
  sha256: (bytes: Bytes) => Promise<Bytes>;
  aes: (key: Bytes) => Promise<Aes>;
};

/** The device's store of secrets, which iCloud carries between a player's Apple devices. */
export type Keychain = {
  /** Rejects when the store can't be read, which is never the same as its being empty. */
  readAll: () => Promise<string[]>;
  save: (name: string, secret: string) => Promise<void>;
};

export type SyncServices = {
  /** How to reach the server. Null in a build that has none. */
  syncServer: CreateAxiosDefaults | null;
  cipher: Cipher;
  keychain: Keychain;
  /** Calls the listener each time the device gets a connection back, until the returned function is called. */
  onReconnect: (listener: () => void) => () => void;
  copyText: (text: string) => Promise<unknown>;
};
