import { isDeepStrictEqual as same } from "node:util";

import type { Device } from "./device";
import { type Edit, photoOf } from "./player";

export const NO_FAULTS = { diverged: 0, "lost edits": 0, "lost photos": 0, unsettled: 0 };

type Fault = [kind: keyof typeof NO_FAULTS, what: string];

/** What is wrong with devices that have had a clear connection for long enough. */
export async function* faultsOf(devices: Device[], history: Map<string, Edit[]>): AsyncGenerator<Fault> {
  const contents = await Promise.all(
    devices.map(async ({ database, app }) => [
      app.core.settings.store.getState(),
      await app.core.records.versions(
        await database.getAllAsync("SELECT type, id FROM records ORDER BY 1, 2", []),
      ),
    ]),
  );
  for (const [index, { app, photoStore }] of devices.entries()) {
    const where = `on device ${index + 1}`;
    if (!same(contents[index], contents[0])) yield ["diverged", `the records ${where}`];

    for (const [key, edits] of history) {
      const { type, id } = edits[0].version;
      const [final] = await app.core.records.versions([{ type, id }]);
      const latest = Math.max(...edits.map(({ version }) => version.updatedAt));
      const isLatest = final?.updatedAt === latest && edits.some(({ version }) => same(version, final));
      const wasReplaced = edits.some(({ replaced }) => same(replaced, final));
      const isShown = same(app.tables()[type].get(id) ?? null, final?.data);
      if (!isLatest || wasReplaced || !isShown) yield ["lost edits", `${key} ${where}`];
    }

    for (const { photoId } of app.tables().highlight.values()) {
      const jpeg = await photoStore.read(photoId);
      if (!jpeg || !photoOf(photoId).equals(jpeg)) yield ["lost photos", `${photoId} ${where}`];
    }

    const { pending, failure, syncing } = app.status();
    if (pending > 0 || failure || syncing) yield ["unsettled", `${JSON.stringify(app.status())} ${where}`];
  }
}
