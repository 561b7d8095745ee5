import {
  careersOf,
  recordAgainstOpponent,
  recordInSeason,
  scoringStreaksIn,
  winLossNote,
  winLossOf,
  winLossText,
  winRateText,
  winStreaksIn,
} from "..";
import { groupGames } from "../groups";
import { loggedGames } from "../loggedGames";
import { select, streakSelection } from "../selection";
import { streaksOf, streakText, wonOutright } from "../streaks";
import { history, withGoals, withResults } from "./history";

const idsOf = (games) => games.map(({ game }) => game.id);

describe("a record", () => {
  test("counts forfeits, skips games with no result, and notes overtime", () => {
    const extra = [
      { result: "L", decidedIn: "overtime" },
      { result: "L", decidedIn: "shootout" },
    ];
    const games = loggedGames(history([...withResults("WWFfT?"), ...extra]));
    expect(winLossText(winLossOf(games))).toBe("3-3-1");
    expect(winLossNote(winLossOf(games))).toBe("2 losses in OT/SO · 2 forfeits");
    expect(winRateText(games)).toBe("50% win rate");
  });

  test("against an opponent joins spellings within a sport, and TBD has none", () => {
    const against = (opponent, result, teamId = "owls") => ({ result, game: { opponent, teamId } });
    const tables = history(
      [
        against("The Otters", "W"),
        against("otter's", "W", "seals"),
        against("Otters", "L"),
        against("Otters 2", "T"),
        against("TBD", "W"),
        against("Otters", "W", "saints"),
      ],
      { teams: [{}, { id: "seals" }, { id: "saints", sportId: "softball" }] },
    );
    const recordAt = (id) => recordAgainstOpponent(tables, tables.game.get(id));
    expect(["g0", "g3", "g4", "g5"].map(recordAt)).toEqual(["2-1-0", "0-0-1", null, "1-0-0"]);
    const opponents = groupGames(tables, loggedGames(tables), "opponent");
    expect(opponents.map(({ name, games }) => `${name}: ${games.length}`)).toEqual([
      "Otters: 3",
      "Otters 2: 1",
      "Otters: 1",
    ]);
  });

  test("in a season goes by the date in the game's own zone", () => {
    const seasons = [
      { id: "first", startDate: "2026-01-07", endDate: "2026-01-14" },
      { id: "open", startDate: "2026-01-15" },
      { id: "next", startDate: "2026-02-04" },
      { id: "empty", startDate: "2026-06-01" },
    ];
    const tables = history(withResults("WWLTW"), { seasons });
    const records = [...tables.season.values()].map((season) => recordInSeason(tables, season));
    expect(records).toEqual(["2-0-0", "0-1-1", "1-0-0", null]);
  });

  test("with a partner joins spellings and leaves out singles", () => {
    const tables = history([{ partner: "priya" }, {}, { partner: "Priya" }], {
      teams: [{ sportId: "tennis" }],
    });
    const partners = groupGames(tables, loggedGames(tables), "partner");
    expect(partners.map(({ name, games }) => [name, idsOf(games)])).toEqual([["Priya", ["g0", "g2"]]]);
  });
});

describe("streaks", () => {
  test.each([
    ["WWWLWW", "2 games", "3 games"],
    ["WWTW", "1 game", "2 games"],
    ["WWFW", "1 game", "2 games"],
    ["WWf", null, "2 games"],
    ["?WW?WWW?L", null, "5 games, 1 not recorded"],
    ["WW?", "2 games, 1 not recorded", "2 games, 1 not recorded"],
    ["L?", null, null],
  ])("of wins in %s", (results, ...expected) => {
    const { current, best } = streaksOf(loggedGames(history(withResults(results))), wonOutright);
    expect([current, best].map((streak) => streak && streakText(streak))).toEqual(expected);
  });

  test("of wins run per team, through a change of role", () => {
    const logs = [
      { result: "W" },
      { result: "L", game: { teamId: "seals" } },
      { result: "W", roles: ["goalie"] },
      { result: "W" },
    ];
    const tables = history(logs, { teams: [{}, { id: "seals" }] });
    const [owls, seals] = winStreaksIn(tables, careersOf(tables)[0]);
    expect(idsOf(select(tables, streakSelection(owls, owls.current)).games)).toEqual(["g0", "g2", "g3"]);
    expect(seals.best).toBeNull();
  });

  test("of points go on with a goal, and end only when assists are known too", () => {
    const [career] = careersOf(history(withGoals(1, 2, 0, 1)));
    const current = scoringStreaksIn({ career, games: career.games }).map(
      (kind) => `${kind.name}: ${streakText(kind.current)}`,
    );
    expect(current).toEqual(["Goal streak: 1 game", "Point streak: 3 games, 1 not recorded"]);
  });
});

test("the games behind a season's best are that season's alone", () => {
  const tables = history(withGoals(5, 2, 1, 2), { seasons: [{ id: "late", startDate: "2026-01-10" }] });
  const selection = { careerId: "ice-hockey/skater", seasonId: "late", measureKey: "goals", bestOnly: true };
  expect(idsOf(select(tables, selection).games)).toEqual(["g1", "g3"]);
  expect(select(tables, { careerId: "soccer/keeper" }).games).toEqual([]);
});
