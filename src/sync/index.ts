export { readKey, type SyncKey } from "./keys";
export type { Cipher, Keychain, SyncServices } from "./services";
export { createSync, type Sync } from "./sync";
