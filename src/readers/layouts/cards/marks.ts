import type { Facts, Line } from "../../cells/facts";
import { joinMatchups, type Phrase } from "../../cells/phrases";
import { eachPaced, type Pace } from "../../pace";
import { type Above, isSmudge, noteTitle } from "../above";
import { withStackedDates } from "./stackedDates";

/** One thing that a list or a run of cards says, and where. */
export type Mark = Phrase & {
  line: number;
  /** Counts the empty lines above it. */
  paragraph: number;
  cell: Facts;
  years: readonly number[];
  title: string | null;
  /** On a note that stands for its cell's date, time or status. A smudge gives a date that can't be read. */
  gives?: "date" | "time" | "status";
  /** A matchup with no "vs" or "at" to show for it. */
  isImplied?: boolean;
};

export const linesOf = (marks: Mark[], holds: (mark: Mark) => unknown): Set<number> =>
  new Set(marks.filter(holds).map(({ line }) => line));

/** A card may put a caption, such as "East · Home", under each team, where the first would pass for the team. */
function withoutCaptions(lines: Line[]): Line[] {
  const kindsAt = (at: number): string =>
    (lines[at] ?? []).flatMap(({ phrases }) => phrases.map(({ kind }) => kind)).join(" ");
  const partsCaptionedTeams = (at: number): boolean =>
    lines[at]?.[0]?.phrases[0]?.kind === "connector" &&
    [at - 2, at + 1].every((team) => kindsAt(team) === "name" && kindsAt(team + 1) === "name label");
  return lines.map((line, at) => (partsCaptionedTeams(at + 1) || partsCaptionedTeams(at - 2) ? [] : line));
}

/** What the lines say, in reading order. */
export async function marksOf(written: Line[], above: Above, pace: Pace): Promise<Mark[]> {
  const marks: Mark[] = [];
  let paragraph = 0;
  await eachPaced(withoutCaptions(withStackedDates(written)), pace, (cells, line) => {
    if (!written[line]?.some(({ text }) => text)) paragraph++;
    if (!cells.some(({ matchup }) => matchup)) noteTitle(above, cells);
    for (const cell of cells) {
      const add = (phrase: Phrase, gives?: Mark["gives"]): unknown =>
        marks.push({ line, paragraph, cell, years: above.years, title: above.title, gives, ...phrase });
      const note: Phrase = { kind: "note", text: "" };
      const isUnread =
        cell.unclear &&
        cell.times.length === 0 &&
        isSmudge(cells) &&
        !cell.phrases.some(({ kind }) => kind === "place");
      if (cell.date || isUnread) add(note, "date");
      if (cell.times.length > 0) add(note, "time");
      for (const phrase of cell.phrases) add(phrase);
      if (cell.status) add(note, "status");
    }
  });
  return joinMatchups(marks);
}
