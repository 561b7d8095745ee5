import { readNumber, textAt, wordSet } from "@/lib/reading";
import { partsOf } from "@/lib/time";

import { isCapital } from "./names";
import { firstOf, type Kind, type Scan } from "./phrases";
import { saying, says } from "./sayings";
import {
  ALARMING,
  BEFORE_A_RUN,
  HOLIDAYS,
  isGlue,
  MODIFIERS,
  NEGATIONS,
  NUMBERED,
  PASTIMES,
  SPECIAL_GAMES,
} from "./vocabulary";

const SEASONS = new Map(Object.entries({ winter: 0, spring: 1, summer: 2, fall: 3, autumn: 3 }));
const SOUTHERN = /^Australia|Auckland|Johannesburg|Argentina|Sao_Paulo|Santiago/;
const RUN_KINDS = wordSet("count start end skip cadence");
const REASON = saying("for|because|due");
const KICK_OFF = saying("kick|face|tip off");
const PASSIVE = saying("be|are|is|games|matches played");

/** These count in a sentence of their own too. */
const ABOUT_GAMES = saying(
  "first|last|final|second game|games|one|two|match|night",
  "no|not|never|dont|wont|cant game|games|play|playing|sure|the|on|in|during|when|if|confirmed",
  "off the|on|in|during|when|if",
);
/** These cast doubt on a phrase that comes after them, or put it in the past. */
const UNSURE = saying("should|may|played", "last year|season");

/** "In the spring" puts off the start, unless it is spring or a date is given. "Spring league" is only a name. */
function isOtherSeason({ tokens, today, moment, phrases }: Scan, at: number): boolean {
  const season = SEASONS.get(textAt(tokens, at));
  if (season === undefined || PASTIMES.has(textAt(tokens, at + 1)) || tokens[at + 1]?.kind === "digits")
    return false;
  const current = (Math.floor(partsOf(today).month / 3) + (SOUTHERN.test(moment.zone) ? 2 : 0)) % 4;
  return (
    (season !== current || textAt(tokens, at - 1) === "next") &&
    !firstOf(phrases, "start") &&
    !firstOf(phrases, "dates")
  );
}

/** Tokens that no reader took, between two phrases or pauses. */
export type Leftover = {
  at: number;
  next: number;
  follows: Kind | null;
  /** Part of the schedule came before them in their sentence. */
  trails: boolean;
  leadsTo: Kind | null;
};

/** "Division 3" and "need 2 subs" explain their numbers. Any other may be a time, a date or a count. */
function isStrayNumber({ tokens, today }: Scan, at: number, isBeside: boolean): boolean {
  if (
    !readNumber(tokens, at) ||
    NUMBERED.has(textAt(tokens, at - 1)) ||
    textAt(tokens, at) === today.slice(0, 4)
  )
    return false;
  return isBeside || tokens[at + 1]?.kind !== "word" || Boolean(tokens[at + 1]?.glued);
}

/** A holiday may be only the reason for a skipped date, and "playoff" only the kind of a single game. */
function isExplained({ tokens, phrases }: Scan, { at, follows }: Leftover, word: string): boolean {
  if (SPECIAL_GAMES.has(word)) return !firstOf(phrases, "weekdays") && !firstOf(phrases, "count");
  const isReason = follows === "skip" && (textAt(tokens, at - 1) === "(" || says(REASON, tokens, at));
  return isReason && (HOLIDAYS.has(word) || SEASONS.has(word));
}

/** Whether words that were left unread could change the schedule. The nearer a phrase, the less it takes. */
export function couldMatter(scan: Scan, leftover: Leftover): boolean {
  const { tokens } = scan;
  const { at, next, follows, trails, leadsTo } = leftover;
  if (leadsTo === "count" && textAt(tokens, next - 1) === "in") return true;
  if (textAt(tokens, at - 1) === "then" && !leadsTo && tokens[at]?.kind !== "mark") return true;

  const telling: number[] = [];
  for (let index = at; index < next; index++) if (!isGlue(tokens, index)) telling.push(index);
  return telling.some((index, place) => {
    const word = textAt(tokens, index);
    const isLast = place === telling.length - 1;
    const isBeside = (follows !== null && place === 0) || (leadsTo !== null && isLast);
    if (isExplained(scan, leftover, word) || says(KICK_OFF, tokens, index - 1)) return false;
    // A capital that is joined to a name may be the rest of it.
    if (follows === "opponents" && place === 0 && index > at && isCapital(scan, index)) return true;
    if (ALARMING.has(word) || says(ABOUT_GAMES, tokens, index) || isOtherSeason(scan, index)) return true;
    if (leadsTo && says(UNSURE, tokens, index)) return !says(PASSIVE, tokens, index - 1);
    const isHarmless = tokens[index]?.kind !== "word" || BEFORE_A_RUN.has(word) || PASTIMES.has(word);
    if (isLast && RUN_KINDS.has(leadsTo ?? "") && !isHarmless) return true;
    if (NEGATIONS.has(word)) return trails || leadsTo !== null;
    if (/^(starts?|starting|begins?|beginning|ends|ending)$/.test(word) && !isLast) return true;
    if (MODIFIERS.has(word)) return trails || isBeside || telling.length === 1;
    return isStrayNumber(scan, index, isBeside || isLast);
  });
}
