import { UNTOUCHED, type Version } from "@/records";

import { callerOf, type CloudCopy, progressAfter } from "./copy";
import { readKey, type SyncKey } from "./keys";

const LINKED_KEY = "linkedKey";

export const isLinkedKey = ({ type }: Version): boolean => type === LINKED_KEY;

/** Seals another key into a copy, for every device that uses that copy to find. */
export async function shareKey(copy: CloudCopy, { code }: SyncKey): Promise<void> {
  const record = await copy.sealer.seal({ type: LINKED_KEY, id: code, updatedAt: UNTOUCHED, data: {} });
  await copy.progress.save(progressAfter(copy, await copy.api.push(callerOf(copy), [record])));
}

/** A key that arrives goes to the keychain, and never into the database. */
export async function takeKey({ ring }: CloudCopy, { id }: Version): Promise<void> {
  const key = readKey(id);
  if (key) await ring.add(key);
}
