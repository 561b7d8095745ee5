import { textAt } from "@/lib/reading";

import { afterKnownName, isCapital, isPlaceWord, isRemark, readName } from "./names";
import type { Reader, Scan } from "./phrases";
import { saying, says } from "./sayings";
import { STREETS } from "./vocabulary";

const AT = saying("at|@", "venue|location|place|where|rink|field|gym :", "venue|location is");
const IN = saying("in|on");
const NOT_A_PLACE = saying(
  "the? moment|latest|earliest|end|start|beginning|same|usual|most|first|last|times|work|a|an",
);
const PLACE_LINK = saying(",|-|(", "on|in");

function hasPlaceWord({ tokens }: Scan, at: number, next: number): boolean {
  while (at < next) if (isPlaceWord(tokens, at++)) return true;
  return false;
}

/** At Riverside Arena, on Field 3, and a place that shows what it is with no word before it: Rink 2. */
export const readVenue: Reader = (scan, at) => {
  const { source, tokens, known, gap } = scan;
  const afterAt = AT(tokens, at);
  const isMention =
    textAt(tokens, at) === "@" && tokens[afterAt]?.glued && (gap.pause > 2 || scan.phrases.length === 0);
  const nameAt = afterAt > at ? afterAt : IN(tokens, at);
  const wordAt = textAt(tokens, nameAt) === "the" ? nameAt + 1 : nameAt;
  const isKnown =
    known.venues.length > 0 &&
    [nameAt, wordAt].some((from) => afterKnownName(scan, from, known.venues) > from);
  if (afterAt === at && !isKnown && !hasPlaceWord(scan, wordAt, wordAt + 5)) return null;
  const word = textAt(tokens, wordAt);
  const hasCapital = isCapital(scan, wordAt);
  if ((!hasCapital || nameAt === at) && (isRemark(word) || says(NOT_A_PLACE, tokens, nameAt))) return null;
  // "At 25:00" is a time gone wrong.
  if (
    tokens[wordAt]?.kind === "digits" &&
    (tokens[wordAt + 1]?.kind !== "word" || /^([ap]m?|ish)$/.test(textAt(tokens, wordAt + 1)))
  )
    return null;

  const name = readName(scan, nameAt, "venue");
  if (!name || /^\d+$/.test(name.value.text)) return null;
  const isPlace = isKnown || hasPlaceWord(scan, wordAt, name.next);
  const standsAlone = !gap.hasChatter && name.value.surely === null && (isKnown || name.next > wordAt + 1);
  const isVenue =
    afterAt > at && !isMention
      ? isPlace || hasCapital || !gap.hasChatter
      : isPlace && (nameAt > at || standsAlone);
  if (!isVenue) return null;

  // Riverside Arena, Rink 2.
  const moreAt = PLACE_LINK(tokens, name.next);
  const goesOn =
    moreAt > name.next &&
    (isPlaceWord(tokens, moreAt) ||
      (tokens[moreAt]?.kind === "digits" && STREETS.has(textAt(tokens, moreAt + 2))));
  const more = goesOn && !/^["“]$/.test(word) ? readName(scan, moreAt, "venue") : null;
  if (!more) return { value: { kind: "venue", name: name.value }, next: name.next };
  const next =
    textAt(tokens, name.next) === "(" && textAt(tokens, more.next) === ")" ? more.next + 1 : more.next;
  const end = tokens[next - 1]?.end ?? more.value.end;
  return {
    value: {
      kind: "venue",
      name: { ...more.value, text: source.slice(name.value.start, end), start: name.value.start, end },
    },
    next,
  };
};
