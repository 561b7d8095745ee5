import { canBeTeam, isMatchup, isScoreline, looseSidesOf, withScore } from "../../cells/phrases";
import { bestOf, countOf, shareOf } from "../../counting";
import { recurOnBothSides, wordsOfName } from "../profiles";
import { linesOf, type Mark } from "./marks";

const asMatchup = (mark: Mark, sides: string[]): Mark => ({
  ...mark,
  kind: "matchup",
  sides,
  isAt: false,
  isImplied: true,
});

const isWhen = ({ gives }: Mark): boolean => gives === "date" || gives === "time";

/** "Owls 3 - 2 Otters", and "Owls - Otters" where the same teams turn up on both sides. */
function withLooseMatchups(marks: Mark[]): Mark[] {
  const pairs = marks.map((mark) => (canBeTeam(mark) ? looseSidesOf(mark.text) : null));
  const recur = recurOnBothSides(
    pairs.filter((sides, index) => sides && !isScoreline(marks[index]?.text ?? "")),
  );
  return marks.map((mark, index) =>
    pairs[index] && (recur || isScoreline(mark.text)) ? asMatchup(mark, pairs[index]) : mark,
  );
}

/** The indexes of names that follow one another with nothing of note between them. */
function runsOfNames(marks: Mark[], mayHoldTime: boolean): number[][] {
  const runs: number[][] = [[]];
  marks.forEach((mark, index) => {
    const run = runs.at(-1) as number[];
    const last = marks[run.at(-1) ?? -1];
    const isBreak = mark.gives
      ? mark.gives === "date" || !mayHoldTime
      : canBeTeam(mark) || mark.kind === "venue" || isMatchup(mark);
    if (
      mark.kind === "name" &&
      (!last || (mark.line - last.line <= 4 && (run.length === 1 || mark.paragraph === last.paragraph)))
    )
      run.push(index);
    else if (mark.kind === "name") runs.push([index]);
    else if (last && isBreak) runs.push([]);
  });
  return runs;
}

/** Two teams one above the other, as on a scoreboard, where the same teams turn up in both places. */
function withStackedTeams(marks: Mark[]): Mark[] {
  const nameAt = (index: number | undefined): string => wordsOfName(marks[index ?? -1]?.text ?? "");
  const readings = [false, true].flatMap((mayHoldTime) => {
    const runs = runsOfNames(marks, mayHoldTime);
    const inPairs = runs
      .filter(({ length }) => length % 2 === 0)
      .flatMap((run) => run.flatMap((_, at) => (at % 2 === 0 ? [run.slice(at, at + 2)] : [])));
    const fromEnds = [0, 1, -2, -3].map((from) =>
      runs
        .filter(({ length }) => length >= (from < 0 ? -from : from + 2))
        .map((run) => run.slice(from).slice(0, 2)),
    );
    return [...fromEnds, inPairs].map((pairs) => {
      const [upper, lower] = [0, 1].map((side) => new Set(pairs.map((pair) => nameAt(pair[side]))));
      const games = pairs.filter(
        (pair) =>
          nameAt(pair[0]) !== nameAt(pair[1]) &&
          pair.some((index) => upper?.has(nameAt(index)) && lower?.has(nameAt(index))),
      );
      return games.length >= 0.5 * pairs.length ? games : [];
    });
  });
  const joined: (Mark | null)[] = [...marks];
  for (const [first = 0, second = 0] of bestOf(readings, ({ length }) => length) ?? []) {
    joined[first] = asMatchup(marks[first] as Mark, [withScore(marks, first), withScore(marks, second)]);
    joined[second] = null;
  }
  return joined.filter((mark) => mark !== null);
}

/** The first name on each line that has a date or a time but no matchup. A venue may be run on to it. */
function withOpponentsInLine(marks: Mark[]): Mark[] {
  const open = linesOf(marks, isWhen);
  for (const line of linesOf(marks, isMatchup)) open.delete(line);
  return marks.map((mark) => {
    const isName =
      mark.kind === "name" || (mark.kind === "place" && /[,(]| [-–—] |^\S+ .*\S #?\w{1,2}$/.test(mark.text));
    return isName && open.delete(mark.line) ? asMatchup(mark, [mark.text]) : mark;
  });
}

/** The name that stands as many lines from nearly every date, and changes most. Practices stand there too. */
function withOpponentsNearDates(marks: Mark[]): Mark[] {
  const dates = linesOf(marks, ({ gives }) => gives === "date");
  const names = marks.filter(({ kind }) => kind === "name" || kind === "event" || kind === "bye");
  const choices = [1, -1, 2, -2, 3, -3].map((offset) => names.filter(({ line }) => dates.has(line - offset)));
  const best = new Set(
    bestOf(choices, (choice) => new Set(choice.map(({ text }) => text)).size + choice.length),
  );
  return best.size < Math.max(3, 0.8 * dates.size)
    ? marks
    : marks.map((mark) => (best.has(mark) && mark.kind === "name" ? asMatchup(mark, [mark.text]) : mark));
}

/** Finds the games that no "vs" or "at" gives away. */
export function withImpliedMatchups(written: Mark[]): Mark[] {
  const [dates = 0, times = 0] = ["date", "time"].map((what) =>
    countOf(written, ({ gives }) => gives === what),
  );
  if (dates + times === 0) return written;
  const marks = withLooseMatchups(written);
  const games = marks.filter(isMatchup);
  const dated = linesOf(marks, isWhen);
  // A list may mark its away games with "at" and leave its home games bare.
  if (
    shareOf(
      games,
      (game) => game.kind === "matchup" && game.isAt && game.sides.length === 1 && dated.has(game.line),
    ) > 0.8
  )
    return withOpponentsInLine(marks);

  const enough = 0.3 * Math.max(times, dates);
  if (games.length >= Math.min(enough, 5)) return marks;
  for (const imply of [withStackedTeams, withOpponentsInLine, withOpponentsNearDates]) {
    const implied = imply(marks);
    if (countOf(implied, isMatchup) >= enough) return implied;
  }
  return marks;
}
