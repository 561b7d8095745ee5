import { BLANK, type Facts, type Line, readCell, soleKindOf } from "../cells/facts";
import { canBeTeam, joinMatchups, looseSidesOf, type Phrase, withScore } from "../cells/phrases";
import { countOf, tally } from "../counting";
import { monthIn, noteTitle, type Place } from "./place";
import { isDated, overlapOf, wordsOfName } from "./profiles";

/** One thing that a list or a run of cards says, and where. A note may stand for its cell's date, time or status. */
export type Mark = Phrase & {
  line: number;
  cell: Facts;
  years: readonly number[];
  gives?: "date" | "time" | "status";
  /** A matchup with no "vs" or "at" to show for it. */
  isImplied?: boolean;
};

const DAY_NUMBER = /^(?:\p{L}{2,9}\.?,?\s)?\d\d?(?:st|nd|rd|th)?(?:\s\p{L}{2,9})?$/iu;

/** Joins a date that is stacked like a calendar leaf: JAN over 13, 13 over JAN, or WED over 13 under a month's heading. */
function withStackedDates(written: Line[]): Line[] {
  const lines = written.map((line) => [...line]);
  const spots = lines.flatMap((line, row) =>
    line.flatMap((cell, column) => {
      if (cell.date || !cell.text || cell.text.length > 20) return [];
      const month = monthIn(cell.text);
      const kind = month
        ? "month"
        : soleKindOf(cell) === "weekday"
          ? "weekday"
          : DAY_NUMBER.test(cell.text)
            ? "day"
            : null;
      return kind ? [{ kind, month, cell, line, row, column }] : [];
    }),
  );
  let heading: string | null = null;
  spots.forEach((spot, index) => {
    if (spot.line[spot.column] === BLANK) return;
    if (spot.kind === "month" && spot.cell.text.length > 3) heading = spot.cell.text;
    if (spot.kind !== "day") return;
    const near = [-1, 1, -2, 2]
      .map((step) => spots[index + step])
      .filter((other) => other !== undefined)
      .filter(
        (other) =>
          other.line[other.column] !== BLANK &&
          Math.abs(other.row - spot.row) <= 2 &&
          Math.abs(other.column - spot.column) <= (other.row === spot.row ? 1 : 0),
      );
    const month = near.find(({ kind, cell }) => kind === "month" && !/\d/.test(cell.text));
    const weekday = near.find(({ kind }) => kind === "weekday");
    const name = weekday?.cell.text ?? /\p{L}{3,}/u.exec(spot.cell.text)?.[0] ?? "";
    if (!month && !(heading && name)) return;
    const joined = readCell(`${name} ${/\d+/.exec(spot.cell.text)?.[0]} ${month?.month ?? heading}`);
    if (!joined.date || joined.phrases.length > 0) return;
    const parts = [spot, month, weekday].filter((part) => part !== undefined);
    for (const { line, column } of parts) line[column] = BLANK;
    const top = parts.reduce((a, b) => (b.row < a.row ? b : a));
    top.line[top.column] = { ...joined, unclear: parts.some(({ cell }) => cell.unclear) };
  });
  return lines;
}

const asMatchup = (mark: Mark, sides: string[]): Mark => ({
  ...mark,
  kind: "matchup",
  sides,
  isAt: false,
  isImplied: true,
});

/** Lines such as "Owls - Otters", where the same teams turn up on both sides. */
function withLooseMatchups(marks: Mark[]): Mark[] {
  const pairs = marks.map((mark) => (canBeTeam(mark) ? looseSidesOf(mark.text) : null));
  const namesOn = (side: number): Set<string> =>
    new Set(pairs.flatMap((sides) => (sides ? [wordsOfName(sides[side] ?? "")] : [])));
  if (overlapOf(namesOn(0), namesOn(1)) < 0.25) return marks;
  return marks.map((mark, index) => (pairs[index] ? asMatchup(mark, pairs[index]) : mark));
}

/** Two teams one above the other, as on a scoreboard, where the same teams turn up in both places. */
function withStackedTeams(marks: Mark[]): Mark[] {
  const runs: number[][] = [[]];
  marks.forEach((mark, index) => {
    const run = runs.at(-1) as number[];
    const last = marks[run.at(-1) ?? -1];
    if (mark.kind === "name" && (!last || mark.line - last.line <= 3)) run.push(index);
    else if (mark.kind === "name") runs.push([index]);
    else if (last && (mark.gives || canBeTeam(mark) || mark.kind === "venue")) runs.push([]);
  });
  const nameAt = (index: number | undefined): string => wordsOfName(marks[index ?? -1]?.text ?? "");
  for (const offset of [0, 1, 2]) {
    const pairs = runs
      .filter(({ length }) => length >= offset + 2 && length <= 5)
      .map((run) => run.slice(offset, offset + 2));
    const [upper, lower] = [0, 1].map((side) => tally(pairs.map((pair) => nameAt(pair[side]))));
    const isOnBoth = (index: number): boolean =>
      Boolean(upper?.has(nameAt(index)) && lower?.has(nameAt(index)));
    const games = pairs.filter((pair) => pair.some(isOnBoth) && nameAt(pair[0]) !== nameAt(pair[1]));
    if (games.length < 0.5 * pairs.length || games.length === 0) continue;
    const joined: (Mark | null)[] = [...marks];
    for (const [first = 0, second = 0] of games) {
      joined[first] = asMatchup(marks[first] as Mark, [withScore(marks, first), withScore(marks, second)]);
      joined[second] = null;
    }
    return joined.filter((mark) => mark !== null);
  }
  return marks;
}

/** The first name on each line that has a date or a time, or on the line below one that has nothing else. */
function withBareOpponents(marks: Mark[]): Mark[] {
  const dated = new Set(
    marks.filter(({ gives }) => gives === "date" || gives === "time").map(({ line }) => line),
  );
  return marks.map((mark) => {
    const isName =
      mark.kind === "name" || (mark.kind === "place" && /[,(]| [-–—] |^\S+ .*\S+ #?\w{1,2}$/.test(mark.text));
    return isName && (dated.delete(mark.line) || dated.delete(mark.line - 1))
      ? asMatchup(mark, [mark.text])
      : mark;
  });
}

/** What the lines say in reading order, with a matchup for each game. */
export function marksOf(written: Line[], place: Place): Mark[] {
  const lines = withStackedDates(written);
  const marks: Mark[] = [];
  lines.forEach((cells, line) => {
    if (!cells.some(({ matchup }) => matchup)) noteTitle(place, cells);
    for (const cell of cells) {
      const common = { line, cell, years: place.years };
      if (cell.date) marks.push({ ...common, kind: "note", text: "", gives: "date" });
      if (cell.times.length > 0) marks.push({ ...common, kind: "note", text: "", gives: "time" });
      for (const phrase of cell.phrases) marks.push({ ...common, ...phrase });
      if (cell.status) marks.push({ ...common, kind: "note", text: "", gives: "status" });
    }
  });
  const joined = joinMatchups(marks);
  if (!lines.some((line) => line.some(isDated))) return joined;

  const gamesIn = (some: Mark[]): number => countOf(some, ({ kind }) => kind === "matchup");
  const [dates, times] = ["date", "time"].map((what) => countOf(joined, ({ gives }) => gives === what));
  const enough = 0.3 * (times || dates || 0);
  if (gamesIn(joined) >= Math.min(enough, 5)) return joined;
  for (const imply of [withLooseMatchups, withStackedTeams, withBareOpponents]) {
    const implied = imply(joined);
    if (gamesIn(implied) >= enough) return implied;
  }
  return joined;
}
