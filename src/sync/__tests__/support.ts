import { randomBytes, randomUUID } from "node:crypto";

import { createStandInServer } from "../../../dev/standIns/sync/server";
import { type Answer, through } from "../../../dev/standIns/sync/transport";
import { enterCodeOf, type SyncingApp, syncingApp } from "../../../test/fakes/sync";
import { addGame, addTeam } from "../../../test/support/records";

export async function syncEach(...apps: SyncingApp[]) {
  for (const { sync } of apps) await sync.reconcile();
}

/** A stand-in server whose requests are listed in `calls`. Set `intercept` to answer some of them another way. */
export function testNetwork(quota?: number) {
  const server = createStandInServer(quota);
  const network = {
    server,
    calls: [] as string[],
    intercept: null as null | ((request: Request) => ReturnType<Answer> | Promise<undefined> | false),
    address: through(async (request) => {
      network.calls.push(`${request.method} ${new URL(request.url).pathname.replace(/^(\/media).*/, "$1")}`);
      return (await network.intercept?.(request.clone())) || server.answer(request);
    }),
  };
  return network;
}

/** A phone with a team and a game, and a tablet that is linked to it and up to date. */
export async function linkedPair(quota?: number) {
  const network = testNetwork(quota);
  const [phone, tablet] = [await syncingApp(network.address), await syncingApp(network.address)];
  tablet.device.clock.advance(1);
  await addTeam(phone.core);
  const game = await addGame(phone.core, "2027-01-13T21:15");
  await enterCodeOf(phone, tablet);
  await syncEach(phone, tablet);
  network.calls.length = 0;
  return { network, phone, tablet, game };
}

export const editGame = ({ core }: SyncingApp, id: string, changes: object) =>
  core.records.commit((draft) => draft.patch("game", id, changes));

export async function addPhoto({ core }: SyncingApp, gameId: string, jpeg: Buffer = randomBytes(2000)) {
  const photoId = randomUUID();
  await core.photoStore.write(photoId, jpeg);
  await core.records.commit((draft) =>
    draft.put("highlight", { id: photoId, gameId, text: "Top corner", photoId, createdAt: draft.now }),
  );
  return { photoId, jpeg };
}
