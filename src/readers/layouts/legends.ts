import { groupBy } from "@/lib/lists";
import { cached } from "@/lib/memo";

import { type Facts, type Line, oneLine, soleKindOf } from "../cells/facts";
import { kindOfPhrase } from "../cells/phrases";
import { plain } from "../cells/words";
import { bestOf, shareOf } from "../counting";
import type { Entry } from "../entry";

const CODE = String.raw`(?:team ?)?#? ?([a-z]?\d{1,2}|[a-z])`;
/** A referee's number may follow a team's. */
const CODED_SIDE = new RegExp(String.raw`^${CODE}(?: ?[([].*[)\]]| (?:ref|r)\b.*| \d\d?|\*+)?$`, "i");
const LONE_CODE = new RegExp(`^${CODE}[.):]?$`, "i");
const CODE_AND_NAME = new RegExp(String.raw`^${CODE}(?:[.):] ?| ?[-–=] ?|(?<=\d) )(\S.{1,45})$`, "i");

type Meaning = { code: string; name: string; sheet: number; list: string };

const codeOf = (side: string): string | undefined =>
  CODED_SIDE.exec(side)?.[1]?.toUpperCase().replace(/^0/, "");
const isName = (text: string): boolean =>
  text.length <= 45 && !CODED_SIDE.test(text) && /name|place|event/.test(kindOfPhrase(text));
const isPlain = ({ date, times, matchup }: Facts): boolean =>
  !date && times.length === 0 && (!matchup || matchup.isAt);

function meaningsIn(lines: Line[], sheet: number): Meaning[] {
  return lines.flatMap((line, row) =>
    line.flatMap((cell, column): Meaning[] => {
      if (!cell.text || !isPlain(cell)) return [];
      const lone = LONE_CODE.exec(cell.text)?.[1];
      if (!lone) {
        return cell.text.split(/\n|[,;] (?=\d)| (?=\d\d?(?:[.)]| ?[=–-]) ?\p{L})/u).flatMap((part) => {
          const [, code, name] = CODE_AND_NAME.exec(part) ?? [];
          return code && name && isName(name) ? [{ code, name, sheet, list: `${sheet} in ${column}` }] : [];
        });
      }
      if (line[column - 1]?.phrases[0]?.kind === "connector") return [];
      const at = [1, 2, 3].map((step) => column + step).find((index) => line[index]?.text) ?? -1;
      const next = line[at];
      if (!next || !isPlain(next) || !isName(oneLine(next.text))) return [];
      const [below = [], further = []] = [lines[row + 1], lines[row + 2]];
      const rest = below[at];
      const wraps =
        rest &&
        soleKindOf(rest) === "name" &&
        !below.some(({ text }) => LONE_CODE.test(text)) &&
        LONE_CODE.test(further[column]?.text ?? "");
      return [
        {
          code: lone,
          name: oneLine(wraps ? `${next.text} ${rest.text}` : next.text),
          sheet,
          list: `${sheet} beside ${column}`,
        },
      ];
    }),
  );
}

/** Numbered rules and fields look like a legend too. A list of teams has different names, few of them places. */
function listsTeams(list: Meaning[]): boolean {
  const names = [...new Map(list.map(({ code, name }) => [`${code} ${name}`, name])).values()];
  return (
    new Set(names).size > names.length / 2 &&
    shareOf(names, (name) => kindOfPhrase(name) === "place" || /\w{3}\.$/.test(name)) < 0.5
  );
}

/** Gives numbered teams their names, from the nearest sheet that lists them. */
export function resolveLegends(entries: Entry[], sheets: Line[][]): Entry[] {
  const isCoded = ({ sides }: Entry): boolean =>
    sides.length === 2 && sides.every((side) => side.length < 20 && CODED_SIDE.test(side));
  if (
    shareOf(
      entries.filter(({ sides }) => sides.length === 2),
      isCoded,
    ) < 0.5
  )
    return entries;
  const lists = groupBy(sheets.flatMap(meaningsIn), ({ list }) => list);
  const meanings = groupBy([...lists.values()].filter(listsTeams).flat(), ({ code }) => codeOf(code));
  // A note may happen to stand beside a number.
  const isList = cached((list: string) => new Set(lists.get(list)?.map(({ code }) => code)).size > 2);
  const namesOn = cached((sheet: number) =>
    cached((code: string): string[] => {
      const found = meanings.get(code) ?? [];
      const listed = found.filter(({ list }) => isList(list));
      const all = listed.length > 0 ? listed : found;
      const nearest = bestOf(all, (meaning) => -Math.abs(meaning.sheet - sheet + 0.25))?.sheet;
      return [
        ...new Map(
          all.filter((meaning) => meaning.sheet === nearest).map(({ name }) => [plain(name), name]),
        ).values(),
      ];
    }),
  );

  return entries.flatMap((entry) => {
    if (!isCoded(entry)) return [entry];
    const codes = entry.sides.map((side) => codeOf(side) ?? side);
    const names = codes.map(namesOn(entry.sheet));
    const readings = Math.min(Math.max(1, ...names.map(({ length }) => length)), 4);
    const doubts =
      readings > 1
        ? [
            ...entry.doubts,
            { about: "game" as const, reason: "More than one team has this number in the schedule." },
          ]
        : entry.doubts;
    return Array.from({ length: readings }, (_, reading): Entry => ({
      ...entry,
      basis: "columns",
      sides: codes.map(
        (code, side) =>
          names[side]?.[reading] ?? names[side]?.[0] ?? (/^\D\d/.test(code) ? code : `Team ${code}`),
      ),
      doubts,
    }));
  });
}
