import { atMost, type Ceiling, THEIR_SCORE } from "../checks";
import { fullGames, LOWER, perGame, rate, role, stat, sum, WORKLOAD } from "../define";
import { statValue } from "../figures";
import { statPhrase } from "../text";
import type { Check, Reading, Role, Stat } from "../types";
import { minutes } from "./common";

/** Any two of shots against, saves and goals against fix the third. */
const fromTheOtherTwo =
  (first: string, sign: 1 | -1, second: string): Reading =>
  ({ log: { stats } }) => {
    const value = (stats[first] ?? NaN) + sign * (stats[second] ?? NaN);
    return value >= 0 ? value : null;
  };

export const goalsAgainst = stat(
  "goalsAgainst",
  "goal against/goals against",
  "GA",
  "gc, conceded, goals conceded, goals allowed, let in",
  { ...LOWER, derive: fromTheOtherTwo("shotsAgainst", -1, "saves") },
);
export const saves = stat("saves", "save", "SV", "svs, stops", {
  derive: fromTheOtherTwo("shotsAgainst", -1, "goalsAgainst"),
});
const shotsAgainst = stat("shotsAgainst", "shot against/shots against", "SA", "shots, sog, shots faced", {
  ...WORKLOAD,
  derive: fromTheOtherTwo("saves", 1, "goalsAgainst"),
});
export const minutesInGoal: Stat = { ...minutes, key: "minutesInGoal" };

/** A goalie who plays the whole game still leaves the net for a delayed penalty or a last attack. */
const WHOLE_GAME = 0.95;
const LONGEST_OVERTIME_MIN = 30;
const gamesInGoal = fullGames(minutesInGoal, 60);

const keptThemOut: Reading = (played) => {
  const against = statValue(goalsAgainst, played);
  if (against === null) return null;
  const { theirScore, decidedIn, result } = played.log;
  const shootoutGoal = decidedIn === "shootout" && result === "L" ? 1 : 0;
  return Number(
    against === 0 && (theirScore ?? 0) <= shootoutGoal && (gamesInGoal(played) ?? 1) >= WHOLE_GAME,
  );
};

export const shutouts = stat("shutouts", "shutout", "SO", "clean sheet, clean sheets, shut out, goose eggs", {
  feat: true,
  derive: keptThemOut,
});
export const cleanSheets = stat("shutouts", "clean sheet", "CS", "shutout, shutouts", {
  feat: true,
  derive: keptThemOut,
});

const RATES = [
  rate("savePct", "Save %", "SV%", "save percentage, save pct, sv pct", {
    of: saves,
    per: sum(saves, goalsAgainst),
    display: "average",
    formula: "Saves ÷ (saves + goals against)",
  }),
  rate("gaa", "Goals-against average", "GAA", "goals against average", {
    ...LOWER,
    of: goalsAgainst,
    per: gamesInGoal,
    display: "hundredths",
    formula: "Goals against × regulation minutes ÷ minutes played",
  }),
  perGame(goalsAgainst, "GA/G"),
];

const shotsAddUp: Check = (played) => {
  const entered = played.log.stats[shotsAgainst.key] ?? null;
  if (entered === null) return null;
  const counted = shotsAgainst.derive?.(played) ?? null;
  if (counted === null) return atMost([saves, goalsAgainst], shotsAgainst)(played);
  return counted === entered
    ? null
    : `Saves and goals against add up to ${counted}, not ${statPhrase(shotsAgainst, entered)}.`;
};

const gameLength: Ceiling = ({ regulation, log }) => {
  if (regulation === null) return null;
  const overtime = log.decidedIn || log.result === "T" ? LONGEST_OVERTIME_MIN : 0;
  return { most: (regulation + overtime) * 60, words: `a game of ${regulation} minutes` };
};

type Keeping = Pick<Role, "main" | "further"> & { shutouts: Stat; hasStreak?: boolean; checks?: Check[] };

export function goalkeeper(
  name: string,
  { main, further, shutouts, hasStreak = true, checks = [] }: Keeping,
): Role {
  return role(name, "goalie, keeper, goalkeeper, goaltender, netminder, tendy, gk, in net, in goal", {
    main,
    further: [shotsAgainst, ...further],
    derived: [shutouts],
    scoring: hasStreak ? [shutouts] : [],
    rates: RATES,
    checks: [atMost([goalsAgainst], THEIR_SCORE), shotsAddUp, atMost([minutesInGoal], gameLength), ...checks],
  });
}
