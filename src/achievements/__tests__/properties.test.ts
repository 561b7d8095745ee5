import fc from "fast-check";

import { BUILT_IN_SPORTS, enteredStats } from "@/sports";
import {
  bestGames,
  careersOf,
  figureOf,
  groupGames,
  milestonesOf,
  scoredAtLeast,
  scoringStreaksIn,
  streaksOf,
  winLossOf,
  winStreaksIn,
} from "@/stats";
import { after, history, putWeek } from "@/stats/__tests__/history";

import { achievementsOfSport } from "../derive";

const holds = (property) => fc.assert(property, { seed: 20270108, numRuns: 60 });

const count = fc.option(fc.nat(9), { freq: 4 });

const logOf = (sport) =>
  fc.record({
    ourScore: count,
    theirScore: count,
    roles: fc.subarray(
      sport.roles.map(({ id }) => id),
      { minLength: 1, maxLength: sport.combinesRoles ? 2 : 1 },
    ),
    stats: fc.record(Object.fromEntries(enteredStats(sport).map(({ key }) => [key, count]))),
    sets: fc.array(fc.record({ our: fc.nat(11), their: fc.nat(11) }), { maxLength: sport.setNoun ? 3 : 0 }),
    game: fc.record({
      teamId: fc.constantFrom("owls", "seals"),
      opponent: fc.constantFrom("Otters", "the otters", "Hawks", "TBD"),
      // Few enough starts that some games share one.
      startAt: fc.nat(30).map((day) => Date.UTC(2026, 0, day)),
    }),
  });

const players = fc.constantFrom(...BUILT_IN_SPORTS).chain((sport) =>
  fc.record({
    sport: fc.constant(sport),
    logs: fc.array(logOf(sport), { minLength: 1, maxLength: 25, size: "max" }),
    another: logOf(sport),
    pick: fc.nat(),
  }),
);

const played = (sport, logs) =>
  history(logs, { teams: [{ sportId: sport.id }, { id: "seals", sportId: sport.id, regulation: 45 }] });

const lengths = ({ all, current }) => [all.map(({ length }) => length), current?.length];
const bestOf = (measure, games) => bestGames(measure, games)?.games.map(({ game }) => game.id);

const everything = (tables, sport) => ({
  careers: careersOf(tables).map((career) => {
    const { id, role, games } = career;
    return {
      id,
      record: winLossOf(games),
      figures: [...role.stats, ...role.rates].map((measure) => [
        figureOf(measure, games),
        bestOf(measure, games),
      ]),
      streaks: [...winStreaksIn(tables, career), ...scoringStreaksIn({ career, games })].map(lengths),
      opponents: groupGames(tables, games, "opponent").map((group) => [group.name, winLossOf(group.games)]),
    };
  }),
  achievements: achievementsOfSport(tables, sport.id).map(({ logged, ...rest }) => ({
    ...rest,
    gameId: logged.game.id,
  })),
});

test("a game with a blank stat changes none of that stat's figures", () =>
  holds(
    fc.property(players, ({ sport, logs, another, pick }) => {
      const role = sport.roles.find(({ id }) => id === logs[0].roles[0]);
      // A goalie's blank saves follow from the shots and goals, so they are not unknown.
      const stats = [...role.main, ...role.further].filter(({ derive }) => !derive);
      const stat = stats[pick % stats.length];
      const figuresWith = (all) => {
        const { games } = careersOf(played(sport, all)).find((career) => career.role === role);
        return [
          figureOf(stat, games),
          bestOf(stat, games),
          lengths(streaksOf(games, scoredAtLeast({ stat, atLeast: 1 }))),
          milestonesOf(stat, games).reached.map(({ target, logged }) => [target, logged.game.id]),
        ];
      };
      const blank = { ...another, roles: [role.id], stats: { ...another.stats, [stat.key]: null } };
      expect(figuresWith([...logs, blank])).toEqual(figuresWith(logs));
    }),
  ));

test("the order of logging changes no result", () =>
  holds(
    fc.property(players, fc.infiniteStream(fc.nat()), ({ sport, logs }, draws) => {
      const shuffled = logs
        .map((log, week) => ({ log, week, draw: draws.next().value }))
        .sort((a, b) => a.draw - b.draw);
      const oneByOne = shuffled.reduce(
        (tables, { log, week }, loggedAt) =>
          after(tables, (draft) => putWeek(draft, week, { ...log, loggedAt })),
        played(sport, []),
      );
      expect(everything(oneByOne, sport)).toEqual(everything(played(sport, logs), sport));
    }),
  ));

test("an edit followed by its reversal restores every figure and achievement", () =>
  holds(
    fc.property(players, ({ sport, logs, another, pick }) => {
      const week = pick % logs.length;
      const original = played(sport, logs);
      const before = everything(original, sport);
      const edited = after(original, (draft) => putWeek(draft, week, another));
      expect(everything(edited, sport)).toEqual(everything(played(sport, logs.with(week, another)), sport));
      const reversed = after(edited, (draft) => putWeek(draft, week, logs[week]));
      expect(everything(reversed, sport)).toEqual(before);
    }),
  ));
