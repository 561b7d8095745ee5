import { type Game, keyOf, supersedes, type Version } from "@/records";

import { passOverRefusal } from "./api";
import { callerOf, type CloudCopy } from "./copy";
import { isLinkedKey, takeKey } from "./linkedKeys";
import { inLots, rankOf } from "./sealing";
import type { Page, WireRecord } from "./wire";

type Arrival = { version: Version; rank: number };

/** Merging more at once would keep a tap waiting. */
const MERGED_AT_ONCE = 500;

/**
 * The server settles equal stamps without seeing their content. Where it kept the version that devices reject,
 * this sends the winner with a higher rank.
 */
async function overruleTies(copy: CloudCopy, rejected: Arrival[]): Promise<void> {
  const stored = await copy.core.records.versions(rejected.map(({ version }) => version));
  const ours = new Map(stored.map((version) => [keyOf(version), version]));
  const winners = rejected.flatMap(({ version, rank }) => {
    const our = ours.get(keyOf(version));
    return our?.updatedAt === version.updatedAt && supersedes(our, version)
      ? copy.sealer.seal(our, rank + 1)
      : [];
  });
  if (winners.length === 0) return;
  const receipt = await copy.api.push(callerOf(copy), await Promise.all(winners)).catch(passOverRefusal);
  if (receipt) await copy.progress.save({ seen: receipt.until });
}

async function takeIn(copy: CloudCopy, sealed: WireRecord[], movedGameIds: Set<string>): Promise<void> {
  const { core, sealer, progress } = copy;
  const opened = await inLots(sealed, sealer.open);
  const arrivals: Arrival[] = [];
  for (const [index, record] of sealed.entries()) {
    const version = opened[index];
    if (version && isLinkedKey(version)) await takeKey(copy, version);
    else if (version) arrivals.push({ version, rank: rankOf(record) });
  }

  // What comes from the copy of a key that is no longer in use has still to be pushed to the one that is.
  const synced = progress.getState().keyName === copy.key.name;
  const gamesBefore = core.records.store.getState().game;
  const { applied, invalid } = await core.records.merge(
    arrivals.map(({ version }) => version),
    synced,
  );
  for (const { type, id, data } of applied) {
    const before = type === "game" && gamesBefore.get(id);
    if (before && data && before.startAt !== (data as Game).startAt) movedGameIds.add(id);
  }

  const { since, skipped } = progress.getState();
  if (invalid.length > 0 && !skipped) await progress.save({ skipped: { since } });
  if (applied.length === arrivals.length) return;
  const settled = new Set([...applied, ...invalid].map(keyOf));
  await overruleTies(
    copy,
    arrivals.filter(({ version }) => !settled.has(keyOf(version))),
  );
}

/** Merges all that the server has received since the last pull, and adds the games that moved to `movedGameIds`. */
export async function pullAll(copy: CloudCopy, movedGameIds: Set<string>): Promise<void> {
  const { api, progress } = copy;
  let coming: Promise<Page> | null = api.pull(callerOf(copy), progress.getState().since);
  while (coming) {
    const { records, until, more }: Page = await coming;
    // Saved before the records are, which count as synced only for as long as the server knows this timestamp.
    if (until > (progress.getState().seen ?? "")) await progress.save({ seen: until });
    // The next page travels while this one is merged. Its failure is met when it is awaited.
    coming = more ? api.pull(callerOf(copy), until) : null;
    coming?.catch(() => undefined);
    for (let start = 0; start < records.length; start += MERGED_AT_ONCE) {
      await takeIn(copy, records.slice(start, start + MERGED_AT_ONCE), movedGameIds);
    }
    if (until !== progress.getState().since) await progress.save({ since: until });
  }
}
