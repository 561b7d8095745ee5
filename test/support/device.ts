import { randomUUID } from "node:crypto";

import { fromIsoWallTime, type Instant, type Region } from "@/lib/time";
import { type CoreServices, type KeyValueStorage, openCore, type PhotoStore } from "@/records";

import { memoryDatabase } from "./database";

export type DeviceOptions = Partial<Region> & { now?: string };

/** A clock that moves only when told. It starts on a Friday morning in New York. */
export function testClock({ now = "2027-01-08T10:00", ...chosen }: DeviceOptions = {}) {
  let region: Region = { zone: "America/New_York", locale: "en-US", uses24Hours: false, ...chosen };
  let instant = fromIsoWallTime(now, region.zone);
  return {
    now: () => instant,
    region: () => region,
    set: (to: Instant | string) =>
      void (instant = typeof to === "string" ? fromIsoWallTime(to, region.zone) : to),
    advance: (milliseconds: number) => void (instant += milliseconds),
    travel: (zone: string) => void (region = { ...region, zone }),
  };
}

function memoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
  };
}

function memoryPhotoStore(): PhotoStore {
  const photos = new Map<string, Uint8Array>();
  return {
    write: async (id, jpeg) => void photos.set(id, jpeg),
    read: async (id) => photos.get(id) ?? null,
    uriOf: async (id) => (photos.has(id) ? `memory:${id}` : null),
    list: async () => [...photos.keys()],
    remove: async (id) => void photos.delete(id),
  };
}

/** A device's storage and clock. Opening a core on it again is a restart of the app. */
export async function testDevice(options?: DeviceOptions) {
  const database = await memoryDatabase();
  const services = {
    openDatabase: async () => database,
    storage: memoryStorage(),
    photoStore: memoryPhotoStore(),
    clock: testClock(options),
    newId: (): string => randomUUID(),
  } satisfies CoreServices;
  return { ...services, database };
}

export async function testCore(options?: DeviceOptions) {
  const device = await testDevice(options);
  const core = await openCore(device);
  return { core, device, clock: device.clock, tables: core.records.store.getState };
}
