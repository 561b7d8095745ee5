import { type Line, oneLine, readCell, soleKindOf } from "../../cells/facts";
import { looseSidesOf } from "../../cells/phrases";
import { bestOf, shareOf, tally } from "../../counting";
import type { Entry } from "../../entry";
import { overlapOf, type Profile, recurOnBothSides, wordsOfName } from "../profiles";

/** Where a row's games are. Each slot holds one: a pair of team columns, or a single column. */
export type TeamColumns = {
  slots: number[][];
  /** What a single column's cells hold: a name, "A vs B", or "A - B". */
  form: "names" | "matchups" | "loose";
  basis: Entry["basis"];
  /** Each column's header is the team whose opponents it lists. */
  isByTeam?: boolean;
};

const inPairs = (columns: Profile[]): number[][] =>
  columns.flatMap(({ at }, index) => (index % 2 === 1 ? [[columns[index - 1]?.at ?? 0, at]] : []));

const named = (slots: number[][], basis: Entry["basis"] = "columns"): TeamColumns | null =>
  slots.length > 0 ? { slots, form: "names", basis } : null;

const singles = (
  columns: Profile[],
  form: TeamColumns["form"],
  basis: Entry["basis"] = "columns",
): TeamColumns | null => (columns.length > 0 ? { slots: columns.map(({ at }) => [at]), form, basis } : null);

function byHeaders(columns: Profile[]): TeamColumns | null {
  const headed = columns.filter(({ role }) => role === "team" || role === "ownTeam" || role === "opponent");
  const withNames = headed.filter(({ names }) => names >= 0.5);
  const teams =
    withNames.length > 0
      ? withNames
      : headed.filter(({ numbers, role }) => numbers >= 0.5 && role !== "opponent");
  const having = (role: string): Profile[] => teams.filter((column) => column.role === role);
  const [sides, own, [opponent]] = [having("team"), having("ownTeam"), having("opponent")];
  if (sides.length > 1) return named(inPairs(sides));
  if (!opponent) return named(inPairs(teams));
  const other = own[0] ?? sides[0];
  if (other) return named([[other.at, opponent.at]]);
  return singles(
    having("opponent").filter(({ header }) => header === opponent.header),
    opponent.matchups >= 0.6 ? "matchups" : "names",
    "opponents",
  );
}

function aroundConnectors(columns: Profile[]): TeamColumns | null {
  const isNumbered = (column: Profile | undefined): boolean => (column?.numbers ?? 0) >= 0.5;
  const nearest = (side: Profile[]): Profile | undefined =>
    side.slice(0, 3).find(({ names, places }) => names >= 0.5 && places < 0.7) ??
    side.slice(0, 1).find(isNumbered);
  return named(
    columns.flatMap(({ connectors, scores }, index) => {
      if (connectors === 0 || connectors + scores < 0.6) return [];
      const [left, right] = [nearest(columns.slice(0, index).reverse()), nearest(columns.slice(index + 1))];
      // A numbered team plays a numbered team, whatever notes stand beyond them.
      const beside = [index - 1, index + 1].flatMap((at) => columns[at] ?? []).filter(isNumbered);
      if ([left, right].some(isNumbered) && beside.length === 2) return [beside.map(({ at }) => at)];
      return right ? [left ? [left.at, right.at] : [right.at]] : [];
    }),
  );
}

function holdsLooseMatchups({ cells, role }: Profile): boolean {
  const pairs = cells.map(({ text }) => looseSidesOf(oneLine(text)));
  return shareOf(pairs, Boolean) > 0.6 && (role === "matchup" || recurOnBothSides(pairs));
}

/** A club's list has a column of opponents under each of its teams. No name fills a column as one's own would. */
function byTeamHeaders(open: Profile[]): TeamColumns | null {
  const isOpponents = ({ header, role, names, places, vocabulary, cells }: Profile): boolean =>
    role === null &&
    /name|label/.test(soleKindOf(readCell(header)) ?? "") &&
    names >= 0.8 &&
    places < 0.5 &&
    vocabulary.size >= Math.max(3, 0.3 * cells.length) &&
    cells.every(({ matchup }) => matchup?.sides.length !== 2) &&
    Math.max(...tally(cells).values()) <= Math.max(1, 0.3 * cells.length);
  const teams = open.filter(isOpponents);
  const [first, second] = teams;
  if (!first || !second || (teams.length === 2 && overlapOf(first.vocabulary, second.vocabulary) > 0.7))
    return null;
  return { slots: teams.map(({ at }) => [at]), form: "names", basis: "columns", isByTeam: true };
}

/** The same teams turn up in both columns, but never in both on one row. */
function byRecurringNames(candidates: Profile[], sample: Line[]): TeamColumns | null {
  const isCopy = (a: Profile, b: Profile): boolean =>
    shareOf(sample, (line) => line[a.at]?.text === line[b.at]?.text && line[a.at]?.text) > 0.5;
  const distinct = candidates.filter(
    (column, index) => !candidates.slice(0, index).some((other) => isCopy(column, other)),
  );
  const teams = distinct.filter((column) =>
    distinct.some(
      (other) =>
        other !== column &&
        column.places < 0.7 &&
        shareOf(column.cells, ({ text }) => other.vocabulary.has(wordsOfName(text))) >= 0.25,
    ),
  );
  return named(inPairs(teams));
}

function byElimination(candidates: Profile[], columns: Profile[]): TeamColumns | null {
  const names = candidates.filter(({ places }) => places < 0.5);
  const variety = ({ vocabulary }: Profile): number => vocabulary.size;
  const opponent = bestOf(names, variety);
  if (!opponent) return null;
  const hasSigns = columns.some(
    ({ times, scores, places, role }) => times >= 0.5 || scores >= 0.5 || places >= 0.5 || role === "score",
  );
  if (!hasSigns || (opponent.header && opponent.role !== "ownTeam" && opponent.role !== "team"))
    return named([[opponent.at]], "unproven");
  const other = bestOf(
    names.filter((column) => column !== opponent),
    variety,
  );
  return other ? named([[opponent.at, other.at]], "unsorted") : named([[opponent.at]]);
}

/** Finds the teams by the strongest evidence that the table offers. */
export function teamColumnsOf(columns: Profile[], sample: Line[]): TeamColumns | null {
  const open = columns.filter(
    ({ role, cells }) => cells.length > 0 && (role === null || /matchup|team|opponent|side/i.test(role)),
  );
  const besides = columns.filter(
    ({ role }) => role === "venue" || role === "time" || role === "date" || role === "score",
  );
  const isCommon = ({ cells }: Profile): boolean => cells.length >= 0.5 * sample.length;
  const matchups = [...open, ...besides].filter(
    (column) =>
      column.matchups >= 0.4 &&
      (column.cells.some(({ matchup }) => matchup?.sides.length === 2 && !matchup.isAt) ||
        (open.includes(column) && column.matchups * column.cells.length >= 0.25 * sample.length)),
  );
  const titled = matchups.filter(({ role }) => role === "matchup");
  const repeatsItself = titled.length > 1 && titled[0]?.header !== titled[1]?.header;
  const candidates = open
    .filter((column) => column.names >= 0.6 && column.dates + column.times < 0.5 && isCommon(column))
    .slice(0, 24);
  const loose = open.filter(holdsLooseMatchups);
  const numbered = open.filter((column) => column.numbers > 0.8 && isCommon(column));
  return (
    byHeaders(columns) ??
    byTeamHeaders(open) ??
    singles(repeatsItself ? titled.slice(0, 1) : matchups.sort((a, b) => a.at - b.at), "matchups") ??
    aroundConnectors(open) ??
    byRecurringNames(candidates, sample) ??
    singles(
      loose.filter(({ scores }) => scores < 0.5),
      "loose",
    ) ??
    byElimination(candidates, columns) ??
    (loose.length > 1 ? singles(loose, "loose") : null) ??
    (columns.some(({ role }) => role === "date") &&
    (numbered.length > 0 || columns.some(({ role }) => role === "score"))
      ? named([[]], "unproven")
      : null)
  );
}
