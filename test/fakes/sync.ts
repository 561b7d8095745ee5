import { createCipheriv, createDecipheriv, createSecretKey, hash, randomBytes } from "node:crypto";

import { type CoreServices, openCore } from "@/records";
import { type Cipher, createSync, readKey, type Sync, type SyncKey, type SyncServices } from "@/sync";

import { testDevice } from "../support/device";

/** Native AES-GCM, as a phone has. It never waits on a thread, so runs with it repeat exactly. */
export const nodeCipher: Cipher = {
  randomBytes: async (count) => new Uint8Array(randomBytes(count)),
  sha256: async (bytes) => new Uint8Array(hash("sha256", bytes, "buffer")),
  async aes(bytes) {
    const key = createSecretKey(bytes);
    return {
      async seal(plain, nonce, boundTo) {
        const cipher = createCipheriv("aes-256-gcm", key, nonce).setAAD(boundTo);
        return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
      },
      async open(sealed, boundTo) {
        const decipher = createDecipheriv("aes-256-gcm", key, sealed.subarray(0, 12));
        decipher.setAAD(boundTo).setAuthTag(sealed.subarray(-16));
        return Buffer.concat([decipher.update(sealed.subarray(12, -16)), decipher.final()]);
      },
    };
  },
};

/** Copying one device's `secrets` to another's is what iCloud Keychain does. */
export function fakeSyncServices(syncServer: SyncServices["syncServer"]) {
  const secrets = new Map<string, string>();
  const listeners = new Set<() => void>();
  const services: SyncServices = {
    syncServer,
    cipher: nodeCipher,
    keychain: {
      readAll: async () => [...secrets.values()],
      save: async (name, secret) => void secrets.set(name, secret),
    },
    onReconnect(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    copyText: async () => undefined,
  };
  return { ...services, secrets, reconnect: () => listeners.forEach((listener) => listener()) };
}

/** Starts the app on a device. Calling it again on the same one is a relaunch. */
export async function launchSync<Device extends CoreServices & SyncServices>(device: Device) {
  const core = await openCore(device);
  const sync = createSync(core, device);
  return { device, core, sync, tables: core.records.store.getState, status: sync.status.getState };
}

export const syncingApp = async (server: SyncServices["syncServer"], cipher = nodeCipher) =>
  launchSync({ ...(await testDevice()), ...fakeSyncServices(server), cipher });

export type SyncingApp = Awaited<ReturnType<typeof syncingApp>>;

export const enterCodeOf = async (shower: { sync: Sync }, joiner: { sync: Sync }) =>
  joiner.sync.link(readKey(await shower.sync.linkCode()) as SyncKey);
