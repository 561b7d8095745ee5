import { cached } from "@/lib/memo";

import { kindOfPhrase, trimmed } from "../cells/phrases";
import { isCategory, isNumberedPlace, looksLikePlace, NUMBERED_PLACE, plain } from "../cells/words";
import { countOf } from "../counting";
import type { Entry } from "../entry";
import { eachPaced, type Pace } from "../pace";

/** A side of a matchup in running text, parted into the team and what was written after it. */
export type Parted = { name: string; venue?: string; result?: string };

type Cut = { name: string; affix: string; mark: string; isGlued: boolean };
type Edge = "first" | "last";

/** What a file writes at one end of its matchups. */
type Usage = {
  cuts: Map<string, Cut[]>;
  /** Its sides in plain words. */
  bare: Set<string>;
  /** Every name that they may hold. */
  cores: Set<string>;
  /** The names that stand beside an affix. */
  sharers: (affix: string) => Set<string>;
  bracketsHoldVenues: boolean;
};

const BEFORE_NAME = /: | [-–—|] |[\])] (?=\S)|, /g;
const AFTER_NAME =
  / [-–—|@] |, |; | at | @| on (?=\w+ \d)| (?=[([])| (?=(?:[WLT] ?)?\d{1,3} ?[-–] ?\d{1,3}\b)/gi;
/** What tells sister teams apart, or belongs to the name in some other way. */
const PART_OF_NAME =
  /^\(?(?:#?\w{1,3}|(?:light |dark )?(?:black|white|red|blue|green|gold|yellow|orange|purple|gr[ae]y|silver|navy|pink|maroon|teal)|north|south|east|west)\)?$/i;

const newUsage = (): Usage => ({
  cuts: new Map(),
  bare: new Set(),
  cores: new Set(),
  sharers: cached(() => new Set()),
  bracketsHoldVenues: false,
});

const isBracketed = ({ affix }: Cut): boolean => affix.startsWith("(");

/** A name without its seed, score or brackets, for telling whether it turns up elsewhere. */
const bareNameOf = (name: string): string => plain(name.replace(/^#\d+ | ?\([^)]*\)/g, ""));

const unbracketed = (text: string): string =>
  trimmed(text.replace(/^[([]([^()]*)[)\]]$/, "$1")).replace(/(?<=\w{3}|\d)\.$/, "");

/** Every way to take an affix off one end: at punctuation first, then at any space. */
function cutsOf(text: string, edge: Edge): Cut[] {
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
export async function createParter(
  entries: readonly Entry[],
  pace: Pace,
): Promise<Record<Edge, (text: string) => Parted>> {
  const coreOf = cached(bareNameOf);
  const usages = { first: newUsage(), last: newUsage() };
  const note = (text: string, edge: Edge): void => {
    const usage = usages[edge];
    if (usage.cuts.has(text)) return;
    const cuts = cutsOf(text, edge);
    usage.cuts.set(text, cuts);
    usage.bare.add(plain(text));
    usage.cores.add(coreOf(text));
    for (const cut of cuts) {
      const core = coreOf(cut.name);
      usage.cores.add(core);
      usage.sharers(cut.affix).add(core);
      usage.bracketsHoldVenues ||=
        edge === "last" && isBracketed(cut) && looksLikePlace(unbracketed(cut.affix));
    }
  };
  await eachPaced(entries, pace, ({ sides }) => {
    if (sides.length === 2) note(sides[0] ?? "", "first");
    note(sides.at(-1) ?? "", "last");
  });

  const parterOf = (edge: Edge): ((text: string) => Parted) => {
    const { cuts, bare, sharers, bracketsHoldVenues } = usages[edge];
    const known = usages[edge === "first" ? "last" : "first"].cores;
    const knownSharersOf = cached((affix: string) => countOf(sharers(affix), (sharer) => known.has(sharer)));
    const isBracketedVenue = (cut: Cut): boolean =>
      bracketsHoldVenues && isBracketed(cut) && !PART_OF_NAME.test(cut.affix);

    const isGluedAffix = ({ name, affix }: Cut, text: string): boolean => {
      if (edge === "first" ? NUMBERED_PLACE.test(affix) : isNumberedPlace(affix)) return true;
      if (known.has(coreOf(text)) || !known.has(coreOf(name)) || PART_OF_NAME.test(affix)) return false;
      return looksLikePlace(affix) || knownSharersOf(affix) > 2;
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
      const cut = cuts
        .get(text)
        ?.find((one) => isBracketedVenue(one) || (one.isGlued ? isGluedAffix : isAffix)(one, text));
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
