import { openCore, UNTOUCHED } from "@/records";

import { memoryDatabase } from "../../../test/support/database";
import { testCore, testDevice } from "../../../test/support/device";
import { addGame, addTeam } from "../../../test/support/records";
import { migrate } from "../database";

describe("the write path", () => {
  it("keeps records, and any text in them, across a restart", async () => {
    const { core, device, tables } = await testCore();
    await addTeam(core, { name: `Robert'); DROP TABLE records;-- "🏒" \\ \u0000 end` });
    await addGame(core, "2027-01-13T21:15", { notes: "line one\nline two" });
    expect((await openCore(device)).records.store.getState()).toEqual(tables());
    expect(tables().game.size).toBe(1);
  });

  it("changes nothing when the disk refuses, and works again afterwards", async () => {
    const { core, device, tables } = await testCore();
    device.database.failWrites = true;
    await expect(addTeam(core)).rejects.toThrow("disk is full");
    expect(tables().team.size).toBe(0);
    device.database.failWrites = false;
    await addTeam(core);
    expect(tables().team.size).toBe(1);
  });

  it("saves none of a command when one of its records breaks a rule", async () => {
    const { core, device } = await testCore();
    const command = core.records.commit((draft) => {
      draft.put("venue", { id: "a", name: "Rink" });
      draft.put("venue", { id: "b", name: "  " });
    });
    await expect(command).rejects.toThrow("Give the venue a name");
    expect((await openCore(device)).records.store.getState().venue.size).toBe(0);
  });

  it("runs each command on the result of the one before", async () => {
    const { core, tables } = await testCore();
    await addTeam(core);
    const lengthen = () =>
      core.records.commit((draft) =>
        draft.patch("team", "owls", { gameLengthMin: draft.get("team", "owls").gameLengthMin + 1 }),
      );
    await Promise.all([lengthen(), lengthen(), lengthen()]);
    expect(tables().team.get("owls").gameLengthMin).toBe(63);
  });

  it("stamps an edit after the version it replaces, even on a slow clock and after a deletion", async () => {
    const { core, device, clock } = await testCore();
    const first = await addTeam(core);
    clock.set("2020-01-01T00:00");
    await core.records.commit((draft) => draft.remove("team", "owls"));
    const again = await addTeam(await openCore(device));
    expect(again.updatedAt).toBe(first.updatedAt + 2);
  });

  it("leaves the stamp alone when nothing changed", async () => {
    const { core, clock, tables } = await testCore();
    const team = await addTeam(core);
    clock.advance(5000);
    await core.records.commit((draft) => draft.patch("team", "owls", { name: " Night Owls " }));
    expect(tables().team.get("owls")).toBe(team);
  });

  it("undoes a command, but not over a later edit", async () => {
    const { core, tables } = await testCore();
    const put = (...venues) =>
      core.records.commit((draft) => venues.map(([id, name]) => draft.put("venue", { id, name })));
    await put(["a", "First"]);
    const { undo } = await put(["a", "Renamed"], ["b", "New"], ["c", "Also new"]);
    await put(["c", "Edited since"]);
    await undo();
    expect([...tables().venue.values()].map(({ name }) => name)).toEqual(["First", "Edited since"]);
  });
});

describe("versions from elsewhere", () => {
  const venue = (name, updatedAt, extra = {}) => ({
    type: "venue",
    id: "v",
    updatedAt,
    data: { name, ...extra },
  });

  it("settles a tie the same way in either order", async () => {
    const names = [];
    for (const order of [
      ["A", "B"],
      ["B", "A"],
    ]) {
      const { core, tables } = await testCore();
      for (const name of order) await core.records.merge([venue(name, 5)], true);
      names.push(tables().venue.get("v").name);
    }
    expect(names).toEqual(["B", "B"]);
  });

  it("never lets an untouched copy replace an edit", async () => {
    const { core, tables } = await testCore();
    await core.records.merge([venue("Edited", 5), venue("Imported", UNTOUCHED)], true);
    expect(tables().venue.get("v").name).toBe("Edited");
  });

  it("keeps what a newer Laceup wrote, and hands back what is broken", async () => {
    const { core } = await testCore();
    const future = { type: "jersey", id: "j", updatedAt: 1, data: { number: 9, note: null } };
    const broken = { ...venue("", 1), id: "broken" };
    const { invalid } = await core.records.merge([future, broken, venue("Rink", 1, { ice: "fast" })], true);
    await core.records.commit((draft) => draft.put("venue", { id: "v", name: "Rink 2" }));
    expect(invalid).toEqual([broken]);
    expect(await core.records.versions([future, venue()])).toMatchObject([
      future,
      { data: { name: "Rink 2", ice: "fast" } },
    ]);
  });

  it("counts a record as unsynced until that very version is acknowledged", async () => {
    const { core } = await testCore();
    await addTeam(core);
    const sent = await core.records.unsynced();
    await core.records.commit((draft) => draft.remove("team", "owls"));
    await core.records.markSynced(sent);
    const left = await core.records.unsynced();
    expect(await core.records.versions(left)).toMatchObject([{ id: "owls", data: null }]);
    await core.records.markSynced(left);
    expect(await core.records.unsynced()).toEqual([]);
  });
});

describe("migrations", () => {
  it("refuses a database from a newer Laceup and leaves it whole", async () => {
    const device = await testDevice();
    await addTeam(await openCore(device));
    await device.database.execAsync("PRAGMA user_version = 99");
    await expect(openCore(device)).rejects.toThrow("newer version");
    expect(await device.database.getAllAsync("SELECT id FROM records", [])).toEqual([{ id: "owls" }]);
  });

  it("rolls back a step that fails and runs only the missing steps next time", async () => {
    const database = await memoryDatabase();
    await expect(migrate(database, ["CREATE TABLE a (x)", "CREATE TABLE b (x); NONSENSE"])).rejects.toThrow();
    await migrate(database, ["CREATE TABLE a (x)", "CREATE TABLE b (x)"]);
    expect(await database.getAllAsync("PRAGMA user_version", [])).toEqual([{ user_version: 2 }]);
  });
});

describe("settings", () => {
  it("start at their defaults, outlive a restart, and stay put when a write fails", async () => {
    const { core, device } = await testCore();
    expect(core.settings.store.getState()).toMatchObject({ reminderLeadMin: 120, logNudgeMin: 30 });
    await core.settings.change({ reminderLeadMin: 60 });
    jest.spyOn(device.storage, "setItem").mockRejectedValue(new Error("full"));
    await expect(core.settings.change({ reminderLeadMin: 15 })).rejects.toThrow("full");
    expect(core.settings.store.getState().reminderLeadMin).toBe(60);
    expect((await openCore(device)).settings.store.getState().reminderLeadMin).toBe(60);
  });
});
