import { randomBytes } from "node:crypto";

import { noConnection } from "../../../dev/standIns/sync/transport";
import { addPhoto, linkedPair, syncEach } from "./support";

const mediaOn = ({ server }) => [...server.copies.values()].flatMap(({ media }) => [...media.keys()]);

test("a photo travels once, leaves the server with its highlight, and comes back on Undo", async () => {
  const { network, phone, tablet, game } = await linkedPair();
  const { photoId, jpeg } = await addPhoto(phone, game.id);
  await syncEach(phone, tablet, phone, tablet);
  expect(jpeg.equals(await tablet.core.photoStore.read(photoId))).toBe(true);
  expect(network.calls.filter((call) => call.endsWith("/media"))).toEqual(["PUT /media", "GET /media"]);

  const { undo } = await phone.core.records.commit((draft) => draft.remove("highlight", photoId));
  await syncEach(phone);
  expect(mediaOn(network)).toHaveLength(0);
  await undo();
  await syncEach(phone);
  expect(mediaOn(network)).toHaveLength(1);
});

test("a refused photo stays on the device, and its highlight syncs as text", async () => {
  const { network, phone, tablet, game } = await linkedPair(10_000);
  const large = await addPhoto(phone, game.id, randomBytes(20_000));
  const small = await addPhoto(phone, game.id);
  await syncEach(phone, tablet);
  expect(tablet.tables().highlight.get(large.photoId).text).toBe("Top corner");
  expect(await tablet.core.photoStore.list()).toEqual([small.photoId]);
  expect(await phone.core.photoStore.read(large.photoId)).toBe(large.jpeg);
  expect(phone.status()).toMatchObject({ pending: 0, refusedPhotos: 1, failure: null });

  network.calls.length = 0;
  await syncEach(phone, tablet);
  expect(network.calls).toEqual(["GET /sync/pull", "GET /sync/pull"]);
  await phone.sync.syncNow();
  expect(network.calls.at(-1)).toBe("PUT /media");
});

test("a photo that keeps breaking off blocks no other, and arrives after its text once it can", async () => {
  const { network, phone, tablet, game } = await linkedPair();
  const slow = await addPhoto(phone, game.id, randomBytes(20_000));
  const quick = await addPhoto(phone, game.id);
  network.intercept = async (request) =>
    (await request.arrayBuffer()).byteLength > 20_000 ? noConnection() : undefined;
  await syncEach(phone, phone, tablet);
  expect(tablet.tables().highlight.size).toBe(2);
  expect(await tablet.core.photoStore.list()).toEqual([quick.photoId]);
  expect(phone.status()).toMatchObject({ pending: 1, failure: "unreachable" });

  network.intercept = null;
  await syncEach(phone, tablet);
  expect(await tablet.core.photoStore.list()).toEqual([quick.photoId, slow.photoId]);
});
