import { cached } from "@/lib/memo";
import { derived, type Tables } from "@/records";
import { formatTotal, type Role, type Stat, statPhrase } from "@/sports";
import {
  type Career,
  careersOf,
  countedStats,
  gameNoun,
  GAMES_PLAYED,
  leastValuesIn,
  LOG_TABLES,
  type LoggedGame,
  type LoggedGames,
  loggedGamesOfTeam,
  milestonesOf,
  scoredAtLeast,
  scoringStreakName,
  streaksOf,
  type StreakTest,
  teamsIn,
  wonOutright,
} from "@/stats";

type Step = { value: number; logged: LoggedGame };

export type Achievement = Step & {
  kind: "milestone" | "record" | "streak";
  /** What it is a step of, such as a skater's career goals. The series and the value identify it. */
  series: string;
  /** A win streak is a team's, and has none. */
  careerId?: string;
  title: string;
  /** The value as it is written. */
  figure: string;
  /** A milestone in a lower-is-better or workload stat is noted, not cheered. */
  quiet: boolean;
};

const SHORTEST_STREAK = 3;

/** Each game that beat an earlier value, with the value that it beat. */
function newHighs(stat: Stat, games: LoggedGames): (Step & { beaten: number })[] {
  const steps: (Step & { beaten: number })[] = [];
  let best: number | null = null;
  leastValuesIn(stat, games).forEach((value, index) => {
    if (value === null || (best !== null && value <= best)) return;
    if (best !== null && value > 0) steps.push({ value, beaten: best, logged: games[index] as LoggedGame });
    best = value;
  });
  return steps;
}

/** Each streak that became the longest so far before it met an unknown game. */
function newBestStreaks(games: LoggedGames, test: StreakTest): Step[] {
  const steps: Step[] = [];
  let toBeat = SHORTEST_STREAK - 1;
  for (const streak of streaksOf(games, test).all) {
    if (streak.length <= toBeat) continue;
    const firstGap = streak.games.findIndex((logged) => test(logged) === null);
    const value = firstGap < 0 ? streak.length : firstGap;
    if (value > toBeat) steps.push({ value, logged: streak.games[value - 1] as LoggedGame });
    toBeat = streak.length;
  }
  return steps;
}

const streakFrom = (step: Step, series: string, title: string): Achievement => ({
  ...step,
  kind: "streak",
  series: `streak/${series}`,
  title,
  figure: String(step.value),
  quiet: false,
});

const milestones = ({ id, role, games }: Career): Achievement[] =>
  countedStats(role).flatMap((stat) =>
    milestonesOf(stat, games).reached.map(({ target, logged }) => ({
      kind: "milestone",
      series: `milestone/${id}/${stat.key}`,
      careerId: id,
      value: target,
      logged,
      title: stat === GAMES_PLAYED ? statPhrase(stat, target) : `${target} career ${stat.many}`,
      figure: String(target),
      quiet: stat.direction !== "higher",
    })),
  );

function recordTitle(stat: Stat, { value, beaten, logged }: Step & { beaten: number }): string {
  if (stat.aggregate !== "sum" || stat.type === "time") return `${stat.label}: ${formatTotal(stat, value)}`;
  const isFirst = value === 1 && beaten === 0 && !stat.signed;
  return isFirst ? `First ${stat.one}` : `${statPhrase(stat, value)} in a ${gameNoun(logged.sport)[0]}`;
}

const hasRecords = ({ direction, type, aggregate }: Stat): boolean =>
  direction === "higher" && (type !== "bool" || aggregate === "sum");

const personalRecords = ({ id, role, games }: Career): Achievement[] =>
  role.stats.filter(hasRecords).flatMap((stat) =>
    newHighs(stat, games).map((step) => ({
      kind: "record",
      series: `record/${id}/${stat.key}`,
      careerId: id,
      value: step.value,
      logged: step.logged,
      title: recordTitle(stat, step),
      figure: formatTotal(stat, step.value),
      quiet: false,
    })),
  );

/** Where a stat has a harder streak, as ten points is in basketball, the easy one would come up every game. */
const hardestStreaks = ({ scoring }: Role): Role["scoring"] =>
  scoring.filter(
    ({ stat, atLeast }) => !scoring.some((other) => other.stat === stat && other.atLeast > atLeast),
  );

const scoringStreaks = ({ id, role, games }: Career): Achievement[] =>
  hardestStreaks(role).flatMap((scoring) =>
    newBestStreaks(games, scoredAtLeast(scoring)).map((step) => ({
      ...streakFrom(step, `${id}/${scoring.stat.key}`, `${step.value}-game ${scoringStreakName(scoring)}`),
      careerId: id,
    })),
  );

const achievementsBySport = derived(LOG_TABLES, (tables) =>
  cached((sportId: string): readonly Achievement[] => {
    const careers = careersOf(tables).filter(({ sport }) => sport.id === sportId);
    const teams = [...tables.team.values()].filter((team) => team.sportId === sportId);
    const winStreaks = teams.flatMap(({ id }) =>
      newBestStreaks(loggedGamesOfTeam(tables, id), wonOutright).map((step) =>
        streakFrom(step, `${id}/wins`, `${step.value} wins in a row`),
      ),
    );
    return [
      ...careers.flatMap(milestones),
      ...careers.flatMap(personalRecords),
      ...careers.flatMap(scoringStreaks),
      ...winStreaks,
    ];
  }),
);

/** All that the logs of a sport have achieved: milestones, then records, then streaks, each series rising. */
export const achievementsOfSport = (tables: Tables, sportId: string): readonly Achievement[] =>
  achievementsBySport(tables)(sportId);

/** What was achieved in these games and is worth cheering, the latest first. */
export function achievementsIn(tables: Tables, games: LoggedGames): Achievement[] {
  const among = new Set(games.map(({ game }) => game));
  return [...new Set(teamsIn(games).map(({ sportId }) => sportId))]
    .flatMap((sportId) => achievementsOfSport(tables, sportId))
    .filter(({ quiet, logged }) => !quiet && among.has(logged.game))
    .sort((a, b) => b.logged.game.startAt - a.logged.game.startAt);
}
