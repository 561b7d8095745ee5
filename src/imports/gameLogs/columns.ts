import { distinctLabelOf } from "@/logs";
import type { Team } from "@/records";
import { parseStat, type Role, rolesOf, type Sport, type Stat } from "@/sports";

import type { ProposedGame } from "../proposal";
import { getsDecisions, readDecision } from "./decision";
import { readOutcome } from "./outcome";
import { type RoleColumn, roleColumnOf } from "./roles";

/** What a column can hold other than one stat, each with the headers that it goes by. */
const LOG_PARTS = {
  outcome: {
    label: "Result or score",
    headers:
      /^((team|game|match|final)?(result|score)s?|rslt|res|w\/?l(\/?[td])?|win\/?loss|outcome|final|decided(in)?|ot(\/?so)?)$/,
  },
  ourScore: {
    label: "Our score",
    headers: /^((our|my)(score|goals|runs|points)|us|ours|(goals|runs|points|score)?for)$/,
  },
  theirScore: {
    label: "Their score",
    headers:
      /^((their|opp|opponents?)(score|goals|runs|points)|them|theirs|(goals|runs|points|score)?against)$/,
  },
  sets: { label: "Set scores", headers: /^(sets|(set|game)(scores|\d))$/ },
  partner: { label: "Partner", headers: /^((doubles)?partner|(played)?with)$/ },
  decision: { label: "Pitching decision", headers: /^(pitch(er|ing))?dec(ision)?$/ },
} as const;

type LogPart = keyof typeof LOG_PARTS;
export type Meaning = LogPart | Stat;

/** Blank cells are left out. */
export type Column = { header: string; cells: string[] };

/** Which column is which stat or result. A column that is not in `meanings` is left out. */
export type LogPlan = {
  /** Several only when the sheet says which each game had. */
  roles: readonly Role[];
  meanings: ReadonlyMap<string, Meaning>;
  /** A goalie's GA beside GF is both their own stat and the other team's score. */
  alsoTheirScore?: string;
  roleColumn?: RoleColumn;
  hasSets: boolean;
};

const COUNT = { type: "count" } as const;
const SAT_OUT = /^\s*(dnp|did not (play|dress)|didn['’]?t play|inactive|absent|injured|scratch(ed)?)\b/i;

export const saysSatOut = (cell: string): boolean => SAT_OUT.test(cell);
export const isBlank = (cell: string): boolean => parseStat(COUNT, cell) === null;
export const readCount = (cell: string): number | null | undefined => parseStat(COUNT, cell);

export function columnsOf(games: readonly ProposedGame[]): Column[] {
  const columns = new Map<string, Column>();
  for (const { extras = {} } of games) {
    for (const [header, cell] of Object.entries(extras)) {
      if (!columns.has(header)) columns.set(header, { header, cells: [] });
      if (!isBlank(cell) && !saysSatOut(cell)) columns.get(header)?.cells.push(cell);
    }
  }
  return [...columns.values()].filter(({ cells }) => cells.length > 0);
}

const statsIn = (roles: readonly Role[]): Stat[] => [
  ...new Set(roles.flatMap(({ main, further }) => [...main, ...further])),
];

export function meaningsIn(sport: Sport, roles: readonly Role[]): Meaning[] {
  const applies: Partial<Record<LogPart, boolean>> = {
    sets: sport.setNoun !== null,
    partner: sport.hasDoubles,
    decision: roles.some(getsDecisions),
  };
  const parts = (Object.keys(LOG_PARTS) as LogPart[]).filter((part) => applies[part] ?? true);
  return [...statsIn(roles), ...parts];
}

export const labelOf = (meaning: Meaning): string =>
  (typeof meaning === "string" ? LOG_PARTS[meaning] : meaning).label;

const SECONDS = /(^|[^a-z])sec(ond)?s?(?![a-z])/i;

/** A bare number is minutes, unless its header says seconds. */
export function readStat(stat: Stat, header: string, cell: string): number | null | undefined {
  const seconds =
    stat.type === "time" && SECONDS.test(header) ? parseStat({ type: "decimal" }, cell) : undefined;
  return seconds ?? parseStat(stat, cell);
}

const plain = (name: string): string => name.toLowerCase().replace(/[^\p{L}\p{N}+%/]/gu, "");

function isNamed(meaning: Meaning, header: string): boolean {
  const bare = header.replace(/^my[\s_]+|\s*\(.*\)$/gi, "");
  if (typeof meaning === "string") return LOG_PARTS[meaning].headers.test(plain(header));
  const spellings = [header, bare, bare.replace(SECONDS, "$1minutes")].map(plain);
  const { key, label, abbr, one, many, aliases } = meaning;
  return [key, label, abbr, one, many, ...aliases].some((name) => spellings.includes(plain(name)));
}

/** What a column holds in a game played in these roles. A pitcher's row reads a batter's "H" as hits allowed. */
export function meaningAs(roles: readonly Role[], meaning: Meaning, header: string): Meaning | undefined {
  if (typeof meaning === "string" || roles.some(({ stats }) => stats.includes(meaning))) return meaning;
  return statsIn(roles).find((stat) => isNamed(stat, header));
}

/** Enough cells to tell what a column holds. */
const SAMPLE = 200;

function fits(meaning: Meaning, { header, cells }: Column): boolean {
  const reads = (cell: string): unknown => {
    if (typeof meaning !== "string") return readStat(meaning, header, cell);
    if (meaning === "partner") return cell;
    if (meaning === "decision") return readDecision(cell);
    return meaning === "outcome" || meaning === "sets" ? readOutcome(cell) : readCount(cell);
  };
  const sample = cells.slice(0, SAMPLE);
  return sample.filter((cell) => reads(cell) !== undefined).length > sample.length / 2;
}

/** A figure that only ever climbs, in either order of the rows, is a total so far and not one game's. */
function isRunning({ cells }: Column): boolean {
  const values = cells.map(Number);
  const steps = values
    .slice(1)
    .map((value, index) => Math.sign(value - (values[index] as number)))
    .filter((step) => step !== 0);
  return steps.length >= 5 && steps.every((step) => step === steps[0]);
}

/** A column of wins and losses is known by its cells, whatever stands above it. */
const holdsResults = ({ cells }: Column): boolean =>
  cells.slice(0, SAMPLE).every((cell) => readOutcome(cell)?.result) &&
  cells.some((cell) => !/^\s*[wtd]\s*$/i.test(cell));

/** A result may be spread over several columns, and so may the sets. Anything else has one. */
const isShared = (meaning: Meaning): boolean => meaning === "outcome" || meaning === "sets";

/** GF and GA, RF and RA or PF and PA are the score only as a pair: alone, PF is fouls and PA plate appearances. */
function scoreColumns(columns: readonly Column[]): [ours?: Column, theirs?: Column] {
  const named = (header: RegExp): Column | undefined =>
    columns.find((column) => header.test(plain(column.header)));
  const pairs = [
    [/^gf$/, /^ga$/],
    [/^r[fs]$/, /^ra$/],
    [/^pf$/, /^pa$/],
  ].map((headers) => headers.map(named));
  const [ours, theirs] = pairs.find((pair) => pair.every(Boolean)) ?? [];
  return [ours, theirs];
}

export function planFor(sport: Sport, roles: readonly Role[], columns: readonly Column[]): LogPlan {
  const meanings = new Map<string, Meaning>();
  const free = new Set(meaningsIn(sport, roles));
  const [ours, theirs] = scoreColumns(columns);
  const goesBy = (meaning: Meaning, column: Column): boolean =>
    column === ours
      ? meaning === "ourScore"
      : isNamed(meaning, column.header) || (column === theirs && meaning === "theirScore");
  // A stat's own label comes before another's nickname: beside pitching, "Walks" is still the batter's.
  const labelled = new Map(statsIn(roles).map((stat) => [plain(distinctLabelOf(sport, stat)), stat]));
  for (const column of columns) {
    const exact = labelled.get(plain(column.header));
    const candidates = exact && free.has(exact) ? [exact] : [...free].filter((one) => goesBy(one, column));
    const meaning = candidates.find((one) => fits(one, column));
    if (!meaning || isRunning(column)) continue;
    meanings.set(column.header, meaning);
    if (!isShared(meaning)) free.delete(meaning);
  }
  const results = free.has("ourScore") || free.has("theirScore") ? columns.filter(holdsResults) : [];
  if (results[0] && !results.some(({ header }) => meanings.has(header)))
    meanings.set(results[0].header, "outcome");
  const alsoTheirScore = free.has("theirScore") ? theirs?.header : undefined;
  return { roles, meanings, alsoTheirScore, hasSets: sport.setNoun !== null };
}

/** A pitcher's sheet also has at-bats and doubles, so a role's main stats count for more than how many columns fit. */
function fitOf({ roles, meanings }: LogPlan): number {
  const main = roles.flatMap((role) => role.main);
  const found = new Set(meanings.values());
  const shareOfMain = main.filter((stat) => found.has(stat)).length / Math.max(1, main.length);
  return meanings.size + (shareOfMain === 1 ? meanings.size : shareOfMain);
}

/** The plan of the role that fits the columns best, the team's own where several do. */
function bestFit(sport: Sport, team: Team, columns: readonly Column[]): LogPlan {
  const plans = [...new Set([...rolesOf(sport, team), ...sport.roles])].map((role) =>
    planFor(sport, [role], columns),
  );
  const [own] = plans as [LogPlan];
  // Another role is in the running only with a column that the team's own can't explain.
  const rivals = plans.filter(({ meanings }) =>
    [...meanings.keys()].some((header) => !own.meanings.has(header)),
  );
  return rivals.reduce((first, plan) => (fitOf(plan) > fitOf(first) ? plan : first), own);
}

/** Null when no column holds a stat or a result. */
export function proposePlan(sport: Sport, team: Team, columns: readonly Column[]): LogPlan | null {
  const roleColumn = roleColumnOf(sport, columns);
  const named = new Set([...(roleColumn?.rolesIn.values() ?? [])].flat());
  const roles = [...new Set([...rolesOf(sport, team), ...sport.roles])].filter((role) => named.has(role));
  const plan = roleColumn ? { ...planFor(sport, roles, columns), roleColumn } : bestFit(sport, team, columns);
  return plan.meanings.size > 0 ? plan : null;
}

/** Gives a column a meaning, which the column that had it loses, or leaves it out. */
export function withMeaning(plan: LogPlan, header: string, meaning: Meaning | null): LogPlan {
  const others = [...plan.meanings].filter(
    ([name, held]) => name !== header && (held !== meaning || isShared(held)),
  );
  const alsoTheirScore = header === plan.alsoTheirScore ? undefined : plan.alsoTheirScore;
  return { ...plan, alsoTheirScore, meanings: new Map(meaning ? [...others, [header, meaning]] : others) };
}

/** A league's scores don't say whether the player was there. Their own stats do. */
export const hasOwnStats = ({ meanings }: LogPlan): boolean =>
  [...meanings.values()].some(
    (meaning) => typeof meaning !== "string" || meaning === "partner" || meaning === "decision",
  );
