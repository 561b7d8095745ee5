import { strToU8, unzipSync, zipSync } from "fflate";
import papa from "papaparse";

import { changeGame, deleteGame } from "@/games";

import { loadSample } from "../../../dev/sample";
import { testCore } from "../../../test/support/device";
import { addGame, addTeam } from "../../../test/support/records";
import { backupFile, gamesSheetFile } from "../exports";
import { planRestore, restore } from "../restore";

const PHOTO_ID = "0b9f6f0e-6a51-4f0c-9d55-3f1f3c1c7a10";

function picked({ name = "backup.json", content }) {
  const bytes = typeof content === "string" ? strToU8(content) : content;
  return { name, mimeType: null, size: bytes.length, read: async () => bytes };
}

const restoreFrom = async (core, file, bringBack = false) =>
  restore(core, await planRestore(core, picked(file)), bringBack);

async function player() {
  const device = await testCore();
  await addTeam(device.core);
  await addGame(device.core, "2027-01-06T21:15", { id: "first" });
  await addGame(device.core, "2027-01-13T21:15", { id: "second" });
  return device;
}

describe("restore", () => {
  it("gives a wiped device the same records and timings, ready to sync", async () => {
    const [old, wiped] = [await testCore(), await testCore()];
    await loadSample(old.core);
    await old.core.settings.change({ reminderLeadMin: 45, calendarId: "this-device-only" });
    const file = await backupFile(old.core, false);
    await restoreFrom(wiped.core, file);
    expect(wiped.tables()).toEqual(old.tables());
    expect(wiped.core.settings.store.getState()).toMatchObject({ reminderLeadMin: 45, calendarId: null });
    expect(await wiped.core.records.unsynced()).toHaveLength((await old.core.records.unsynced()).length);
    expect((await planRestore(wiped.core, picked(file))).news).toEqual([]);
  });

  it("brings photos too, also from a backup that was unpacked and zipped again", async () => {
    const [old, wiped] = [await player(), await testCore()];
    await old.core.photoStore.write(PHOTO_ID, Uint8Array.of(255, 216, 7));
    await old.core.records.commit((draft) =>
      draft.put("highlight", { id: "h", gameId: "first", photoId: PHOTO_ID, createdAt: draft.now }),
    );
    const files = Object.entries(unzipSync((await backupFile(old.core, true)).content));
    await restoreFrom(wiped.core, {
      content: zipSync(Object.fromEntries(files.map(([path, bytes]) => [`My backup/${path}`, bytes]))),
    });
    expect([...(await wiped.core.photoStore.read(PHOTO_ID))]).toEqual([255, 216, 7]);
  });

  it("keeps newer edits, and brings back what was deleted only on request, stamped anew", async () => {
    const { core, clock, tables } = await player();
    const file = await backupFile(core, false);
    clock.advance(1000);
    await changeGame(core, "first", { notes: "Newer" });
    await deleteGame(core, "second");
    await restoreFrom(core, file);
    expect(tables().game.has("second")).toBe(false);
    await restoreFrom(core, file, true);
    expect(tables().game.get("second").updatedAt).toBeGreaterThan(clock.now());
    expect(tables().game.get("first").notes).toBe("Newer");
  });

  it("reads a backup that an editor saved again as indented UTF-16", async () => {
    const { content } = await backupFile((await player()).core, false);
    const { core, tables } = await testCore();
    await restoreFrom(core, {
      content: Buffer.from(`\uFEFF${JSON.stringify(JSON.parse(content), null, 2)}`, "utf16le"),
    });
    expect(tables().game.size).toBe(2);
  });

  it("counts a damaged record and keeps the rest", async () => {
    const json = JSON.parse((await backupFile((await player()).core, false)).content);
    json.records.game[0].startAt = "soon";
    json.records.team.push(null);
    const { backup } = await planRestore((await testCore()).core, picked({ content: JSON.stringify(json) }));
    expect([backup.damaged, backup.versions.map(({ id }) => id)]).toEqual([2, ["owls", "second"]]);
  });

  it.each([
    ["Date,Opponent", "isn't a Laceup backup"],
    ['{"teams":[]}', "isn't a Laceup backup"],
    ['{"app":"Laceup","format":1,"rec', "cut short"],
    ['{"app":"Laceup","format":1}', "missing some of its parts"],
    ['{"app":"Laceup","format":2}', "newer version"],
    ["PK\u0003\u0004 and no more", "cut short"],
  ])("refuses %j with its cause", async (content, cause) => {
    await expect(planRestore((await testCore()).core, picked({ content }))).rejects.toThrow(cause);
  });

  it("refuses a huge file without reading it", async () => {
    const file = { name: "film.mov", mimeType: null, size: 2 ** 30, read: jest.fn() };
    await expect(planRestore((await testCore()).core, file)).rejects.toThrow("100 MB");
    expect(file.read).not.toHaveBeenCalled();
  });
});

describe("the spreadsheet", () => {
  const rowsOf = async (core) => papa.parse((await gamesSheetFile(core)).content, { header: true }).data;

  it("has every game, with zero as 0 and an unknown stat as an empty cell", async () => {
    const { core } = await player();
    await core.records.commit((draft) => {
      draft.put("log", {
        id: "first",
        result: "W",
        ourScore: 5,
        theirScore: 0,
        stats: { goals: 0, assists: null },
        loggedAt: draft.now,
      });
      draft.put("log", { id: "second", stats: { assists: 2 }, loggedAt: draft.now });
    });
    expect(await rowsOf(core)).toMatchObject([
      {
        Date: "2027-01-06",
        Time: "21:15",
        Opponent: "Otters",
        Result: "Win",
        "Their score": "0",
        Goals: "0",
        Assists: "",
      },
      { Date: "2027-01-13", Result: "", "Their score": "", Goals: "", Assists: "2" },
    ]);
  });

  it.each(["=1+1", "+SUM(A1)", "-2+3", "@cmd", '=HYPERLINK("x",\n"y")'])(
    "keeps %j as text",
    async (notes) => {
      const { core } = await player();
      await changeGame(core, "first", { notes });
      expect((await rowsOf(core))[0].Notes).toBe(`'${notes}`);
    },
  );

  it("keeps a hidden custom stat, a negative figure and a label that a game's own column has", async () => {
    const { core } = await player();
    const stat = { type: "decimal", higherIsBetter: true, aggregate: "sum" };
    const statDefs = [
      { ...stat, key: "a", label: "Time" },
      { ...stat, key: "b", label: "=Par", hidden: true },
    ];
    await core.records.commit((draft) => {
      draft.put("sport", { id: "golf", name: "Disc golf", isSetBased: false, hasDoubles: false, statDefs });
      draft.patch("team", "owls", { sportId: "golf" });
      draft.put("log", { id: "first", stats: { a: 1.5, b: -3 }, loggedAt: draft.now });
    });
    expect((await rowsOf(core))[0]).toMatchObject({ Time: "21:15", "Time (stat)": "1.5", "'=Par": "-3" });
  });
});
