import { cached, cachedPer } from "@/lib/memo";
import {
  defineStat,
  type Played,
  type Rate,
  type Role,
  type Sport,
  type Stat,
  statValue,
  sum,
  totalOf,
  WIN_RATE,
} from "@/sports";
import { isRate, knownHeadlines, type LoggedGames, type Measure, shortLabel } from "@/stats";

/** Written as W-L-T, and ranked by win rate. */
export const RECORD: Rate = { ...WIN_RATE, key: "record", label: "Record" };

export const statOf = (role: Role | undefined, ...keys: string[]): Stat | undefined =>
  keys.map((wanted) => role?.stats.find(({ key }) => key === wanted)).find(Boolean);

const LONGEST_NAME = 16;

/** Inside a sentence: "batting average", "ERA". */
export const nameOf = (measure: Measure): string =>
  isRate(measure)
    ? (measure.label.length > LONGEST_NAME ? shortLabel(measure) : measure.label).replace(
        /^\p{Lu}(?!\p{Lu})/u,
        (letter) => letter.toLowerCase(),
      )
    : measure.many;

export type Unit = "goal" | "run" | "point";

/** What a sport's scoreboard counts. */
export const unitOf = ({ roles: [role] }: Sport): Unit =>
  statOf(role, "goals") ? "goal" : statOf(role, "runs") ? "run" : "point";

const fromScores =
  (figure: (ours: number, theirs: number) => number) =>
  ({ log: { ourScore, theirScore } }: Played): number | null =>
    ourScore === null || theirScore === null ? null : figure(ourScore, theirScore);

const teamStat = (key: string, nouns: string, rest: Partial<Stat>): Stat =>
  defineStat(`team.${key}`, nouns, "", "", rest);

export const isTeamStat = ({ key }: Measure): boolean => key.startsWith("team.");

export const MARGIN = teamStat("margin", "margin/margin", {
  aggregate: "avg",
  direction: "workload",
  derive: fromScores((ours, theirs) => Math.abs(ours - theirs)),
});

const statsOfUnit = cached((unit: Unit) => ({
  scored: teamStat("scored", `team ${unit}`, { derive: ({ log }) => log.ourScore }),
  allowed: teamStat("allowed", `team ${unit} allowed/team ${unit}s allowed`, {
    direction: "lower",
    derive: ({ log }) => log.theirScore,
  }),
  combined: teamStat("combined", `${unit} by both teams/${unit}s by both teams`, {
    derive: fromScores((ours, theirs) => ours + theirs),
  }),
  difference: teamStat("difference", `${unit} difference/${unit} difference`, {
    signed: true,
    derive: fromScores((ours, theirs) => ours - theirs),
  }),
  margin: MARGIN,
}));

export type TeamStats = ReturnType<typeof statsOfUnit>;

/** The scoreboard as stats, so that the engine can add them up like any other. */
export const teamStatsOf = (sport: Sport): TeamStats => statsOfUnit(unitOf(sport));

/** Figures that players ask about and that Stats has no row for, each with the keys of its inputs. */
const SPOKEN_STATS: [inputs: string, make: (...inputs: Stat[]) => Stat][] = [
  [
    "hits doubles triples homeRuns",
    (hits, ...longer) =>
      defineStat("singles", "single", "1B", "", { derive: sum(hits, [-1, sum(...longer)]) }),
  ],
  [
    "doubles triples homeRuns",
    (...longer) => defineStat("extraBaseHits", "extra-base hit", "XBH", "", { derive: sum(...longer) }),
  ],
  [
    "hits walks hitByPitch",
    (...ways) =>
      defineStat(
        "timesOnBase",
        "time on base/times on base",
        "TOB",
        "reach base, reached base, reaching base, get on base, got on base",
        totalOf(...ways),
      ),
  ],
  [
    "runsAllowed earnedRuns",
    (runs, earned) =>
      defineStat("unearnedRunsAllowed", "unearned run", "", "", {
        direction: "lower",
        derive: sum(runs, [-1, earned]),
      }),
  ],
  [
    "yellowCards redCards",
    (...cards) =>
      defineStat("cards", "yellow or red card", "", "card, cards, carded", {
        direction: "lower",
        derive: sum(...cards),
      }),
  ],
  [
    "outs earnedRuns",
    (innings, earnedRuns) =>
      defineStat("qualityStarts", "quality start", "QS", "", {
        feat: true,
        derive: (played) => {
          const [outs, earned] = [statValue(innings, played), statValue(earnedRuns, played)];
          return outs === null || earned === null ? null : Number(outs >= 18 && earned <= 3);
        },
      }),
  ],
];

export const measuresOf = cachedPer((role: Role): readonly Measure[] => [
  ...role.stats,
  ...role.rates,
  ...SPOKEN_STATS.flatMap(([keys, make]) => {
    const inputs = keys.split(" ").map((key) => statOf(role, key));
    return inputs.every((input) => input !== undefined) ? make(...inputs) : [];
  }),
]);

/** How many of the stored unit make one as it is spoken: seconds in a minute, outs in an inning. */
export const storedPerUnit = ({ type }: Stat): number => (type === "time" ? 60 : type === "innings" ? 3 : 1);

/** "Strikeouts per 9 innings", "At-bats per home run". */
export function ratioOf(above: Stat, below: Stat, count: number): Rate {
  const label = `${above.label} per ${count === 1 ? below.one : `${count} ${below.many}`}`;
  return {
    key: `${above.key}/${below.key}`,
    label,
    abbr: "",
    aliases: [],
    direction: above.direction,
    display: "hundredths",
    formula: () => label,
    terms: [[sum([count / storedPerUnit(above), above]), sum([1 / storedPerUnit(below), below])]],
  };
}

/** "Home runs as a share of hits". */
export const shareOf = (part: Stat, whole: Stat): Rate => ({
  ...ratioOf(part, whole, 1),
  label: `Share of ${whole.many} that are ${part.many}`,
  display: "percent",
});

/** "Walks plus hits". */
export function sumOf(parts: readonly Stat[]): Stat {
  const name = parts.map(({ many }) => many).join(" plus ");
  return defineStat(parts.map(({ key }) => key).join("+"), `${name}/${name}`, "", "", {
    ...totalOf(...parts),
    direction: parts.every(({ direction }) => direction === "lower") ? "lower" : "higher",
  });
}

/** A stat that adds up over games. */
export const isTotal = (measure: Measure): measure is Stat & { aggregate: "sum" } =>
  !isRate(measure) && measure.aggregate === "sum";

/** What "my average" is. */
export const averageOf = (role?: Role): Rate | undefined =>
  role?.rates.find(({ key }) => /^(avg|gaa|era|pointsPerGame|goalsPerGame)$/.test(key));

/** What "I scored" counts. */
export const scoredStat = (role?: Role): Stat | undefined =>
  statOf(role, "goals", "runs", "tries", "touchdowns", "points");

export const isGivenUp = ({ key }: Measure): boolean => /Allowed|Against|^earnedRuns/.test(key);

/** What "I allowed" counts. */
export const allowedStat = (role?: Role): Stat | undefined => statOf(role, "goalsAgainst", "runsAllowed");

/** What a game is judged by when the question doesn't say. A bad one for a goalie or a pitcher is one that let in most. */
export const leadingStat = (role: Role, end: "best" | "worst" = "best"): Stat | undefined =>
  (end === "worst" ? allowedStat(role) : undefined) ??
  statOf(role, "points") ??
  role.stats.find(({ direction }) => direction === "higher") ??
  role.stats[0];

/** The same for a longer stretch, where a goalie, a batter and a pitcher go by a rate. */
export function leadingMeasure(role: Role, games: LoggedGames): Measure {
  if (role.rates[0]?.key === WIN_RATE.key) return RECORD;
  const first = knownHeadlines(role, games, 1)[0]?.measure;
  return first && !isRate(first) ? (leadingStat(role) ?? first) : (first ?? RECORD);
}
