import { filledIn, type Line } from "../cells/facts";
import { shareOf } from "../counting";
import { roleOf, tableHeadedBy } from "./headers";
import { overlapOf, type Profile, profilesOf, sampleOf } from "./profiles";

const amountOf = (column: Profile, kind: "dates" | "times" | "matchups"): number =>
  column[kind] * column.cells.length;

const canBeGame = (cells: Line): boolean =>
  cells.some(({ matchup }) => matchup) || filledIn(cells).length > 1;

function holdSameKind(left: Profile[], right: Profile[]): boolean {
  const hasMatchups = (columns: Profile[]): boolean =>
    columns.some((column) => amountOf(column, "matchups") > 1.5);
  const hasTimes = (columns: Profile[]): boolean => columns.some(({ times }) => times > 0);
  if (hasTimes(left) !== hasTimes(right)) return false;
  const namesOf = (columns: Profile[]): Set<string> =>
    new Set(columns.filter(({ names }) => names > 0.5).flatMap(({ vocabulary }) => [...vocabulary]));
  return (hasMatchups(left) && hasMatchups(right)) || overlapOf(namesOf(left), namesOf(right)) >= 0.5;
}

/** Where a header starts over: Date, Time, Opponent, Date, Time, Opponent. */
function cutsByHeader(sample: Line[]): number[] {
  const header = sample.find((line) => tableHeadedBy(line) === "games") ?? [];
  const first = header.find(({ text }) => text);
  const cuts = header.flatMap(({ text }, at) => (text === first?.text ? [at] : []));
  const isWhole = (cut: number, index: number): boolean => {
    const cells = header.slice(cut, cuts[index + 1]);
    return cells.some((cell) => roleOf(cell) === "date") && filledIn(cells).length > 1;
  };
  return cuts.every(isWhole) ? cuts.slice(1) : [];
}

/** Before each further column of dates that has games of its own. */
function cutsByDates(sample: Line[]): number[] {
  const columns = profilesOf(sample, null);
  const starts = columns
    .filter((column) => amountOf(column, "dates") > 0.5 && column.dates >= 0.1)
    .map(({ at }) => at);
  // Names down the first column are the teams of a grid whose other columns are dates.
  if (starts[0] === 1 && (columns[0]?.names ?? 0) > 0.8) return [];
  const cuts: number[] = [];
  for (const start of starts.slice(1, 12)) {
    const from = cuts.at(-1) ?? 0;
    const isWhen = (column: Profile | undefined): boolean =>
      Boolean(column && column.weekdays + column.times - column.names > 0.6);
    // A weekday or time column just before the dates is theirs, unless it is the only one that the last block has.
    const takesPrevious =
      isWhen(columns[start - 1]) &&
      columns.slice(from, start - 1).some(isWhen) &&
      !columns.slice(start + 1).some((column, index, all) => isWhen(column) && index === all.length - 1);
    const cut = takesPrevious ? start - 1 : start;
    const sharesRows = sample.some((line) => canBeGame(line.slice(from, cut)) && canBeGame(line.slice(cut)));
    // An end date repeats the date of its own row.
    const dated = sample.filter((line) => line[start]?.date);
    const isEcho =
      shareOf(dated, (line) =>
        line.slice(from, cut).some(({ date }) => date?.date.date === line[start]?.date?.date.date),
      ) > 0.6;
    if (sharesRows && !isEcho && holdSameKind(columns.slice(from, cut), columns.slice(cut))) cuts.push(cut);
  }
  return cuts;
}

/** Parts schedules that stand side by side, to be read one after another. */
export function blocksOf(lines: Line[]): Line[][] {
  const sample = sampleOf(lines);
  const byHeader = cutsByHeader(sample);
  const cuts = byHeader.length > 0 ? byHeader : cutsByDates(sample);
  if (cuts.length === 0) return [lines];
  return [0, ...cuts].map((from, index) => lines.map((line) => line.slice(from, cuts[index])));
}
