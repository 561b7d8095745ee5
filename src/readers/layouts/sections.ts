import { filledIn, type Line } from "../cells/facts";
import { shareOf } from "../counting";
import { tableHeadedBy } from "./headers";
import { isDated } from "./profiles";

/** The lines under one header, or under none. */
export type Section = { header: Line | null; overHeader: Line; lines: Line[] };

const textOf = (line: Line | null): string | undefined => line?.map(({ text }) => text).join("\t");

/**
 * Starts a section at each header, but for one that repeats the last. Lines before the first take the header of
 * the page before, if they have its shape.
 */
export function sectionsOf(lines: Line[], inherited: Line | null): Section[] {
  const first: Section = { header: null, overHeader: [], lines: [] };
  const sections = [first];
  for (const line of lines) {
    const section = sections.at(-1) ?? first;
    const kind = tableHeadedBy(line);
    if (!kind) section.lines.push(line);
    else if (textOf(line) !== textOf(section.header))
      sections.push({
        header: kind === "games" ? line : null,
        overHeader: section.lines.at(-1) ?? [],
        lines: [],
      });
  }
  const rows = inherited ? first.lines.filter((line) => filledIn(line).length > 2) : [];
  if (shareOf(rows, (line) => line.length === inherited?.length && line.some(isDated)) > 0.5)
    first.header = inherited;
  return sections.filter((section) => section.lines.length > 0);
}
