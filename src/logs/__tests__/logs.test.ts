import { sportById } from "@/sports";

import { testCore } from "../../../test/support/device";
import { addGame, addTeam } from "../../../test/support/records";
import { deleteLog, saveLog } from "../commands";
import { stepped } from "../entry";
import { logForm, logFormOf } from "../form";
import { knownPartners, nextToLog } from "../lookups";
import { deriveResult } from "../result";
import { logWarnings } from "../warnings";

const sets = (...scores) => scores.map(([our, their]) => ({ our, their }));

async function withGame(teamFields = {}) {
  const { core, tables, clock } = await testCore();
  const team = await addTeam(core, teamFields);
  const { id } = await addGame(core, "2027-01-06T21:15");
  const sport = sportById(tables(), team.sportId);
  function read(changes) {
    const stored = tables().log.get(id);
    const form = logFormOf(sport, team, stored, []);
    return logForm(sport, team, stored).safeParse({
      ...form,
      ...changes,
      stats: { ...form.stats, ...changes.stats },
    });
  }
  /** Opens the form, changes these fields and saves. */
  async function edit(changes) {
    const { log, highlights } = read(changes).data;
    await saveLog(core, { ...log, id }, highlights);
    return tables().log.get(id);
  }
  const problems = (changes) =>
    read(changes).error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`);
  return { core, tables, clock, id, sport, team, read, edit, problems };
}

it.each([
  [{ ourScore: 5, theirScore: 3 }, "W"],
  [{ ourScore: 0, theirScore: 1 }, "L"],
  [{ ourScore: 0, theirScore: 0 }, "T"],
  [{ ourScore: 5 }, null],
  [{ sets: sets([11, 9], [0, 11], [11, 9]) }, "W"],
  [{ sets: sets([11, 2], [9, 11]) }, "T"],
  [{ ourScore: 1, theirScore: 2, sets: sets([11, 2]) }, "L"],
])("derives the result of %j", (log, result) => {
  expect(deriveResult(log)).toBe(result);
});

it("derives the result again when a score is corrected, unless it was overridden", async () => {
  const { edit } = await withGame();
  await edit({ ourScore: "5", theirScore: "3" });
  expect(await edit({ theirScore: "6" })).toMatchObject({ result: "L", resultOverridden: false });
  await edit({ override: "forfeitW", decidedIn: "overtime" });
  expect(await edit({ theirScore: "5" })).toMatchObject({
    result: "forfeitW",
    resultOverridden: true,
    decidedIn: null,
  });
});

it("stores a zero and leaves a blank out", async () => {
  const { edit } = await withGame();
  expect((await edit({ stats: { goals: "2", penaltyMinutes: "0" } })).stats).toEqual({
    goals: 2,
    penaltyMinutes: 0,
  });
  expect((await edit({ stats: { goals: "" } })).stats).toEqual({ penaltyMinutes: 0 });
});

it("drops the stats of a role that was unticked, and keeps those that the form never showed", async () => {
  const { core, id, edit } = await withGame({
    sportId: "softball",
    role: "batter",
    untrackedStats: ["hitByPitch"],
  });
  const stats = { hits: 2, hitByPitch: 1, outs: 17, fromANewerLaceup: 4 };
  await saveLog(core, { id, roles: ["batter", "pitcher"], stats }, []);
  expect((await edit({})).stats).toEqual(stats);
  expect((await edit({ roles: ["batter"] })).stats).toEqual({ hits: 2, hitByPitch: 1, fromANewerLaceup: 4 });
});

it("ignores empty sets, never fills in the score from sets, and has no partner in singles", async () => {
  const { edit } = await withGame({ sportId: "pickleball", role: "doubles" });
  const log = await edit({ sets: sets(["", ""], ["11", "0"], ["", ""]), partner: " Priya " });
  expect(log).toMatchObject({ sets: sets([11, 0]), ourScore: null, result: "W", partner: "Priya" });
  expect((await edit({ roles: ["singles"] })).partner).toBeNull();
});

it("refuses malformed figures beside their fields", async () => {
  const { problems } = await withGame({ sportId: "tennis", role: "singles" });
  expect(problems({ ourScore: "1000", theirScore: "-", sets: sets(["6", ""]) })).toEqual([
    "ourScore: Scores go from 0 to 999",
    "theirScore: Scores go from 0 to 999",
    "sets.0.their: Enter both scores",
  ]);
  expect(problems({ stats: { aces: "1.5", winners: "-2" } })).toEqual([
    "stats.aces: Enter a whole number",
    "stats.winners: Enter 0 or more",
  ]);
});

it("doubts a partner who is an opponent, and a score that the sets contradict", async () => {
  const { sport, team, read } = await withGame({ sportId: "pickleball", role: "doubles" });
  const { log } = read({ ourScore: "0", theirScore: "1", sets: sets(["11", "4"]), partner: "Jo" }).data;
  expect(logWarnings(sport, team, { opponent: "Sam & jo" }, log)).toEqual([
    "Jo is both your partner and your opponent.",
    "The overall score and the games give different results.",
  ]);
});

it.each([
  [{ type: "count" }, ["2", "1", "0", "", "0"]],
  [{ type: "count", signed: true }, ["+1", "0", "-1"]],
  [{ type: "decimal" }, ["1.1", "0.1", "0", ""]],
  [{ type: "innings" }, ["1.2", "0.2", "0.0", ""]],
])("steps %j down through %j", (stat, texts) => {
  expect(texts.slice(0, -1).map((text) => stepped(stat, text, -1))).toEqual(texts.slice(1));
});

it("saves a log with its highlights, which outlast it", async () => {
  const { core, tables, id, edit } = await withGame();
  await edit({
    highlights: [
      { id: "a", text: "Top shelf", photoId: null },
      { id: "b", text: " ", photoId: null },
    ],
  });
  await deleteLog(core, id);
  expect([tables().log.size, [...tables().highlight.keys()]]).toEqual([0, ["a"]]);
});

it("offers the earliest recent game next, and each partner once", async () => {
  const { core, tables, clock, id, edit } = await withGame({ sportId: "pickleball", role: "doubles" });
  const games = [];
  for (const day of ["2026-11-01", "2027-01-02", "2027-01-04"])
    games.push(await addGame(core, `${day}T10:00`));
  expect(nextToLog(tables(), clock.now(), id)).toBe(games[1]);
  await saveLog(core, { id: games[1].id, partner: "priya" }, []);
  await saveLog(core, { id: games[2].id, partner: "Jo" }, []);
  await edit({ partner: "Priya" });
  expect(nextToLog(tables(), clock.now(), id)).toBe(games[0]);
  expect(knownPartners(tables(), "pickleball")).toEqual(["Priya", "Jo"]);
  expect(knownPartners(tables(), "tennis")).toEqual([]);
});
