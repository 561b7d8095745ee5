import { atMost } from "../checks";
import { LOWER, over, rate, role, sport, stat, WORKLOAD } from "../define";
import { decidingSet, fromSets, setFigures, type Sets, shareWon, usualSets, wonByTwo } from "../sets";
import type { Reading } from "../types";
import { WIN_RATE } from "./common";

const aces = stat("aces", "ace", "ACE");
const winners = stat("winners", "winner", "WIN", "put-aways");
const unforcedErrors = stat("unforcedErrors", "unforced error", "UE", "ufe, errors, unforced", LOWER);
const matchWinPct = { ...WIN_RATE, label: "Match win %" };

const total = (sets: Sets, figure: (set: Sets[number]) => number): number =>
  sets.reduce((sum, set) => sum + figure(set), 0);

const whitewashes = (least: number): Reading =>
  fromSets((sets) => total(sets, ({ our, their }) => Number(our >= least && their === 0)));

/** A match tie-break, played to ten in place of a deciding set, counts as one game. */
const tennisGames = (side: "our" | "their"): Reading =>
  fromSets((sets) =>
    total(sets, (set) => {
      const highest = Math.max(set.our, set.their);
      return highest >= 10 && decidingSet(sets).includes(set) ? Number(set[side] === highest) : set[side];
    }),
  );

const gamesWon = stat("gamesWon", "game won/games won", "GW", "", { derive: tennisGames("our") });
const gamesLost = stat("gamesLost", "game lost/games lost", "GL", "", {
  ...LOWER,
  derive: tennisGames("their"),
});
const breakPointsWon = stat("breakPointsWon", "break point won/break points won", "BPW", "breaks");
const breakPointChances = stat("breakPointChances", "break point chance", "BP", "break points", WORKLOAD);
const TENNIS_SETS = setFigures("set");

const isTennisSet = (winner: number, loser: number): boolean =>
  wonByTwo(6, 10)(winner, loser) || (winner === 7 && loser === 6);

const TENNIS = {
  main: [aces, stat("doubleFaults", "double fault", "DF", "dfs", LOWER)],
  further: [
    winners,
    unforcedErrors,
    breakPointsWon,
    breakPointChances,
    stat("tieBreakPointsWon", "tie-break point won/tie-break points won", "TBW"),
    stat("tieBreakPointsLost", "tie-break point lost/tie-break points lost", "TBL", "", LOWER),
  ],
  derived: [
    ...TENNIS_SETS.derived,
    gamesWon,
    gamesLost,
    stat("bagels", "6–0 set", "6–0", "bagel, bagels", { feat: true, derive: whitewashes(6) }),
  ],
  rates: [
    matchWinPct,
    ...TENNIS_SETS.rates,
    shareWon("gameWinPct", "Game win %", "GW%", gamesWon, gamesLost),
    rate(
      "breakPointPct",
      "Break point %",
      "BP%",
      "break point conversion",
      over(breakPointsWon, breakPointChances),
    ),
  ],
  checks: [
    usualSets(isTennisSet, "most sets end 6–0 to 6–4, 7–5 or 7–6"),
    atMost([breakPointsWon], breakPointChances),
  ],
};

export const tennis = sport({
  id: "tennis",
  name: "Tennis",
  icon: "tennis",
  setNoun: "set",
  hasDoubles: true,
  roles: [role("Singles", "", TENNIS), role("Doubles", "mixed, dubs", TENNIS)],
});

const PICKLEBALL_GAMES = setFigures("game");

const PICKLEBALL = {
  main: [],
  further: [
    aces,
    winners,
    stat("missedServes", "missed serve", "MS", "service faults, serve errors", LOWER),
    stat("kitchenFaults", "kitchen fault", "KF", "nvz faults, kitchen violations", LOWER),
    unforcedErrors,
  ],
  derived: [
    ...PICKLEBALL_GAMES.derived,
    stat("pickles", "11–0 game", "11–0", "pickle, pickles, bagel, bagels, shutouts", {
      feat: true,
      derive: whitewashes(11),
    }),
  ],
  rates: [
    matchWinPct,
    ...PICKLEBALL_GAMES.rates,
    rate("pointDifference", "Point difference per game", "+/-", "point difference, point differential", {
      of: fromSets((sets) => total(sets, ({ our, their }) => our - their)),
      per: fromSets((sets) => sets.length),
      display: "tenths",
      formula: "(Points won − points lost) ÷ games",
    }),
  ],
  checks: [usualSets(wonByTwo(11, 15, 21), "most games go to 11, 15 or 21, won by two")],
};

export const pickleball = sport({
  id: "pickleball",
  name: "Pickleball",
  aliases: ["pickle ball"],
  icon: "table-tennis",
  setNoun: "game",
  hasDoubles: true,
  roles: [role("Doubles", "mixed, dubs", PICKLEBALL), role("Singles", "", PICKLEBALL)],
});
