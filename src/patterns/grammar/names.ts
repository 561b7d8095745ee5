import { type Read, textAt } from "@/lib/reading";
import { nameKey } from "@/lib/text";

import { afterKnownName, isCapital, isRemark, readName } from "./nameEnd";
import { firstOf, kindBefore, type Meaning, type Name, type Phrase, type Reader, type Scan } from "./phrases";
import { AND, type Saying, saying, says } from "./sayings";
import { readTiming } from "./timing";
import { MODIFIERS, PASTIMES, PLACES, STREETS } from "./vocabulary";

type Link = Phrase<"opponents">["link"];

const VERSUS = saying(
  "vs|v|versus|verses|verse|against|agianst|agaisnt|aginst .? :?",
  "v / s",
  "v . s .?",
  "opponent|opponents|opp|opposition :|is|are|-?",
  "opponent|opponents will be",
  "at? home to",
  "away to|at|@",
);
const PLAYING = saying(
  "play|plays|playing|face|faces|facing|host|hosts|hosting",
  "take|takes|taking on",
  "got|have",
);
const ROTATING = saying(
  "rotating|rotate|rotates|alternating|alternate|cycling|rotation opponents? between|through|among|of|:?",
);
const LINKS: [Saying, Link][] = [
  [saying(",? and? then", ",? followed by", "→|>", "- >"), "then"],
  [AND, "and"],
  [saying(",? or"), "or"],
  [saying(",|/"), "loose"],
];
const UNNAMED = saying("tbd|tba|tbc opponent|opponents");

const AT = saying("at|@", "venue|location|place|where|rink|field|gym :", "venue|location is");
const IN = saying("in|on");
const NOT_A_PLACE = saying(
  "the? moment|latest|earliest|end|start|beginning|same|usual|most|first|last|times|work|a|an",
);
const PLACE_LINK = saying(",|-|(", "on|in");

const hasPlaceWord = ({ tokens }: Scan, at: number, next: number): boolean =>
  tokens.slice(at, next).some(({ text }) => PLACES.has(text));

/** A name where nothing but its look says that it is one. */
function looksLikeName(scan: Scan, at: number, needsCapital: boolean): boolean {
  const { tokens, known } = scan;
  const wordAt = textAt(tokens, at) === "the" ? at + 1 : at;
  const word = textAt(tokens, wordAt);
  if (afterKnownName(scan, wordAt, known.opponents) > wordAt || /^(["“]|tb[dac])$/.test(word)) return true;
  if (tokens[wordAt]?.kind === "digits")
    return (
      tokens[wordAt + 1]?.kind === "word" && Boolean(tokens[wordAt + 1]?.glued) && !readTiming(scan, wordAt)
    );
  const isTitle = isCapital(scan, wordAt) && isCapital(scan, wordAt + 1) && !readTiming(scan, wordAt + 1);
  if (PASTIMES.has(word) || PASTIMES.has(textAt(tokens, wordAt + 1)) || textAt(tokens, wordAt + 1) === ":")
    return false;
  if (isRemark(word) || MODIFIERS.has(word) || readTiming(scan, wordAt)) return isTitle;
  return tokens[wordAt]?.kind === "word" && (isCapital(scan, wordAt) || wordAt > at || !needsCapital);
}

/** The next name of a list, with the word that links it. */
function readListed(scan: Scan, at: number, needsCapital: boolean): Read<[Name, Link]> | null {
  const { tokens, known, phrases } = scan;
  const [wording, link] = LINKS.find(([words]) => says(words, tokens, at)) ?? [];
  if (!wording || !link) return null;
  const leadAt = wording(tokens, at);
  const nameAt = VERSUS(tokens, leadAt);
  if (nameAt === leadAt && (!looksLikeName(scan, nameAt, needsCapital) || readVenue(scan, nameAt)))
    return null;
  const name = readName(scan, nameAt, known.opponents, link === "loose");
  if (!name) return null;
  // In "2 weeks vs Hawks, then Bears for 3 weeks" the second name starts a pattern of its own.
  const following = readTiming(scan, name.next)?.value.kind;
  return following && firstOf(phrases, following) ? null : { value: [name.value, link], next: name.next };
}

function readNames(scan: Scan, at: number, rotates: boolean, hinted: boolean): Read<Meaning> | null {
  const first = readName(scan, at, scan.known.opponents, rotates);
  if (!first || (scan.known.team && nameKey(first.value.text) === nameKey(scan.known.team))) return null;
  const needsCapital = isCapital(scan, at) || isCapital(scan, first.next - 1);
  const names = [first.value];
  const links = new Set<Link>(rotates ? ["rotation"] : []);
  let { next } = first;
  for (let item; (item = readListed(scan, next, needsCapital)); next = item.next) {
    names.push(item.value[0]);
    links.add(item.value[1]);
  }
  if (rotates && names.length === 1) return null;
  const link = (["or", "rotation", "then", "and"] as const).find((one) => links.has(one)) ?? "loose";
  return { value: { kind: "opponents", names, link, hinted }, next };
}

/** Vs Otters, we play the Hawks, rotating Otters, Hawks and Bears. */
export const readOpponents: Reader = (scan, at) => {
  const { source, tokens } = scan;
  const afterPlaying = PLAYING(tokens, at);
  const afterVersus = VERSUS(tokens, afterPlaying);
  const afterRotating = ROTATING(tokens, afterVersus);
  if (afterRotating > afterVersus) {
    const nameAt = VERSUS(tokens, afterRotating);
    return nameAt > afterRotating || (looksLikeName(scan, nameAt, false) && !readVenue(scan, nameAt))
      ? readNames(scan, nameAt, true, false)
      : null;
  }
  if (afterVersus > at) {
    const hinted = afterVersus === afterPlaying;
    const needsCapital = hinted && (/^(got|have)$/.test(textAt(tokens, at)) || /\s[A-Z][a-z]/.test(source));
    const isVague =
      !isCapital(scan, afterVersus) &&
      /^(a|an|different|various|whoever|whomever|someone|some|them|other|everyone|each|not|unknown|either|rotating)$/.test(
        textAt(tokens, afterVersus),
      );
    if (isVague || (hinted && !looksLikeName(scan, afterVersus, needsCapital))) return null;
    const read = readNames(scan, afterVersus, false, hinted);
    // "Vs Otters and Hawks alternating" turns out to be a list only at its end.
    const cueAt = read && (/^[,(]$/.test(textAt(tokens, read.next)) ? read.next + 1 : read.next);
    const cue = cueAt ? readTiming(scan, cueAt) : null;
    const afterCue =
      cueAt && (cue?.value.kind === "rotation" ? cue.next : cue ? cueAt : ROTATING(tokens, cueAt));
    const rotation = afterCue && afterCue !== cueAt ? readNames(scan, afterVersus, true, hinted) : null;
    return rotation && afterCue && rotation.next === read?.next
      ? { value: rotation.value, next: afterCue }
      : read;
  }
  const token = tokens[at];
  if (token && says(UNNAMED, tokens, at)) {
    const name = {
      text: source.slice(token.start, token.end),
      surely: null,
      start: token.start,
      end: token.end,
    };
    return { value: { kind: "opponents", names: [name], link: "loose", hinted: false }, next: at + 2 };
  }
  // "Mondays at 8pm: Sharks, Jets, Kings".
  if (textAt(tokens, at - 1) === ":" && kindBefore(scan, at - 1) && looksLikeName(scan, at, true)) {
    const list = readNames(scan, at, false, true);
    return list?.value.kind === "opponents" && list.value.names.length > 2 ? list : null;
  }
  // "Then Bears for 2 weeks".
  if (
    textAt(tokens, at - 1) !== "then" ||
    !firstOf(scan.phrases, "opponents") ||
    !looksLikeName(scan, at, false)
  )
    return null;
  const read = readVenue(scan, at) ? null : readNames(scan, at, false, true);
  return read && readTiming(scan, read.next) ? read : null;
};

/** At Riverside Arena, on Field 3, and a place that shows what it is with no word before it: Rink 2. */
export const readVenue: Reader = (scan, at) => {
  const { source, tokens, known, gap } = scan;
  const afterAt = AT(tokens, at);
  const nameAt = afterAt > at ? afterAt : IN(tokens, at);
  const wordAt = textAt(tokens, nameAt) === "the" ? nameAt + 1 : nameAt;
  const isKnown = afterKnownName(scan, wordAt, known.venues) > wordAt;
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

  const name = readName(scan, nameAt, known.venues);
  if (!name || /^\d+$/.test(name.value.text)) return null;
  const isPlace = isKnown || hasPlaceWord(scan, wordAt, name.next);
  const standsAlone = !gap.hasChatter && name.value.surely === null && (isKnown || name.next > wordAt + 1);
  const isVenue =
    afterAt > at ? isPlace || hasCapital || !gap.hasChatter : isPlace && (nameAt > at || standsAlone);
  if (!isVenue) return null;

  // Riverside Arena, Rink 2.
  const moreAt = PLACE_LINK(tokens, name.next);
  const goesOn =
    moreAt > name.next &&
    (PLACES.has(textAt(tokens, moreAt)) ||
      (tokens[moreAt]?.kind === "digits" && STREETS.has(textAt(tokens, moreAt + 2))));
  const more = goesOn && !/^["“]$/.test(word) ? readName(scan, moreAt, []) : null;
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
