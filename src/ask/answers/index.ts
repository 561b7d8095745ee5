import { capitalize, plural } from "@/lib/text";
import { GAMES_PLAYED, type Measure, shortLabel } from "@/stats";

import { isOutcome, narrow, type Narrowed } from "../filters";
import { nameOf } from "../measures";
import type { Context, Filter, Query } from "../query";
import { blanksNote, type Finding, namesFor, noGames, notRecorded, someOf } from "./answer";
import { doubleheaders, edge, extremeGames, matchingGames } from "./games";
import { milestone, streak } from "./runs";
import { schedule, scheduled } from "./schedule";
import { comparison, split } from "./splits";
import { decisionsText, figures, summary } from "./tallies";

type OfLogs = Exclude<Query["kind"], "schedule">;
type Answerer<Kind extends OfLogs> = (query: Query<Kind>, narrowed: Narrowed, context: Context) => Finding;

const ANSWERERS: { [Kind in OfLogs]: Answerer<Kind> } = {
  figures,
  summary,
  games: matchingGames,
  doubleheaders,
  edge,
  extreme: extremeGames,
  streak,
  milestone,
  split,
  comparison,
};

const measuresIn = (query: Query): readonly Measure[] =>
  "measures" in query
    ? query.measures
    : "measure" in query
      ? [query.measure]
      : "stat" in query && query.stat !== GAMES_PLAYED
        ? [query.stat]
        : [];

const filtersIn = (query: Query): readonly Filter[] => [
  ...("of" in query ? [query.of] : []),
  ...query.filters,
  ...("sides" in query ? query.sides : []),
];

function fromLogs(query: Query<OfLogs>, context: Context): Finding {
  const { filters, kind } = query;
  const narrowed = narrow(context.scope.games, filters);
  const { games, among, blanks } = narrowed;
  if (among.length === 0 && blanks.length > 0)
    return notRecorded(namesFor(filters, context)[1], blanks.length, context);
  if (among.length === 0)
    return noGames(
      filters.filter((one) => !isOutcome(one) || one.swapsSide),
      context,
    );
  const needsGames = kind === "summary" || measuresIn(query).length > 0;
  if (needsGames && games.length === 0) return noGames(filters, context);
  const finding = (ANSWERERS[kind] as Answerer<OfLogs>)(query, narrowed, context);
  return needsGames
    ? { ...finding, notes: [...(finding.notes ?? []), blanksNote(blanks, context)] }
    : finding;
}

/** The figure for the other thing that some of the words can mean, where it differs. */
function otherReading(query: Query<OfLogs>, finding: Finding, context: Context): string {
  const [open, ...more] = query.filters.filter(({ otherwise }) => otherwise);
  if (!open?.otherwise || more.length > 0 || (query.kind !== "games" && query.kind !== "figures")) return "";
  const filters = query.filters.map((one) => (one === open ? { ...one, ...open.otherwise } : one));
  const text = fromLogs({ ...query, filters }, context).figures?.[0]?.text;
  return text && text !== finding.figures?.[0]?.text ? ` ${capitalize(open.otherwise.label)}: ${text}.` : "";
}

const isOfAnyGame = ({ kind, filters }: Query): boolean =>
  kind === "games" && !filters.some((one) => isOutcome(one) || one.pick);

/** Games in the dates asked about that have no log to count. */
function uncounted(query: Query, context: Context): string[] {
  if (!isOfAnyGame(query)) return [];
  return (["unlogged", "upcoming"] as const).flatMap((list) => {
    const { length } = scheduled({ list, filters: query.filters }, context);
    return length > 0
      ? `${plural(length, "game")} ${list === "upcoming" ? "still to come" : "not logged yet"}`
      : [];
  });
}

/** Other measures to judge by, for a question that named none. */
function otherMeasures(query: Query, { scope }: Context): string[] {
  const others = (scope.role?.main ?? []).filter(
    (stat) => stat.direction === "higher" && !measuresIn(query).includes(stat),
  );
  const nouns = others.slice(0, 2).map(({ many }) => many);
  if (query.kind === "extreme") return nouns.map((noun) => `Most ${noun} in a game`);
  return query.kind === "split"
    ? [...nouns, "record"].map((noun) => `${capitalize(noun)} by ${query.by}`)
    : [];
}

function venuesText(query: Query, { games = [] }: Finding, { tables }: Context): string {
  if (!query.asksWhere || query.kind === "split" || games.length === 0) return "";
  const names = [...new Set(games.map(({ venueId }) => (venueId && tables.venue.get(venueId)?.name) || ""))];
  if (!names.some(Boolean)) return " The venue isn't recorded.";
  return ` That was at ${someOf(names, (name) => name || "a venue that isn't recorded")}.`;
}

function find(query: Query, context: Context): Finding {
  if (query.kind === "schedule") return schedule(query, context);
  const finding = fromLogs(query, context);
  const upcoming = { kind: "schedule", list: "upcoming", filters: query.filters } as const;
  if (finding.kind === "empty" && isOfAnyGame(query) && scheduled(upcoming, context).length > 0)
    return schedule(upcoming, context);
  const assumed = query.assumed ? measuresIn(query)[0] : undefined;
  return {
    ...finding,
    sentence: finding.sentence + otherReading(query, finding, context) + venuesText(query, finding, context),
    notes: [
      assumed && `Judged by ${nameOf(assumed)}`,
      ...(finding.notes ?? []),
      ...uncounted(query, context),
      query.kind !== "games" &&
        filtersIn(query).some(({ kind }) => kind === "result") &&
        decisionsText(context.scope.games) &&
        "Wins and losses are the team's",
      ...filtersIn(query).map(({ note }) => note),
    ],
    offers: assumed && otherMeasures(query, context),
  };
}

function headingOf(query: Query): string | undefined {
  switch (query.kind) {
    case "figures":
      return undefined;
    case "edge":
      return query.end;
    case "extreme":
      return `${query.extreme} in a game`;
    case "streak":
      return query.current ? "current streak" : "longest streak";
    case "split":
      return query.extreme ? `${query.extreme} by ${query.by}` : `by ${query.by}`;
    case "schedule":
      return query.list;
    default:
      return query.kind;
  }
}

/** How a question was read, a few words for each part of its query. */
const chipsOf = (query: Query): string[] =>
  [
    headingOf(query),
    ...measuresIn(query).map(shortLabel),
    "perGame" in query && query.perGame && "per game",
    ...filtersIn(query).map(({ label }) => label.replace(/^(in|on) (the |your )?/, "")),
  ].flatMap((chip) => (chip ? (chip.startsWith("vs ") ? chip : capitalize(chip)) : []));

export const answer = (query: Query, context: Context): Finding => ({
  ...find(query, context),
  chips: [...chipsOf(query), ...(context.scope.sport ? [context.scope.name] : [])],
});
