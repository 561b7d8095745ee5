import { writeGamesSheet } from "@/backup/gamesSheet";
import { DAY, fromIsoWallTime, momentOf } from "@/lib/time";
import { type LogInput, putLog } from "@/logs";
import { openSource, propose } from "@/readers";
import type { Role, Sport, Stat } from "@/sports";
import { BUILT_IN_SPORTS } from "@/sports/builtIn";

import { acceptAll } from "../accept";
import { owls } from "./support";

const EVENING = { now: "2027-01-08T18:15" };

const valueOf = ({ type, signed }: Stat, seed: number) =>
  ({ count: seed % 7, decimal: (seed % 7) / 2, time: 61 * (seed % 7), innings: seed % 20, bool: seed % 2 })[
    type
  ] - (signed ? 3 : 0);

function logsOf({ roles, combinesRoles, setNoun, hasDoubles }: Sport): Omit<LogInput, "id">[] {
  const sets = [
    { our: 11, their: 7 },
    { our: 8, their: 11 },
    { our: 11, their: 9 },
  ];
  const outcomes = [
    setNoun ? { sets, partner: hasDoubles ? "Priya" : null } : { ourScore: 5, theirScore: 3 },
    { ourScore: 1, theirScore: 2, decidedIn: "overtime" },
    { ourScore: 2, theirScore: 2, result: "W" },
    { result: "forfeitL", sets: setNoun ? sets.slice(0, 1) : [] },
    { ourScore: 4, theirScore: 1, result: "forfeitL" },
    {},
  ];
  const lineups: Role[][] = [...roles.map((role) => [role]), ...(combinesRoles ? [[...roles]] : [])];
  return lineups.flatMap((lineup) =>
    outcomes.map((outcome, turn) => {
      const stats = lineup.flatMap(({ main, further }) => [...main, ...further]);
      const entered = stats.map((stat, place) => [stat.key, valueOf(stat, 3 * turn + place)]);
      return {
        ...outcome,
        roles: lineup.map(({ id }) => id),
        stats: Object.fromEntries(entered.filter((_, place) => (place + turn) % 4 > 0)),
      };
    }),
  );
}

async function carryOver(before, after) {
  const text = await writeGamesSheet(before.tables(), before.clock.now());
  const bytes = new TextEncoder().encode(text);
  const file = { name: "laceup-games.csv", mimeType: null, size: bytes.length, read: async () => bytes };
  const proposal = propose(await openSource({ kind: "files", files: [file] }, { scanner: null }), {
    ...{ teamName: after.team.name, listedAs: null, seasons: [], answers: {} },
    moment: momentOf(after.clock),
  });
  await acceptAll(after.core, after.team, proposal);
  return proposal;
}

it.each(["America/New_York", "UTC"])("weekday mornings in %s import back as mornings", async (zone) => {
  const [before, after] = [await owls({}, EVENING), await owls({}, EVENING)];
  const starts = ["2027-01-12T07:30", "2027-01-13T10:00"].map((time) => fromIsoWallTime(time, zone));
  await before.core.records.commit((draft) => {
    for (const startAt of starts)
      draft.put("game", {
        id: `game${startAt}`,
        teamId: "owls",
        opponent: "Otters",
        durationMin: 60,
        startAt,
        zone,
      });
  });
  await carryOver(before, after);
  expect(after.games().map(({ startAt }) => startAt)).toEqual(starts);
});

it.each(BUILT_IN_SPORTS)("Laceup's own CSV of $name imports back whole", async (sport) => {
  const team = { sportId: sport.id, role: null };
  const [before, after] = [await owls(team, EVENING), await owls(team, EVENING)];
  const logs = logsOf(sport);
  await before.core.records.commit((draft) => {
    const gameAt = (days: number, fields = {}) =>
      draft.put("game", {
        ...{ id: `game${days}`, teamId: "owls", opponent: days % 2 ? "Otters" : "Hawks", durationMin: 75 },
        ...{ startAt: draft.now + days * DAY, zone: "America/New_York", ...fields },
      });
    logs.forEach((log, index) => putLog(draft, { ...log, id: gameAt(-1 - index).id }));
    gameAt(1, { cancelled: true });
    gameAt(2, { zone: "America/Chicago" });
  });

  const proposal = await carryOver(before, after);

  const historyOn = ({ games, tables }: typeof before) =>
    games().map(({ id, opponent, startAt, durationMin, cancelled }) => ({
      ...{ opponent, startAt, durationMin, cancelled },
      ...{ ...tables().log.get(id), id: null, updatedAt: null },
    }));
  expect(historyOn(after)).toEqual(historyOn(before));
  expect(proposal.games.flatMap(({ doubts }) => doubts)).toEqual([]);
});
