import { type Read, spanOf, textAt, type Tokens, wordSet } from "@/lib/reading";
import { nameKey } from "@/lib/text";

import { afterKnownName, isCapital, isRemark, readName } from "./names";
import { firstOf, kindBefore, type Meaning, type Name, type Phrase, type Reader, type Scan } from "./phrases";
import { phrasebook, ROW_LABEL, saying, says } from "./sayings";
import { readTiming } from "./timing";
import { readVenue } from "./venues";
import { MODIFIERS, PASTIMES } from "./vocabulary";

type Link = Phrase<"opponents">["link"];

const VERSUS = saying(
  "vs|v|versus|verses|verse|versing|against .? :?",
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
const LINKS = phrasebook<Link>(
  ["then", "first? ,? and? then", ",? followed by", "→|>", "- >"],
  ["and", ",? and|&|+"],
  ["or", ",? or"],
  ["loose", ",|/"],
);
/** The strongest link in a list stands for them all. */
const BY_STRENGTH: Link[] = ["loose", "and", "then", "rotation", "or"];
const ROW_END = saying(",|;|.|\n");
const BEFORE_CUE = saying(",|(");
const AWAY = saying("at|@");
const UNNAMED = saying("tbd|tba|tbc opponent|opponents");

const VAGUE = saying(
  "a|an|different|various|whoever|whomever|someone|some|them|other|everyone|each|not|unknown|either|all|you|our|my|his|her|their|no|nobody|random|another",
  "the? same|other|rest|winner|loser|following|usual|teams",
);
const ANY_TEAMS = wordSet(
  "teams opponents sides clubs schools towns divisions ones others comers games matches is as this",
);

/** "Various teams" and "the usual" name nobody, but "the usual suspects" does. */
function isVague(scan: Scan, at: number): boolean {
  const next = VAGUE(scan.tokens, at);
  if (next === at || isCapital(scan, next - 1)) return false;
  const noun = textAt(scan.tokens, next);
  const mayName = /^(usual|other|all|no)$/.test(textAt(scan.tokens, next - 1));
  return !mayName || !noun.endsWith("s") || ANY_TEAMS.has(noun) || readTiming(scan, next) !== null;
}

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
  const second = textAt(tokens, wordAt + 1);
  if (PASTIMES.has(second) || second === ":") return false;
  if (PASTIMES.has(word)) return isTitle && second.endsWith("s");
  if (isRemark(word) || MODIFIERS.has(word) || readTiming(scan, wordAt)) return isTitle;
  return tokens[wordAt]?.kind === "word" && (isCapital(scan, wordAt) || wordAt > at || !needsCapital);
}

/** The ", week 2:" before the second name of a list. */
function readRowLink(tokens: Tokens, at: number, place: number): Read<Link> | null {
  const labelAt = ROW_END(tokens, at);
  const numberAt = ROW_LABEL(tokens, labelAt);
  if (numberAt === labelAt || textAt(tokens, numberAt) !== String(place)) return null;
  return { value: "then", next: numberAt + (/^[:-]$/.test(textAt(tokens, numberAt + 1)) ? 2 : 1) };
}

/** The next name of a list, with the word that links it. */
function readListed(scan: Scan, at: number, place: number, needsCapital: boolean): Read<[Name, Link]> | null {
  const { tokens, phrases } = scan;
  const linked = readRowLink(tokens, at, place) ?? LINKS(tokens, at);
  if (!linked) return null;
  const { value: link, next: leadAt } = linked;
  const nameAt = VERSUS(tokens, leadAt);
  if (nameAt === leadAt && (!looksLikeName(scan, nameAt, needsCapital) || readVenue(scan, nameAt)))
    return null;
  const name = readName(scan, nameAt, link === "loose" ? "listed" : "opponent");
  if (!name) return null;
  // In "2 weeks vs Hawks, then Bears for 3 weeks" the second name starts a pattern of its own.
  const following = readTiming(scan, name.next)?.value.kind;
  return following && firstOf(phrases, following) ? null : { value: [name.value, link], next: name.next };
}

function readNames(scan: Scan, at: number, rotates: boolean, hinted: boolean): Read<Meaning> | null {
  const first = readName(scan, at, rotates ? "listed" : "opponent");
  if (!first || (scan.known.team && nameKey(first.value.text) === nameKey(scan.known.team))) return null;
  const needsCapital = isCapital(scan, at) || isCapital(scan, first.next - 1);
  const names = [first.value];
  let link: Link = rotates ? "rotation" : "loose";
  let { next } = first;
  for (let item; (item = readListed(scan, next, names.length + 1, needsCapital)); next = item.next) {
    names.push(item.value[0]);
    if (BY_STRENGTH.indexOf(item.value[1]) > BY_STRENGTH.indexOf(link)) link = item.value[1];
  }
  if (rotates && names.length === 1) return null;
  return { value: { kind: "opponents", names, link, hinted }, next };
}

/** "Vs Otters and Hawks alternating" turns out to be a list only at its end. */
function readNamesOrRotation(scan: Scan, at: number, hinted: boolean): Read<Meaning> | null {
  const { tokens } = scan;
  const read = readNames(scan, at, false, hinted);
  if (!read) return null;
  const cueAt = BEFORE_CUE(tokens, read.next);
  const cue = readTiming(scan, cueAt);
  const next = cue?.value.kind === "rotation" ? cue.next : cue ? cueAt : ROTATING(tokens, cueAt);
  const rotation = next > cueAt ? readNames(scan, at, true, hinted) : null;
  return rotation?.next === read.next ? { value: rotation.value, next } : read;
}

/** Vs Otters, we play the Hawks, rotating Otters, Hawks and Bears. */
const readIntroduced: Reader = (scan, at) => {
  const { tokens } = scan;
  const afterPlaying = PLAYING(tokens, at);
  const afterVersus = VERSUS(tokens, afterPlaying);
  const afterRotating = ROTATING(tokens, afterVersus);
  if (afterRotating > afterVersus) {
    const nameAt = VERSUS(tokens, afterRotating);
    const isName = nameAt > afterRotating || (looksLikeName(scan, nameAt, false) && !readVenue(scan, nameAt));
    return isName ? readNames(scan, nameAt, true, false) : null;
  }
  if (afterVersus === at || isVague(scan, afterVersus)) return null;
  if (afterVersus > afterPlaying) return readNamesOrRotation(scan, afterVersus, false);
  const isHaving = /^(got|have)$/.test(textAt(tokens, at));
  // "We have the Flyers", but not "I have Zumba".
  const isOneWord = !isCapital(scan, afterVersus + 1) || readTiming(scan, afterVersus + 1);
  if (isHaving && isOneWord && !/^the$|s$/.test(textAt(tokens, afterVersus))) return null;
  const needsCapital = isHaving || scan.usesCapitals;
  return looksLikeName(scan, afterVersus, needsCapital) ? readNamesOrRotation(scan, afterVersus, true) : null;
};

/** Hawks vs Night Owls, where the player's team is the Night Owls. */
const readBeforeOwnTeam: Reader = (scan, at) => {
  const { tokens, known } = scan;
  const name = known.team && looksLikeName(scan, at, false) ? readName(scan, at, "opponent") : null;
  if (!name || !known.team) return null;
  const teamAt = Math.max(VERSUS(tokens, name.next), AWAY(tokens, name.next));
  const next = afterKnownName(scan, teamAt, [known.team]);
  const isMatchup = teamAt > name.next && next > teamAt && !readVenue(scan, teamAt);
  return isMatchup
    ? { value: { kind: "opponents", names: [name.value], link: "loose", hinted: false }, next }
    : null;
};

/** TBD opponents; "8pm: Sharks, Jets, Kings"; "then Bears for 2 weeks". */
const readUnintroduced: Reader = (scan, at) => {
  const { source, tokens, gap, phrases } = scan;
  if (says(UNNAMED, tokens, at)) {
    const { start, end } = spanOf(tokens, at, at + 1);
    const name = { text: source.slice(start, end), surely: null, start, end };
    return { value: { kind: "opponents", names: [name], link: "loose", hinted: false }, next: at + 2 };
  }
  const isAfterColon = textAt(tokens, at - 1) === ":" && kindBefore(scan, at - 1);
  const isAfterThen = gap.word === "then" && !gap.hasChatter && firstOf(phrases, "opponents");
  const isName =
    (isAfterColon || isAfterThen) && looksLikeName(scan, at, !isAfterThen) && !readVenue(scan, at);
  const read = isName ? readNames(scan, at, false, true) : null;
  if (read?.value.kind !== "opponents") return null;
  return (isAfterThen ? readTiming(scan, read.next) : read.value.names.length > 2) ? read : null;
};

export const readOpponents: Reader = (scan, at) =>
  readIntroduced(scan, at) ?? readBeforeOwnTeam(scan, at) ?? readUnintroduced(scan, at);
