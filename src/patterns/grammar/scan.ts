import { perWord, type Span, spanOf, textAt, type Token } from "@/lib/reading";
import type { Day, Moment } from "@/lib/time";

import { afterAside, afterOtherEvent } from "./asides";
import { couldMatter, type Leftover } from "./leftovers";
import { readOpponents } from "./opponents";
import { type Gap, kindBefore, type Known, type Phrase, type Scan } from "./phrases";
import { saying } from "./sayings";
import { respeltTokens } from "./spelling";
import { readTiming } from "./timing";
import { readVenue } from "./venues";
import { isGlue } from "./vocabulary";

export type Scanned = {
  phrases: Phrase[];
  /** Words that were not understood and could change the schedule. */
  unread: Span[];
  chatter: Span[];
};

const THEN = saying("then|afterwards|thereafter", "followed by", "after that|which");
const FULL_STOP = 3;
const PAUSES = [", - / | ( ) [ ] : • ·", "and & + plus also then", ". ! ? ;", "\n"].map((marks) =>
  marks.split(" "),
);
const pauseOf = (word: string): number => PAUSES.findIndex((marks) => marks.includes(word)) + 1;
const pauseAt = perWord(pauseOf);

const noGap = (): Gap => ({ pause: 0, word: null, hasChatter: false });

/** Finds the phrases of a text, and sorts the words between them into chatter and those to ask about. */
export function scanText(source: string, moment: Moment, today: Day, known: Known): Scanned {
  const tokens = respeltTokens(source);
  const scan: Scan = {
    source,
    tokens,
    moment,
    today,
    known,
    isShouted: !/[a-z]/.test(source),
    usesCapitals: /\s[A-Z][a-z]/.test(source),
    phrases: [],
    settled: -1,
    latest: { at: -1, read: null },
    gap: noGap(),
  };
  const leftovers: Leftover[] = [];
  const unread: Span[] = [];
  const chatter: Span[] = [];
  let sentence = 0;

  for (let at = 0, next; at < tokens.length; at = next) {
    const token = tokens[at] as Token;
    const open = leftovers.at(-1)?.next === at ? leftovers.at(-1) : undefined;
    // The tail of U12 or 25:00 starts nothing.
    const isTail =
      open && token.glued && token.kind !== "mark" && (tokens[at - 1]?.kind !== "mark" || open.at < at - 1);
    if (!isTail && (next = afterAside(scan, at)) > at) continue;
    if ((next = afterOtherEvent(scan, at)) > at + 1) {
      unread.push(spanOf(tokens, at, next));
      continue;
    }

    const read = isTail ? null : (readTiming(scan, at) ?? readOpponents(scan, at) ?? readVenue(scan, at));
    if (read) {
      if (open) open.leadsTo = read.value.kind;
      const isChoice = open?.at === at - 1 && open.follows && /^(or|to)$/.test(textAt(tokens, open.at));
      if (isChoice && scan.phrases.at(-1)?.kind === read.value.kind) {
        scan.gap.word = "or";
        leftovers.pop();
      }
      if (scan.gap.pause >= FULL_STOP) sentence++;
      const { start, end } = spanOf(tokens, at, read.next);
      scan.phrases.push(Object.assign({ start, end, gap: scan.gap, sentence }, read.value));
      scan.gap = noGap();
      next = scan.settled = read.next;
      continue;
    }

    const afterThen = THEN(tokens, at);
    const text = afterThen > at ? "then" : token.text;
    next = afterThen > at ? afterThen : at + 1;
    if (text === "then" || text === "or") scan.gap.word = text;
    const isInNumber =
      open &&
      (token.glued ? tokens[at - 1]?.kind === "digits" : text === "-") &&
      tokens[next]?.glued &&
      tokens[next]?.kind === "digits";
    const pause = isInNumber ? 0 : afterThen > at ? pauseOf(text) : pauseAt(tokens, at);
    if (pause) {
      scan.gap.pause = Math.max(scan.gap.pause, pause);
      if (pause === FULL_STOP) scan.gap.word = null;
      continue;
    }
    scan.gap.hasChatter ||= token.kind !== "mark" && !isGlue(tokens, at);
    if (open) open.next = next;
    else
      leftovers.push({
        at,
        next,
        follows: kindBefore(scan, textAt(tokens, at - 1) === "(" ? at - 1 : at) ?? null,
        trails: scan.phrases.length > 0 && scan.gap.pause < FULL_STOP,
        leadsTo: null,
      });
  }

  for (const leftover of leftovers) {
    (couldMatter(scan, leftover) ? unread : chatter).push(spanOf(tokens, leftover.at, leftover.next));
  }
  return { phrases: scan.phrases, unread, chatter };
}
