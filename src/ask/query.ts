import type { Day, Formats, Moment } from "@/lib/time";
import type { Tables } from "@/records";
import type { Role, Sport, Stat } from "@/sports";
import type { Grouping, LoggedGames, Measure, StreakTest } from "@/stats";

/** The games that a question is read against: all of them, one sport's or one career's. */
export type Scope = { name: string; games: LoggedGames; sport?: Sport; role?: Role };

export type Context = { tables: Tables; moment: Moment; formats: Formats; today: Day; scope: Scope };

/** Filters on what was known before a game began. */
export const SETTINGS = [
  ...["opponent", "partner", "venue", "team", "sport", "role"],
  ...["dates", "weekday", "start", "slot"],
] as const;

/** Filters on how a game went. */
export const OUTCOMES = ["result", "decider", "condition"] as const;

export type Filter = {
  kind: (typeof SETTINGS)[number] | "window" | (typeof OUTCOMES)[number];
  /** Follows a noun: "vs Otters", "with 3+ hits". Empty where another filter's label says it. */
  label: string;
  /** Null for a game whose log doesn't say. */
  test: StreakTest;
  /** A window takes its games from those that the settings leave, and outcomes are then looked for in it. */
  pick?: (games: LoggedGames) => LoggedGames;
  /** Puts it on the other side of the window, as "wins" is in "my last 5 wins". */
  swapsSide?: boolean;
  /** What its games are called. */
  noun?: readonly [one: string, many: string];
  /** Another thing that its words can mean. The answer gives that figure too. */
  otherwise?: Filter;
  negated?: boolean;
  /** What was assumed in reading it. */
  note?: string;
};

/** What a figure has to be: "3+ hits", "under 2.00 ERA". */
export type Limit = { text: string; holds: (value: number) => boolean };

export type Split = Grouping | "sport" | "month" | "week" | "weekday" | "day";
export type Extreme = "most" | "fewest" | "best" | "worst";

/** What to work out over some games. With no measures, the games are counted. */
export type Tally = { measures: readonly Measure[]; perGame: boolean };

export type Request =
  | ({ kind: "figures"; inTimes?: boolean; fromEven?: boolean } & Tally)
  | { kind: "summary" }
  | { kind: "games"; asShare: boolean; yesOrNo: boolean }
  | { kind: "doubleheaders" }
  | { kind: "edge"; end: "first" | "last"; since?: "games" | "days" }
  | { kind: "extreme"; measure: Measure; extreme: Extreme; count?: number }
  | { kind: "streak"; of: Filter; current: boolean; place?: number; atLeast?: number }
  | { kind: "milestone"; stat: Stat; target?: number }
  | ({ kind: "split"; by: Split; extreme?: Extreme; only?: "names" | "never"; having?: Limit } & Tally)
  | ({ kind: "comparison"; sides: readonly Filter[] } & Tally)
  | { kind: "schedule"; list: "upcoming" | "unlogged" | "cancelled" | "missed"; count?: number };

export type Query<Kind extends Request["kind"] = Request["kind"]> = Extract<Request, { kind: Kind }> & {
  filters: readonly Filter[];
  /** The question named no measure, so the answer says which it went by and offers others. */
  assumed?: boolean;
  /** The question asked where, so the answer names the venue. */
  asksWhere?: boolean;
};

/** Why a question gets no figure, and questions that would. */
export type Refusal = {
  kind: "declined" | "choice";
  sentence: string;
  offers?: readonly string[];
  /** How far this scope was from reading the question. The one that came closest gives its reason. */
  misses?: number;
};
