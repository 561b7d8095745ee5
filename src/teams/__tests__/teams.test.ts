import { setAvailability } from "@/games";

import { testCore } from "../../../test/support/device";
import { addGame, addTeam } from "../../../test/support/records";
import { deleteTeam, saveSeason, saveTeam } from "../commands";
import { teamFormOf } from "../form";
import { followingSeason, seasonOn, suggestedSeason } from "../seasons";

it("puts a date in the season that covers it", async () => {
  const { core, tables } = await testCore();
  const seasons = {
    open: ["2026-01-01", null],
    fall: ["2026-09-01", "2026-11-30"],
    cup: ["2026-10-10", "2026-10-11"],
  };
  for (const [id, [startDate, endDate]] of Object.entries(seasons))
    await saveSeason(core, { id, teamId: "owls", name: id, startDate, endDate });
  const days = ["2025-12-31", "2026-08-31", "2026-10-11", "2026-11-30", "2026-12-01"];
  expect(days.map((day) => seasonOn(tables(), "owls", day)?.id)).toEqual([
    undefined,
    "open",
    "cup",
    "fall",
    undefined,
  ]);
});

it("suggests the season under way, and then the one after it", () => {
  const winter = suggestedSeason("2027-01-08");
  expect(winter).toEqual({ name: "Winter 2027", startDate: "2026-12-01", endDate: null });
  expect(followingSeason(winter, "2027-02-20")).toMatchObject({
    name: "Spring 2027",
    startDate: "2027-03-01",
  });
  expect(followingSeason(winter, "2027-10-02")).toMatchObject({ name: "Fall 2027", startDate: "2027-09-01" });
});

it("gives a new team a season, a colour of its own and a role of its sport", async () => {
  const { core, tables } = await testCore();
  const owls = await addTeam(core);
  const form = teamFormOf(core);
  const { result } = await saveTeam(core, {
    ...form,
    team: { ...form.team, name: "Saints", sportId: "softball", role: "goalie" },
  });
  expect([result.role, seasonOn(tables(), result.id, "2027-01-08").name]).toEqual(["batter", "Winter 2027"]);
  expect(result.color).not.toBe(owls.color);
});

it("deletes a team with all that is its own and nothing else, and can undo that", async () => {
  const { core, tables } = await testCore();
  for (const teamId of ["owls", "seals"]) {
    await addTeam(core, { id: teamId });
    const { id } = await addGame(core, "2027-01-06T21:15", { id: `${teamId}-game`, teamId });
    await setAvailability(core, id, "in");
    await core.records.commit((draft) => {
      draft.put("log", { id, loggedAt: draft.now });
      draft.put("highlight", { id, gameId: id, text: "Top shelf", createdAt: draft.now });
    });
  }
  const held = () =>
    ["game", "availability", "log", "highlight"].map((type) => [...tables()[type].keys()].sort().join());
  const { undo } = await deleteTeam(core, "owls");
  expect(held()).toEqual(Array(4).fill("seals-game"));
  await undo();
  expect(held()).toEqual(Array(4).fill("owls-game,seals-game"));
});
