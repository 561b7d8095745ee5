import { cached } from "@/lib/memo";

import { kindOfPhrase, trimmed } from "../cells/phrases";
import { isCategory, looksLikePlace, NUMBERED_PLACE, plain } from "../cells/words";
import { countOf } from "../counting";
import type { Entry } from "../entry";

/** A side of a matchup in running text, parted into the team and what was written after it. */
export type Parted = { name: string; venue?: string; result?: string };

type Cut = { name: string; affix: string; mark: string; isGlued: boolean };

const BEFORE_NAME = /: | [-–—|] |[\])] (?=\S)|, /g;
const AFTER_NAME =
  / [-–—|@] |, |; | at | @| on (?=\w+ \d)| (?=[([])| (?=(?:[WLT] ?)?\d{1,3} ?[-–] ?\d{1,3}\b)/gi;
/** What tells sister teams apart, or belongs to the name in some other way. */
const PART_OF_NAME =
  /^\(?(?:#?\w{1,3}|(?:light |dark )?(?:black|white|red|blue|green|gold|yellow|orange|purple|gr[ae]y|silver|navy|pink|maroon|teal)|north|south|east|west)\)?$/i;

export const isInline = ({ basis }: Entry): boolean => basis === "versus" || basis === "at";

/** A name without its seed, score or brackets, for telling whether it turns up elsewhere. */
const bareNameOf = (name: string): string => plain(name.replace(/^#\d+ | ?\([^)]*\)/g, ""));

const unbracketed = (text: string): string =>
  trimmed(text.replace(/^[([]([^()]*)[)\]]$/, "$1")).replace(/(?<=\w{3}|\d)\.$/, "");

/** Every way to take an affix off one end: at punctuation first, then at any space. */
function cutsOf(text: string, edge: "first" | "last"): Cut[] {
  const patterns = edge === "first" ? [BEFORE_NAME, / /g] : [AFTER_NAME, / /g];
  return patterns
    .flatMap((pattern) => {
      const cuts = [...text.matchAll(pattern)].slice(0, 8).map(({ 0: mark, index }) => {
        const [head, tail] = [text.slice(0, index), text.slice(index + mark.length)];
        const isGlued = pattern.source === " ";
        return edge === "first"
          ? { name: tail, affix: head.replace(/^[([]/, ""), mark, isGlued }
          : { name: head, affix: tail, mark, isGlued };
      });
      return edge === "first" ? cuts.reverse() : cuts;
    })
    .filter(({ name }) => /[\p{L}\d]/u.test(name.replace(/\(.*/, "")));
}

/**
 * Tells names from what is written around them: "Div 2: Owls vs Otters - Bates Park". Names hold dashes and commas
 * too, so the file is the witness. A whole name turns up in the middle of other matchups, and an affix is shared.
 */
export function createParter(entries: readonly Entry[]): Record<"first" | "last", (text: string) => Parted> {
  const sides = { first: new Set<string>(), last: new Set<string>() };
  for (const entry of entries.filter(isInline)) {
    if (entry.sides.length === 2) sides.first.add(entry.sides[0] ?? "");
    sides.last.add(entry.sides.at(-1) ?? "");
  }

  const cuts = {
    first: cached((text: string) => cutsOf(text, "first")),
    last: cached((text: string) => cutsOf(text, "last")),
  };
  const coreOf = cached(bareNameOf);

  const parterOf = (edge: "first" | "last"): ((text: string) => Parted) => {
    const other = edge === "first" ? "last" : "first";
    const known = new Set(
      [...sides[other]].flatMap((text) => [text, ...cuts[other](text).map(({ name }) => name)].map(coreOf)),
    );
    const bare = new Set([...sides[edge]].map(plain));
    const sharers = cached((_affix: string) => new Set<string>());
    for (const text of sides[edge])
      for (const { name, affix } of cuts[edge](text)) sharers(affix).add(coreOf(name));

    const isBracketed = ({ affix }: Cut): boolean => edge === "last" && affix.startsWith("(");
    const bracketsHoldVenues = [...sides[edge]].some((text) =>
      cuts[edge](text).some((cut) => isBracketed(cut) && looksLikePlace(unbracketed(cut.affix))),
    );
    const isBracketedVenue = (cut: Cut): boolean =>
      bracketsHoldVenues && isBracketed(cut) && !PART_OF_NAME.test(cut.affix);

    const isGluedAffix = ({ name, affix }: Cut, text: string): boolean => {
      if (NUMBERED_PLACE.test(affix) && (edge === "first" || NUMBERED_PLACE.exec(affix)?.index === 0))
        return true;
      if (known.has(coreOf(text)) || !known.has(coreOf(name)) || PART_OF_NAME.test(affix)) return false;
      return looksLikePlace(affix) || countOf(sharers(affix), (sharer) => known.has(sharer)) > 2;
    };

    const isAffix = ({ name, affix, mark }: Cut, text: string): boolean => {
      const [nearest = ""] = edge === "last" ? affix.split(AFTER_NAME) : affix.split(BEFORE_NAME).slice(-1);
      const kinds = [nearest, affix].map((part) => kindOfPhrase(unbracketed(part)));
      if (/^[:\]]|@|\|/.test(mark.trim()) || kinds.includes("score") || /^\(\d+-\d/.test(affix)) return true;
      if (PART_OF_NAME.test(nearest) && (edge === "last" || !/\d/.test(nearest))) return false;
      if (/label|place|note/.test(kinds[0] ?? "") || (edge === "first" && isCategory(nearest))) return true;
      if (known.has(coreOf(text)) || mark === " " || mark === ") ") return false;
      return /at/i.test(mark) || known.has(coreOf(name)) || bare.has(plain(name)) || sharers(affix).size > 1;
    };

    return cached((text: string): Parted => {
      const cut = cuts[edge](text).find(
        (one) => isBracketedVenue(one) || (one.isGlued ? isGluedAffix : isAffix)(one, text),
      );
      if (!cut) return { name: text };
      const parts = cut.affix.split(/ [-–—|@] |^@|^on | at | (?=\((?:[WLT] )?\d+ ?[-–])/i).map(unbracketed);
      const isVenue = (part: string): boolean =>
        looksLikePlace(part) ||
        (edge === "last" &&
          kindOfPhrase(part) === "name" &&
          (/@|at|,/i.test(cut.mark) || isBracketedVenue(cut) || sharers(cut.affix).size > 1));
      return {
        name: trimmed(cut.name),
        venue: parts.filter(isVenue).join(" - ") || undefined,
        result: [unbracketed(cut.affix), ...parts].find((part) => kindOfPhrase(part) === "score"),
      };
    });
  };
  return { first: parterOf("first"), last: parterOf("last") };
}
