import { DAY } from "@/lib/time";
import { removeTeam, UNTOUCHED } from "@/records";

import { noConnection } from "../../../dev/standIns/sync/transport";
import { plainClient, wireRecord } from "../../../server/__tests__/support";
import { launchSync } from "../../../test/fakes/sync";
import { addGame } from "../../../test/support/records";
import { readKey } from "../keys";
import { createSealer } from "../sealing";
import { addPhoto, editGame, linkedPair, syncEach } from "./support";

/** Another client with the same key, which can push what this version of the app never would. */
async function otherClient({ network, phone }) {
  const key = readKey(await phone.sync.linkCode());
  return {
    ...plainClient(network.address, key.token),
    ...(await createSealer(phone.device.cipher, key.secret)),
  };
}

test("edits and deletions reach the other device", async () => {
  const { phone, tablet, game } = await linkedPair();
  expect(tablet.tables()).toEqual(phone.tables());
  await editGame(tablet, game.id, { notes: "Dark jerseys" });
  await syncEach(tablet, phone);
  expect(phone.tables().game.get(game.id).notes).toBe("Dark jerseys");
  await phone.core.records.commit((draft) => removeTeam(draft, "owls"));
  await syncEach(phone, tablet);
  expect([tablet.tables().team.size, tablet.tables().game.size]).toEqual([0, 0]);
});

test("an edit on a slow clock replaces the version that it was made from, and leaves an Out alone", async () => {
  const { phone, tablet, game } = await linkedPair();
  tablet.device.clock.advance(-30 * DAY);
  await phone.core.records.commit((draft) => draft.put("availability", { id: game.id, value: "out" }));
  await editGame(tablet, game.id, { notes: "Bring tape" });
  await syncEach(phone, tablet, phone);
  expect(phone.tables().game.get(game.id).notes).toBe("Bring tape");
  expect(tablet.tables().availability.get(game.id).value).toBe("out");
});

describe("equal stamps", () => {
  const importVenues = ({ core }, name) =>
    core.records.commit((draft) => {
      for (let index = 0; index < 40; index++) draft.put("venue", { id: `v${index}`, name }, UNTOUCHED);
    });
  const names = ({ tables }) => [...new Set([...tables().venue.values()].map(({ name }) => name))];

  test.each([
    ["Arena", "Rink"],
    ["Rink", "Arena"],
  ])("settle alike on both devices when %s is pushed before %s", async (first, second) => {
    const { network, phone, tablet } = await linkedPair();
    await importVenues(phone, first);
    await importVenues(tablet, second);
    await syncEach(phone, tablet, phone, tablet);
    expect([names(phone), names(tablet)]).toEqual([["Rink"], ["Rink"]]);
    network.calls.length = 0;
    await syncEach(phone, tablet);
    expect(network.calls).toEqual(["GET /sync/pull", "GET /sync/pull"]);
  });

  test("settle alike when the winner comes from a backup after the loser has synced", async () => {
    const { phone, tablet } = await linkedPair();
    await importVenues(phone, "Arena");
    await syncEach(phone, tablet);
    const backup = [...tablet.tables().venue.values()].map((venue) => ({
      ...{ type: "venue", id: venue.id, updatedAt: UNTOUCHED },
      data: { ...venue, name: "Rink" },
    }));
    await tablet.core.records.merge(backup, false);
    await syncEach(tablet, phone);
    expect([names(phone), names(tablet)]).toEqual([["Rink"], ["Rink"]]);
  });
});

test("the reminder lead and nudge delay sync, and the device's own settings don't", async () => {
  const { phone, tablet } = await linkedPair();
  const before = tablet.core.settings.store.getState();
  await phone.core.settings.change({
    reminderLeadMin: 45,
    logNudgeMin: 5,
    appearance: "dark",
    calendarId: "7",
  });
  await syncEach(phone, tablet);
  const { timingUpdatedAt } = phone.core.settings.store.getState();
  expect(tablet.core.settings.store.getState()).toEqual({
    ...before,
    reminderLeadMin: 45,
    logNudgeMin: 5,
    timingUpdatedAt,
  });
});

test("tells once of a game that arrives moved, and not of other edits or of its own", async () => {
  const { phone, tablet, game } = await linkedPair();
  const listener = jest.fn(async () => {});
  for (const { sync } of [phone, tablet]) sync.onGamesMoved(listener);
  await addGame(phone.core, "2027-01-20T21:15");
  await editGame(phone, game.id, { notes: "Same time" });
  await syncEach(phone, tablet);
  await editGame(phone, game.id, { startAt: game.startAt + DAY });
  await syncEach(phone, tablet, phone, tablet);
  expect(listener.mock.calls).toEqual([[[game.id]]]);
});

test("the queue holds only ids, and is repaired after a crash that came before its write", async () => {
  const { network, phone, tablet, game } = await linkedPair();
  await editGame(phone, game.id, { notes: "Saved just before the crash" });
  expect(await phone.device.storage.getItem("sync/queue")).toBe("[]");
  network.intercept = noConnection;
  const relaunched = await launchSync(phone.device);
  await syncEach(relaunched);
  expect(JSON.parse(await phone.device.storage.getItem("sync/queue"))).toEqual([`game/${game.id}`]);
  expect(relaunched.status()).toMatchObject({ pending: 1, failure: "unreachable" });
  network.intercept = null;
  await syncEach(relaunched, tablet);
  expect(tablet.tables()).toEqual(relaunched.tables());
  expect(relaunched.status()).toMatchObject({ pending: 0, failure: null });
});

test("damaged bookkeeping costs only a full sync", async () => {
  const { phone, tablet, game } = await linkedPair();
  await editGame(phone, game.id, { notes: "Still here" });
  for (const key of ["sync/queue", "sync/progress"]) await phone.device.storage.setItem(key, "{oops");
  await syncEach(await launchSync(phone.device), tablet);
  expect(tablet.tables()).toEqual(phone.tables());
});

test("a push whose reply was lost changes nothing when it is sent again", async () => {
  const pair = await linkedPair();
  const { network, phone, game } = pair;
  const client = await otherClient(pair);
  await editGame(phone, game.id, { notes: "Once" });
  network.intercept = (request) =>
    request.method === "POST" && network.server.answer(request).then(noConnection);
  await syncEach(phone);
  expect(phone.status().pending).toBe(1);
  const stored = await client.pull();
  network.intercept = null;
  await syncEach(phone);
  expect(phone.status().pending).toBe(0);
  expect(await client.pull()).toEqual(stored);
});

test("a record that can't be sent stays pending, and blocks no other", async () => {
  const { phone, tablet, game } = await linkedPair();
  const tooBig = { type: "film", id: "a", updatedAt: 1, data: { frames: "x".repeat(600_000) } };
  const pastAllDates = { type: "film", id: "b", updatedAt: 9e15, data: {} };
  await phone.core.records.merge([tooBig, pastAllDates], false);
  await editGame(phone, game.id, { notes: "Gets through" });
  await syncEach(phone, tablet);
  expect(tablet.tables()).toEqual(phone.tables());
  expect(phone.status()).toMatchObject({ pending: 2, failure: null });
});

test("records that are garbled, restamped or relabelled on the server are passed over", async () => {
  const pair = await linkedPair();
  const { phone, tablet, game } = pair;
  const client = await otherClient(pair);
  const deletion = await client.seal({ type: "team", id: "owls", updatedAt: 5, data: null });
  const other = await client.seal({ type: "venue", id: "owls", updatedAt: 2e12, data: null });
  await client.push(
    wireRecord("junk"),
    { ...deletion, updatedAt: "2040-01-01T00:00:00.000Z" },
    { ...other, type: "team" },
  );
  await editGame(phone, game.id, { notes: "Gets through" });
  await syncEach(phone, tablet);
  expect(tablet.tables().team.has("owls")).toBe(true);
  expect(tablet.tables()).toEqual(phone.tables());
});

describe("a record from a newer Laceup", () => {
  test("keeps its new fields through an edit here, and a new kind is kept whole", async () => {
    const pair = await linkedPair();
    const { network, phone, game } = pair;
    const client = await otherClient(pair);
    const carpool = { type: "carpool", id: "a/b", updatedAt: 7, data: { seats: [1, { driver: "Sam" }] } };
    const richer = {
      type: "game",
      id: game.id,
      updatedAt: game.updatedAt + 1,
      data: { ...game, referee: "Pat" },
    };
    await client.push(await client.seal(carpool), await client.seal(richer));
    await syncEach(phone);
    await editGame(phone, game.id, { notes: "Edited on the old version" });
    network.server.copies.clear();
    await syncEach(phone);

    const versions = await Promise.all((await client.pull()).records.map(client.open));
    expect(versions).toContainEqual(carpool);
    expect(versions.find(({ id }) => id === game.id).data).toMatchObject({
      referee: "Pat",
      notes: "Edited on the old version",
    });
  });

  test("that can't be read yet stays on the server, and is tried again at each launch", async () => {
    const pair = await linkedPair();
    const { phone, game } = pair;
    const client = await otherClient(pair);
    const answer = (value, updatedAt) =>
      client.seal({ type: "availability", id: game.id, updatedAt, data: { value } });
    await client.push(await answer("maybe", 5));
    await syncEach(phone, phone);
    expect(phone.status()).toMatchObject({ needsUpdate: true, failure: null });

    const relaunched = await launchSync(phone.device);
    const merge = jest.spyOn(relaunched.core.records, "merge");
    await syncEach(relaunched);
    expect(merge.mock.calls).toEqual([[[expect.objectContaining({ data: { value: "maybe" } })], true]]);

    await client.push(await answer("in", 6));
    const later = await launchSync(phone.device);
    await syncEach(later);
    expect(later.status().needsUpdate).toBe(false);
  });
});

describe("a server that lost data", () => {
  test("gets every record and photo again when it was emptied", async () => {
    const { network, phone, tablet, game } = await linkedPair();
    const { photoId } = await addPhoto(phone, game.id);
    await syncEach(phone);
    const before = phone.tables();
    network.server.copies.clear();
    await syncEach(phone, tablet);
    expect(phone.tables()).toBe(before);
    expect(tablet.tables()).toEqual(before);
    expect(await tablet.core.photoStore.list()).toEqual([photoId]);
  });

  test("gets what came after its backup, even when another device has written since the restore", async () => {
    const { network, phone, tablet, game } = await linkedPair();
    const backup = structuredClone(network.server.copies);
    await editGame(phone, game.id, { notes: "After the backup" });
    await syncEach(phone);
    network.server.copies = backup;
    await addGame(tablet.core, "2027-01-20T21:15");
    await syncEach(tablet, phone, tablet);
    expect(tablet.tables().game.get(game.id).notes).toBe("After the backup");
    expect(phone.tables()).toEqual(tablet.tables());
  });
});
