import { type Draft, keyOf, stableId, UNTOUCHED, type Version } from "@/records";

import type { Random } from "../../../dev/sample/random";
import type { Counts } from "../runner";
import type { Device } from "./device";

/** A version that the player made, and the one that the device had until then. */
export type Edit = { version: Version; replaced: Version | undefined };

/** Few enough that the devices keep changing the same ones. */
const GAME_IDS = ["a", "b", "c", "d/é"];

export const photoOf = (photoId: string) => Buffer.from(`JPEG ${photoId}`);

/** Makes random changes on any device, and keeps the history of each record. */
export function createPlayer(random: Random, activity: Counts) {
  const history = new Map<string, Edit[]>();
  let serial = 0;

  const game = (id: string) => ({
    id,
    teamId: "owls",
    opponent: `Team ${random.int(0, 999)}`,
    startAt: Date.UTC(2027, 0, random.int(10, 20)),
    zone: "America/New_York",
  });

  async function write({ app }: Device, type, id: string, command: (draft: Draft) => unknown) {
    const stored = async () => (await app.core.records.versions([{ type, id }]))[0];
    const replaced = await stored();
    await app.core.records.commit(command);
    const version = await stored();
    if (version?.updatedAt === replaced?.updatedAt) return;
    history.set(keyOf(version), [...(history.get(keyOf(version)) ?? []), { version, replaced }]);
    activity[version.data ? "edits" : "deletions"]++;
  }

  const put = (device: Device, type, record, at?: number) =>
    write(device, type, record.id, (draft) => draft.put(type, record, at));

  const changes: ((device: Device, id: string) => Promise<unknown>)[] = [
    (device, id) => put(device, "game", game(id)),
    (device, id) => put(device, "game", game(`imported ${id}`), UNTOUCHED),
    (device, id) => put(device, "availability", { id, value: random.pick(["in", "out"]) }),
    (device, id) => put(device, "log", { id, ourScore: random.int(0, 99), loggedAt: device.clock.now() }),
    (device) => device.app.core.settings.change({ reminderLeadMin: random.int(0, 600) }),
    async (device, gameId) => {
      const photoId = stableId(serial++);
      await device.photoStore.write(photoId, photoOf(photoId));
      await put(device, "highlight", { id: photoId, gameId, photoId, createdAt: 0 });
    },
    async (device) => {
      const type = random.pick(["game", "availability", "log", "highlight"] as const);
      const id = random.pick([...device.app.tables()[type].keys()]);
      if (id) await write(device, type, id, (draft) => draft.remove(type, id));
    },
    // A backup from any device, which brings versions with their old stamps.
    (device) => {
      const versions = [...history.values()].flat().map(({ version }) => version);
      return device.app.core.records.merge(
        versions.filter(() => random.chance(0.1)),
        false,
      );
    },
  ];

  return {
    history,
    /** A crash comes before or after a change, never between a player's tap and its save. */
    async changeSomething(device: Device) {
      const { life } = device.app;
      const { writesLeft } = life;
      life.writesLeft = Infinity;
      await random.pick(changes)(device, random.pick(GAME_IDS));
      life.writesLeft = writesLeft;
    },
  };
}
