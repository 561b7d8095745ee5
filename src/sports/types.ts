import type { GameLog } from "@/records";

/** One game as the rules of a sport read it. */
export type Played = {
  log: Pick<GameLog, "ourScore" | "theirScore" | "result" | "decidedIn" | "stats" | "sets">;
  /** Minutes or innings in its team's full game. */
  regulation: number | null;
  /** Keys of the stats that its team doesn't keep. */
  untracked: readonly string[];
};

/** A figure of one game. Null is unknown. */
export type Reading = (played: Played) => number | null;

type Named = {
  /** Permanent, and unique within a sport. */
  key: string;
  label: string;
  abbr: string;
  /** What else players and spreadsheets call it, in lower case. */
  aliases: readonly string[];
  /** Workload, such as minutes or at-bats, is neither good nor bad. */
  direction: "higher" | "lower" | "workload";
};

export type Stat = Named & {
  one: string;
  many: string;
  /** A time is kept as seconds, innings as outs, and yes and no as 1 and 0. */
  type: "count" | "decimal" | "time" | "bool" | "innings";
  /** How games add up. "max" is the best game, which is the lowest where lower is better. */
  aggregate: "sum" | "avg" | "max";
  /** Works it out from the rest of the log, when it was not entered. */
  derive?: Reading;
  /** For a total with a blank part: what the entered parts come to. Null when none was entered. */
  knownPart?: Reading;
  /** A derived figure that marks a game out, such as a hat trick. */
  feat?: boolean;
  /** May be below zero. */
  signed?: boolean;
  /** A team may switch it off, and formulas then do without it. */
  optional?: boolean;
};

export type Fraction = readonly [numerator: number, denominator: number];

export type Rate = Named & {
  /** .357, 41.2%, 1.96 and 12.4. */
  display: "average" | "percent" | "hundredths" | "tenths";
  /** In words, for a team that doesn't keep these stats. */
  formula: (untracked: readonly string[]) => string;
  /** Each is summed over games above and below the line, and the quotients are added. Only OPS has two. */
  terms: readonly (readonly [numerator: Reading, denominator: Reading])[];
};

/** Says what is implausible about a game, or null. */
export type Check = (played: Played) => string | null;

export type Role = {
  id: string;
  name: string;
  aliases: readonly string[];
  /** The few that players remember after a game. */
  main: readonly Stat[];
  further: readonly Stat[];
  /** Never entered, such as points and hat tricks. */
  derived: readonly Stat[];
  /** Main, then derived, then further. */
  stats: readonly Stat[];
  /** A game extends one of these streaks with at least this much of the stat. */
  scoring: readonly { stat: Stat; atLeast: number }[];
  /** The most quoted first. */
  rates: readonly Rate[];
  checks: readonly Check[];
};

export type Sport = {
  id: string;
  name: string;
  aliases: readonly string[];
  /** A MaterialCommunityIcons name. */
  icon: string;
  roles: readonly [Role, ...Role[]];
  /** A player may have several roles in one game, as when batting and pitching. */
  combinesRoles: boolean;
  /** The length of a full game, for sports whose rates need one. */
  regulation: { length: number; unit: "minutes" | "innings" } | null;
  /** What it calls a set, or null where it has none. */
  setNoun: "set" | "game" | null;
  hasDoubles: boolean;
  /** What it calls each of its ways to settle a level game. */
  deciders: Partial<Record<NonNullable<GameLog["decidedIn"]>, string>>;
};
