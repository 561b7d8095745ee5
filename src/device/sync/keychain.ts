import {
  ACCESSIBLE,
  getAllInternetCredentialServers,
  getInternetCredentials,
  setInternetCredentials,
  STORAGE_TYPE,
} from "react-native-keychain";

import type { Keychain } from "@/sync";

// Keys are kept as internet credentials, because only those can be listed when iCloud has brought them.
const SUFFIX = ".sync.laceup";
const IN_ICLOUD = { cloudSync: true };

/** Android's backup brings an entry to a new phone without the hardware key that opens it. It never will open. */
const isFromAnotherPhone = (error: Error): boolean => /tag verification failed/i.test(error.message);

const read = (server: string): Promise<string[]> =>
  getInternetCredentials(server, IN_ICLOUD).then(
    (entry) => (entry ? [entry.password] : []),
    (error: Error) => (isFromAnotherPhone(error) ? [] : Promise.reject(error)),
  );

export const keychain: Keychain = {
  async readAll() {
    const servers = await getAllInternetCredentialServers(IN_ICLOUD);
    return (await Promise.all(servers.filter((server) => server.endsWith(SUFFIX)).map(read))).flat();
  },
  async save(name, secret) {
    const saved = await setInternetCredentials(name + SUFFIX, "Laceup", secret, {
      ...IN_ICLOUD,
      // The background task syncs while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) throw new Error("The keychain didn't save the sync key");
  },
};
