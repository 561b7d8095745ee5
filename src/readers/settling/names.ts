import { cached } from "@/lib/memo";

import { trimmed } from "../cells/phrases";
import {
  isBye,
  isOtherEvent,
  isPlaceholder,
  isStage,
  isUndecided,
  looksLikePlace,
  plain,
} from "../cells/words";
import { countOf, shareOf } from "../counting";
import type { Entry } from "../entry";
import { eachPaced, type Pace, partOf } from "../pace";
import { createParter } from "./affixes";

const SEED = /^(?:#\d{1,3}|\(\d{1,3}\)|\[\d{1,3}\]|\d{1,2}[.)]|\d{1,2} ?[-–]) +(?=.*\p{L})/u;
const MARKS =
  /^(?:@ ?|(?:vs?\.?|at) )|\s*[([](?:[hav]|home|away|visitor|dh|forfeit|cup|league|friendly|play-?offs?|(?:game|gm) ?\d|\d+-\d+(?:-\d+){0,2})[)\]]|\s*[*†^]+$|^[\u2600-\u27bf\ufe0f\u{1f000}-\u{1faff}\s]+|[\u2600-\u27bf\ufe0f\u{1f000}-\u{1faff}]+$/giu;
const TRAILING_NUMBER = /^(.*\S)(?: ?\( ?(\d{1,3}) ?\)| (?:- )?(\d{1,3}))$/;

const isInline = ({ basis }: Entry): boolean => basis === "versus" || basis === "at";

/** Two spellings are one team when their keys are equal. */
export const teamKey = (name: string): string =>
  plain(name.replace(/&/g, " and ")).replace(/^the (?=.)| /g, "") || name;

async function withoutAffixes(entries: Entry[], pace: Pace): Promise<void> {
  const inline = entries.filter(isInline);
  const part = await createParter(inline, partOf(pace, 0, 2));
  await eachPaced(inline, partOf(pace, 1, 2), (entry) => {
    const parts = entry.sides.map((side, index) =>
      (index === entry.sides.length - 1 ? part.last : part.first)(side),
    );
    // In brackets after a lone name, or after both, 7-6 is a record rather than a score.
    const mayBeRecord = entry.sides.every((side) => /\(\d+-\d+\)/.test(side));
    entry.sides = parts.map(({ name }) => name);
    entry.venue ??= parts.find(({ venue }) => venue)?.venue ?? null;
    if (!mayBeRecord) entry.result ??= parts.at(-1)?.result ?? null;
  });

  const teams = new Set(inline.flatMap(({ basis, sides }) => (basis === "at" ? sides.slice(0, -1) : sides)));
  const hosts = new Set(
    inline.flatMap(({ basis, sides }) => (basis === "versus" && sides.length === 2 ? sides : [])),
  );
  // Nobody plays every game away.
  const isAllAway = entries.every(({ basis, sides }) => basis === "at" && sides.length === 1);
  for (const entry of inline) {
    const host = entry.sides.at(-1) ?? "";
    const mayBePlace = looksLikePlace(host) || (isAllAway && !entry.venue);
    if (entry.basis !== "at" || teams.has(host) || !(mayBePlace || host === entry.venue)) continue;
    // A school's team goes by the name of the place where it plays.
    const isVisit = entry.sides.length === 1 || hosts.has(entry.sides[0] ?? "");
    if (!isVisit && (entry.venue ?? host).includes(host))
      Object.assign(entry, { sides: entry.sides.slice(0, 1), venue: entry.venue ?? host });
    else if (mayBePlace)
      entry.doubts = [
        ...entry.doubts,
        { about: "opponent", reason: `“${host}” may be a place rather than a team.` },
      ];
  }
}

/** "#4 Owls" is the Owls. So is "11 Owls", where most of the others have a seed. */
function withoutSeeds(entries: Entry[]): void {
  const names = [...new Set(entries.flatMap(({ sides }) => sides))].filter(
    (name) => name && !isPlaceholder(name) && !isBye(name),
  );
  // Alone, "(W)" is a women's team.
  const marksResults = names.some((name) => name.endsWith("(L)"));
  const isNumbered =
    shareOf(names, (name) => SEED.test(name)) >= 0.4 ||
    (names.length > 3 && shareOf(names, (name) => /^#?\d{1,2} /.test(name)) > 0.8);
  const tidy = cached((side: string) => {
    const name = trimmed((marksResults ? side.replace(/\([WLT]\)$/, "") : side).replace(MARKS, "")).replace(
      /(?<=\p{Ll}{4})\.$/u,
      "",
    );
    return isPlaceholder(name)
      ? name
      : name.replace(isNumbered && !SEED.test(name) ? /^\d{1,2} (?=\D)/ : SEED, "");
  });
  for (const entry of entries) entry.sides = entry.sides.map(tidy);
}

/** In "Owls 3, Otters 2" the numbers are scores, unless the file knows an "Otters 2". */
function withoutScores(entries: Entry[]): void {
  const split = cached((side: string) => {
    const [, name, bracketed, bare] = TRAILING_NUMBER.exec(side) ?? [];
    return name && !isPlaceholder(side)
      ? { name: trimmed(name), score: Number(bracketed ?? bare), isBracketed: bracketed !== undefined }
      : null;
  });
  const isScored = ({ sides }: Entry): boolean => sides.length === 2 && sides.every(split);
  const scored = entries.filter(isScored);
  const known = new Set(entries.filter((entry) => !isScored(entry)).flatMap(({ sides }) => sides));
  const written = [...new Set(scored.flatMap(({ sides }) => sides))];
  const names = new Set(written.map((side) => split(side)?.name));
  const numbersVary =
    names.size > 1 &&
    written.length > 1.2 * names.size &&
    written.some((side) => ![1, 2, 3].includes(split(side)?.score ?? 1));

  for (const entry of scored) {
    const [first, second] = entry.sides.map(split);
    if (!first || !second || first.name === second.name || entry.sides.some((side) => known.has(side)))
      continue;
    const areScores = numbersVary || known.has(first.name) || known.has(second.name);
    if (areScores) entry.scores ??= [first.score, second.score];
    if (areScores || (first.isBracketed && written.length === names.size))
      entry.sides = [first.name, second.name];
  }
}

/** Among real matchups, a line with no sign of being a game is something else: a reunion, a parade. */
function sortOutEvents(entries: Entry[]): void {
  const proven = countOf(entries, ({ kind, basis }) => kind === "game" && basis !== "unproven");
  const teams = new Set(
    entries.flatMap(({ sides, basis }) => (sides.length === 2 ? sides.slice(basis === "at" ? 1 : 0) : [])),
  );
  const isLeague = countOf(entries, ({ sides }) => sides.length === 2) > proven / 2;
  for (const entry of entries) {
    if (entry.kind !== "game") continue;
    const named = entry.sides.filter(Boolean);
    if (entry.sides.some(isBye) || isBye(entry.venue ?? "")) entry.kind = "bye";
    else if (
      named.some(
        (side) =>
          (named.length === 1 ? entry.basis !== "versus" : !teams.has(side) || /^practice$/i.test(side)) &&
          isOtherEvent(side),
      )
    )
      entry.kind = "event";
    else if (isLeague && entry.basis === "unproven" && !entry.fromCalendar) entry.kind = "event";
  }
}

/** Settles which games name both teams, and which only an opponent. */
function completeSides(entries: Entry[]): void {
  const pairs = entries.filter(({ sides }) => sides.length === 2);
  // The opponent stands under Home or under Away, and the other is left blank.
  const isOneSided = shareOf(pairs, ({ sides }) => sides.includes("")) > 0.9;
  const isOutnumbered = 2 * pairs.length <= entries.length;
  for (const entry of pairs) {
    const [first = ""] = entry.sides;
    if (isOneSided) entry.sides = entry.sides.filter(Boolean);
    else if (isInline(entry) && (isStage(first) || (isOutnumbered && isUndecided(first))))
      entry.sides = entry.sides.slice(1);
  }

  // A list for each team, under its name.
  const lone = entries.filter(({ sides, title }) => sides.length === 1 && title && title !== sides[0]);
  const teamOf = cached((title: string) => title.replace(/^team: | schedule$/gi, ""));
  const opponents = new Set([...new Set(lone.flatMap(({ sides }) => sides))].map(teamKey));
  const titles = new Set(lone.map(({ title }) => teamOf(title ?? "")));
  if (titles.size > lone.length / 2 || countOf(titles, (title) => opponents.has(teamKey(title))) < 2) return;
  for (const entry of lone)
    Object.assign(entry, { sides: [teamOf(entry.title ?? ""), ...entry.sides], otherColumns: null });
}

/** Leaves each side as a team's name alone, and moves what stood beside it to where it belongs. */
export async function tidyNames(entries: Entry[], pace: Pace): Promise<void> {
  await withoutAffixes(entries, pace);
  for (const step of [withoutSeeds, withoutScores, completeSides, sortOutEvents]) {
    await pace(1);
    step(entries);
  }
}
