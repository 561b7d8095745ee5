import type { Version } from "@/records";

import { isContentRefused, refusalOf } from "./api";
import { callerOf, type CloudCopy, progressAfter } from "./copy";
import type { Queue } from "./queue";
import { inLots } from "./sealing";
import type { WireRecord } from "./wire";

type Parcel = { version: Version; record: WireRecord };

const BATCH_RECORDS = 500;
/** Small enough to go up a weak connection inside the time limit. */
const BATCH_BYTES = 400_000;

/** Sends the parcels, halving a batch that is too big or refused until only the record at fault is left out. */
async function send(copy: CloudCopy, queue: Queue, parcels: Parcel[]): Promise<void> {
  const records = parcels.map(({ record }) => record);
  if (records.length === 1 || records.reduce((sum, { data }) => sum + data.length, 0) <= BATCH_BYTES) {
    try {
      const receipt = await copy.api.push(callerOf(copy), records);
      // The version that won a tie may have been pulled long ago. Pulling it again settles which one stays.
      await copy.progress.save({
        ...progressAfter(copy, receipt),
        ...(receipt.lostTies > 0 && { since: null }),
      });
      return await queue.markSent(parcels.map(({ version }) => version));
    } catch (error) {
      if (!isContentRefused(error) || refusalOf(error) === "storage_full") throw error;
      if (records.length === 1) return;
    }
  }
  const half = Math.ceil(parcels.length / 2);
  await send(copy, queue, parcels.slice(0, half));
  await send(copy, queue, parcels.slice(half));
}

async function pack({ sealer }: CloudCopy, queue: Queue, ids: readonly string[]): Promise<Parcel[]> {
  const versions = await queue.versionsOf(ids);
  const records = await inLots(versions, (version) => sealer.seal(version).catch(() => null));
  return versions.flatMap((version, index) => (records[index] ? { version, record: records[index] } : []));
}

/** Pushes what is in the queue. A record that can't be sealed or that the server refuses stays there. */
export async function pushQueue(copy: CloudCopy, queue: Queue): Promise<void> {
  const ids = queue.getState();
  let packed: Parcel[] = [];
  for (let start = 0; start < ids.length || packed.length > 0; start += BATCH_RECORDS) {
    // The next batch is sealed while this one travels. Its failure is met when it is awaited.
    const sending = packed.length > 0 && send(copy, queue, packed);
    const packing = pack(copy, queue, ids.slice(start, start + BATCH_RECORDS));
    packing.catch(() => undefined);
    await sending;
    packed = await packing;
  }
}
