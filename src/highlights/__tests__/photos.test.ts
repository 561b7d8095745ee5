import { openCore } from "@/records";

import { testDevice } from "../../../test/support/device";
import { addGame, addTeam } from "../../../test/support/records";
import { deleteHighlight, saveHighlight } from "../commands";
import { createPhotos } from "../photos";

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff);

async function launch(device) {
  const core = await openCore(device);
  const pickPictures = jest.fn(async () => [{ read: async () => JPEG }]);
  const photos = createPhotos(core, { pickPictures });
  photos.watch();
  return { core, photos, pickPictures };
}

/** A device whose last run kept one photo in a highlight and left another in a form that was discarded. */
async function usedDevice() {
  const device = await testDevice();
  const { core, photos } = await launch(device);
  await addTeam(core);
  await addGame(core, "2027-01-06T21:15", { id: "game" });
  const [kept, discarded] = [(await photos.addPhoto()).photoId, (await photos.addPhoto()).photoId];
  await saveHighlight(core, "game", { id: "moment", text: "", photoId: kept });
  return { device, kept, discarded };
}

it("copies a shrunk photo into the store, where an open form can rely on it", async () => {
  const { core, photos, pickPictures } = await launch(await testDevice());
  const { photoId } = await photos.addPhoto();
  await photos.reconcile();
  expect(pickPictures.mock.calls[0][0].shrink.longestSide).toBe(1600);
  expect(await core.photoStore.read(photoId)).toEqual(JPEG);
});

it("removes what the last run left unnamed, and tries again after a failure", async () => {
  const { device, kept } = await usedDevice();
  jest.spyOn(device.photoStore, "remove").mockRejectedValueOnce(new Error("busy"));
  const { photos } = await launch(device);
  await photos.reconcile();
  expect(await device.photoStore.list()).toHaveLength(2);
  await photos.reconcile();
  expect(await device.photoStore.list()).toEqual([kept]);
});

it("keeps a deleted highlight's photo for an Undo until the next launch", async () => {
  const { device, kept } = await usedDevice();
  const { core, photos } = await launch(device);
  await deleteHighlight(core, "moment");
  await photos.reconcile();
  expect(await device.photoStore.list()).toEqual([kept]);
  await (await launch(device)).photos.reconcile();
  expect(await device.photoStore.list()).toEqual([]);
});

it("leaves a photo that a restore has written ahead of its highlight", async () => {
  const { device, discarded } = await usedDevice();
  const { core, photos } = await launch(device);
  await core.photoStore.write(discarded, JPEG);
  await photos.reconcile();
  expect(await device.photoStore.list()).toContain(discarded);
});

it("leaves a photo that a highlight from the other device has just named", async () => {
  const { device, discarded } = await usedDevice();
  const { core, photos } = await launch(device);
  const data = { gameId: "game", photoId: discarded, createdAt: 1 };
  await core.records.merge([{ type: "highlight", id: "theirs", updatedAt: 1, data }], true);
  await photos.reconcile();
  expect(await device.photoStore.list()).toContain(discarded);
});
