import { digitsAt, gluedAt, perWord, readDate, textAt, type Token, wordSet } from "@/lib/reading";
import { offsetAt } from "@/lib/time";

import { afterKnownName } from "./names";
import { readOpponents } from "./opponents";
import { kindBefore, type Scan } from "./phrases";
import { ROW_LABEL, saying, says } from "./sayings";
import { readTiming } from "./timing";
import { ALARMING } from "./vocabulary";

const PLEASANTRY = saying(
  "good morning|afternoon|evening|night",
  "happy monday|tuesday|wednesday|thursday|friday|saturday|sunday|holidays",
  "happy new year",
  "dont forget|miss",
  "do not forget",
  "dont be late",
  "cant|cannot wait",
  "this year|season",
  "as|like last year|season",
  "same time|place|day|night",
  "rain or shine",
  "as usual|always",
  "first of all",
  "if|when you cant|cannot|can",
  "no breaks|byes|exceptions|excuses",
  "5|6|7|11|five|six|seven|eleven -? a -? side",
  "2|3|4|5|6|7|8|11 -? v|vs|on -? 2|3|4|5|6|7|8|11",
  "2|3|4|two|three|four x? 10|12|15|20|25|30|35|40|45 -? minute|min halves|periods|quarters",
  "5|6|7|11 s",
  "slo|slow|fast|3|three -? pitch",
  "put|pencil me|us? in|down",
  "set me|us? up",
  "face|facing|square|squaring off",
);

/** These bring a time, day or place of their own, which is not the game's. */
const ERRAND = saying(
  "arrive|arrival|warmup|warmups|doors|carpool|beers|beer|drinks|pizza|wings|pay|payment|fee|fees|dues|due|rsvp|register|registration|reply|confirm|by",
  "be|get there|dressed|ready",
  "show|warm|sign|turn -? up|ups",
  "check -? in",
  "meet at|up",
  "let me|us know",
  "see you|ya|u",
  "text|call|email|venmo me",
);
const OTHER_EVENT = saying(
  "practice|practices|training|scrimmage|tryouts|meeting|party|banquet|playoffs|playoff|finals",
);

const ZONES = new Map(
  Object.entries({
    "America/New_York": "et est edt eastern",
    "America/Chicago": "ct cst cdt central",
    "America/Denver": "mt mst mdt mountain",
    "America/Los_Angeles": "pt pst pdt pacific",
    "Europe/London": "gmt bst",
    "Europe/Paris": "cet cest",
    "Australia/Sydney": "aest aedt",
  }).flatMap(([zone, words]) => words.split(" ").map((word) => [word, zone] as const)),
);
const zoneAt = perWord((word) => ZONES.get(word) ?? null);
const isCurrency = perWord((word) => /^[$£€]$/.test(word));

const CLAUSE_ENDS = wordSet(", . ; ! ? ( ) and but then game games");
const ERRAND_KINDS = wordSet("times dates weekdays dayPart length");
const LONGEST_ASIDE = 24;
const CONTACT = /https?:\/\/\S+|www\.\S+|[\w.+-]{1,64}@[\w-]+\.[a-z.]{2,}|(?:\d{3}[-.) ]+)?\d{3}[-.]\d{4}\b/y;

/** The "Week 2:" or "2." before a date in a list, or the "week 1" before its first opponent. */
function afterRowLabel(scan: Scan, at: number): number {
  const { tokens } = scan;
  const numberAt = ROW_LABEL(tokens, at);
  const startsLine = at === 0 || textAt(tokens, at - 1) === "\n";
  if ((numberAt === at && !startsLine) || digitsAt(tokens, numberAt, 1, 2) === null) return at;
  const hasMark = /^[.):,-]$/.test(textAt(tokens, numberAt + 1)) && !tokens[numberAt + 2]?.glued;
  const dateAt = numberAt + (hasMark ? 2 : 1);
  const opensList = numberAt > at && textAt(tokens, numberAt) === "1" && readOpponents(scan, dateAt)?.value;
  if (opensList) return opensList.kind === "opponents" && opensList.link === "then" ? dateAt : at;
  return (hasMark || numberAt > at) && readDate(tokens, dateAt) ? dateAt : at;
}

/** A link, an email address or a phone number. */
function afterContact({ source, tokens }: Scan, at: number): number {
  if (gluedAt(tokens, at + 1) === "") return at;
  CONTACT.lastIndex = (tokens[at] as Token).start;
  if (!CONTACT.test(source)) return at;
  while ((tokens[at]?.end ?? Infinity) <= CONTACT.lastIndex) at++;
  return at;
}

/** The end of a clause that says nothing about the games, or `from` if it does say something. */
function afterClause(scan: Scan, from: number, at: number): number {
  const { tokens } = scan;
  while (at < tokens.length && !CLAUSE_ENDS.has(textAt(tokens, at)) && textAt(tokens, at) !== "\n") {
    const { value, next = at + 1 } = readTiming(scan, at) ?? {};
    const repeats = value?.kind === "weekdays" && value.every !== null && !says(OTHER_EVENT, tokens, from);
    const isAboutGames = value
      ? repeats || !ERRAND_KINDS.has(value.kind)
      : ALARMING.has(textAt(tokens, at)) || readOpponents(scan, at);
    if (isAboutGames || at > from + LONGEST_ASIDE) return from;
    at = next;
  }
  return at;
}

/** Passes over what only looks like part of a schedule: "good morning", "be there by 8:45", "$20", the team's name. */
export function afterAside(scan: Scan, at: number): number {
  const { tokens, known, moment } = scan;
  if (isCurrency(tokens, at) && tokens[at + 1]?.kind === "digits") return at + 2;
  const zone = zoneAt(tokens, at);
  if (
    zone &&
    kindBefore(scan, at) === "times" &&
    offsetAt(moment.now, zone) === offsetAt(moment.now, moment.zone)
  )
    return at + 1;
  const afterErrand = ERRAND(tokens, at);
  if (afterErrand > at) return afterClause(scan, at, afterErrand);
  return Math.max(
    PLEASANTRY(tokens, at),
    afterRowLabel(scan, at),
    kindBefore(scan, at) ? at : afterContact(scan, at),
    known.team ? afterKnownName(scan, at, [known.team, `the ${known.team}`]) : at,
  );
}

/** Passes over "practice Tuesdays at 6", which is then asked about as a whole. */
export const afterOtherEvent = (scan: Scan, at: number): number =>
  says(OTHER_EVENT, scan.tokens, at) ? afterClause(scan, at, at + 1) : at;
