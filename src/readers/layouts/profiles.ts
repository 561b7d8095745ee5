import { type Facts, filledIn, type Line, soleKindOf } from "../cells/facts";
import { canBeTeam } from "../cells/phrases";
import { isUndecided, plain } from "../cells/words";
import { countOf, shareOf } from "../counting";
import { type Role, roleOf } from "./headers";

const SAMPLE_ROWS = 300;

/** What a column holds. Each kind is a share of its filled cells. */
export type Profile = Record<
  "dates" | "times" | "matchups" | "names" | "places" | "numbers" | "scores" | "connectors" | "weekdays",
  number
> & {
  at: number;
  header: string;
  role: Role | null;
  cells: Facts[];
  /** Its different names, without the numbers around them. */
  vocabulary: Set<string>;
};

export const isDated = (cell: Facts): boolean => cell.date !== null || cell.times.length > 0;

const holdsName = (cell: Facts): boolean =>
  cell.matchup !== null ||
  cell.phrases.some(
    (phrase) => canBeTeam(phrase) && !/^(?:[WLTD]|OTL|win|won|loss|lost|tie|draw)$/i.test(phrase.text),
  );

export const wordsOfName = (text: string): string => plain(text).replace(/^\d+ |(?<!^team)( \d+)+$/g, "");

/** Rows of several cells, spread over the whole table. */
export function sampleOf(lines: Line[]): Line[] {
  const stride = Math.ceil(lines.length / SAMPLE_ROWS);
  // Runs of rows rather than every nth, which could fall in step with the table's own rhythm.
  return lines.filter((line, index) => Math.floor(index / 10) % stride === 0 && filledIn(line).length > 1);
}

export function profilesOf(sample: Line[], header: Line | null): Profile[] {
  const width = Math.max(header?.length ?? 0, ...sample.map(({ length }) => length));
  return Array.from({ length: width }, (_, at) => {
    const filled = sample.flatMap((line) => (line[at] && /[^\s_–—-]/.test(line[at].text) ? [line[at]] : []));
    const decided = filled.filter((cell) => !isUndecided(cell.text) && soleKindOf(cell) !== "bye");
    const cells = decided.length > 0 ? decided : filled;
    const sole = (kind: string): number => shareOf(cells, (cell) => soleKindOf(cell) === kind);
    const named = cells.filter(holdsName);
    const title = header?.[at];
    return {
      at,
      header: title?.text ?? "",
      role: title ? roleOf(title) : null,
      cells,
      vocabulary: new Set(
        [...new Set(named)].flatMap(({ text, matchup }) => matchup?.sides ?? [text]).map(wordsOfName),
      ),
      dates: shareOf(cells, ({ date }) => date),
      times: shareOf(cells, ({ times }) => times.length),
      matchups: shareOf(cells, ({ matchup }) => matchup),
      names: named.length / (cells.length || 1),
      places: shareOf(cells, ({ phrases }) =>
        phrases.some(({ kind }) => kind === "place" || kind === "venue"),
      ),
      numbers: sole("number"),
      scores: sole("score"),
      connectors: sole("connector"),
      weekdays: sole("weekday"),
    };
  });
}

/** How much of the smaller set of names is also in the other. Teams turn up on both sides; venues do not. */
export const overlapOf = (a: ReadonlySet<string>, b: ReadonlySet<string>): number =>
  countOf(a, (name) => b.has(name)) / (Math.min(a.size, b.size) || 1);

/** Whether pairs such as "Owls - Otters" are matchups, rather than names with a dash in them. */
export function recurOnBothSides(pairs: (string[] | null)[]): boolean {
  const namesOn = (side: number): Set<string> =>
    new Set(
      pairs.flatMap((sides) =>
        sides ? [wordsOfName((sides[side] ?? "").replace(/^.*: |[,(].*/g, ""))] : [],
      ),
    );
  return overlapOf(namesOn(0), namesOn(1)) > 0;
}
