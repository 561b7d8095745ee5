import { DAY, MINUTE } from "@/lib/time";

import type { Random } from "../../../dev/sample/random";
import { fakeSyncServices, launchSync, nodeCipher } from "../../fakes/sync";
import { testDevice } from "../../support/device";
import type { Network } from "./network";

/** Some are equal or a millisecond apart, so that stamps tie. */
const SKEWS = [0, 0, 1, -5 * MINUTE, 5 * MINUTE, -2 * DAY, 400 * DAY];

/** A device whose app can be killed at once, or just before any one of its next writes. */
export async function createDevice(network: Network, random: Random) {
  const hardware = await testDevice();
  const { database, storage, photoStore, clock } = hardware;
  await database.execAsync("PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE");
  const state = { offline: false };
  const services = fakeSyncServices(network.addressFor(() => state.offline));
  const randomBytes = async (length: number) => Uint8Array.from({ length }, () => random.int(0, 255));
  clock.advance(random.pick(SKEWS));

  async function launch() {
    const life = { writesLeft: Infinity };
    const mortal =
      (write) =>
      (...args) =>
        --life.writesLeft < 0 ? new Promise(() => {}) : write(...args);
    const app = await launchSync({
      ...hardware,
      ...services,
      cipher: { ...nodeCipher, randomBytes },
      keychain: { ...services.keychain, save: mortal(services.keychain.save) },
      storage: { ...storage, setItem: mortal(storage.setItem) },
      photoStore: { ...photoStore, write: mortal(photoStore.write) },
      openDatabase: async () => ({
        ...database,
        runAsync: mortal(database.runAsync),
        execAsync: mortal(database.execAsync),
      }),
    });
    return { ...app, life };
  }

  const device = Object.assign(state, {
    ...hardware,
    secrets: services.secrets,
    app: await launch(),
    isDead: () => device.app.life.writesLeft < 0,
    async relaunch() {
      device.app.life.writesLeft = -1;
      device.app = await launch();
    },
  });
  return device;
}

export type Device = Awaited<ReturnType<typeof createDevice>>;
