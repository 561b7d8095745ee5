import { firstIndexWhere, groupBy } from "@/lib/lists";

import { firstOf, type Kind, type Phrase } from "../grammar/phrases";
import type { Part } from "../pattern";

/** A second phrase of one of these kinds shows that another part has begun. */
const ONCE_EACH: readonly Kind[] = [
  "weekdays",
  "dates",
  "times",
  "opponents",
  "venue",
  "count",
  "start",
  "end",
];
const NEEDED: readonly Kind[] = ["weekdays", "dates", "times", "opponents", "count", "end"];
const OF_THE_RUN: readonly Kind[] = ["count", "start", "end", "skip", "cadence", "perWeek"];

const has = (phrases: readonly Phrase[], ...kinds: Kind[]): boolean =>
  phrases.some(({ kind }) => kinds.includes(kind));
const hasDays = (phrases: readonly Phrase[]): boolean => has(phrases, "weekdays", "dates");
const isDated = (phrases: readonly Phrase[]): boolean => has(phrases, "dates") && !has(phrases, "weekdays");
const opener = ({ own }: Part): Phrase => own[0] as Phrase;
const partOf = (own: Phrase[]): Part => ({ own, phrases: own, follows: own[0]?.gap.word === "then" });

/** Cuts at "then", at a day that heads a list, and at the longest pause between two phrases of a kind. */
function cut(phrases: readonly Phrase[]): Part[] {
  const parts: Part[] = [];
  const heading = hasDays(phrases.slice(0, 1)) && phrases[0]?.kind;
  let own: Phrase[] = [];
  for (const phrase of phrases) {
    const { kind, gap } = phrase;
    const isChoice = gap.word === "or" && own.at(-1)?.kind === kind;
    const earlier =
      ONCE_EACH.includes(kind) && !isChoice ? own.findIndex((other) => other.kind === kind) : -1;
    const isHeading =
      kind === heading && gap.pause > 1 && has(own, "times") && has(own, "opponents") && !hasDays(own);
    const isNext =
      isHeading || (gap.word === "then" && kind !== "skip" && (parts.length > 0 || hasDays(own)));
    own.push(phrase);
    if (earlier < 0 && !isNext) continue;
    let at = own.length - 1;
    for (let index = at - 1; !isNext && index > earlier; index--) {
      if ((own[index] as Phrase).gap.pause > (own[at] as Phrase).gap.pause) at = index;
    }
    parts.push(partOf(own.slice(0, at)));
    own = own.slice(at);
  }
  return [...parts, partOf(own)];
}

/** A repeat with too little of its own is no new part, but a second opinion on the one beside it. */
function belongTogether(before: Part, part: Part): boolean {
  if (part.follows) return false;
  const isApart = opener(part).gap.hasChatter || opener(part).sentence !== before.own.at(-1)?.sentence;
  const isOnlyDays = ({ own }: Part): boolean =>
    own.every(({ kind }) => kind === "weekdays" || kind === "dayPart");
  if (isApart && (isOnlyDays(before) || isOnlyDays(part))) return true;
  const isGame = ({ own }: Part): boolean =>
    hasDays(own) || [has(own, "times"), has(own, "opponents"), has(own, "start")].filter(Boolean).length > 1;
  const bothName = has(before.own, "opponents") || has(part.own, "start");
  return !isGame(before) || !isGame(part) || (!hasDays(part.own) && !bothName);
}

/**
 * A part takes what it lacks from another when that is said before or after everything in which the two differ:
 * "vs Hawks: Mondays at 7pm and Thursdays at 9pm, for 3 weeks".
 */
function isShared(phrase: Phrase, lender: Part, part: Part): boolean {
  const isBefore = phrase.start < opener(part).start;
  if (
    OF_THE_RUN.includes(phrase.kind) &&
    (isDated(lender.phrases) !== isDated(part.phrases) || (isBefore ? part : lender).follows)
  )
    return false;
  const differing = lender.own.filter(({ kind }) => ONCE_EACH.includes(kind) && has(part.own, kind));
  if (differing.some(({ start }) => start < phrase.start === isBefore)) return false;
  if (part.own.some(({ sentence }) => sentence === phrase.sentence)) {
    const isWhole = part.phrases.length === part.own.length && !(phrase.kind === "start" && phrase.until);
    return (
      !opener(isBefore ? part : lender).gap.hasChatter &&
      (isBefore || NEEDED.includes(phrase.kind) || !isWhole)
    );
  }
  const hasOwnSentence = differing.every(({ sentence }) => sentence !== phrase.sentence);
  return (
    hasOwnSentence && (isBefore || differing.every(({ sentence }) => sentence === differing[0]?.sentence))
  );
}

function share(parts: readonly Part[]): void {
  const offers = groupBy(
    parts.flatMap((lender) => lender.own.map((phrase) => ({ phrase, lender }))),
    ({ phrase }) => phrase.kind,
  );
  const kinds = new Set([...NEEDED.filter((kind) => offers.has(kind)), ...offers.keys()]);
  for (const part of parts) {
    for (const kind of kinds) {
      if (has(part.own, kind) || ((kind === "weekdays" || kind === "dates") && hasDays(part.phrases)))
        continue;
      if (
        (kind === "count" || kind === "end") &&
        (has(part.own, "count", "end") || firstOf(part.own, "start")?.until)
      )
        continue;
      const ofKind = offers.get(kind) ?? [];
      const after = firstIndexWhere(ofKind, ({ phrase }) => phrase.start > opener(part).start);
      const offer = [ofKind[after - 1], ofKind[after]].find(
        (one) => one && isShared(one.phrase, one.lender, part),
      );
      if (offer)
        part.phrases = [...part.phrases, ...offer.lender.own.filter((phrase) => phrase.kind === kind)];
    }
  }
}

/** After "then", whatever isn't said again stays as it was. */
function carriedOn(part: Part, before: Part): Part {
  const isRestated = (kind: Kind): boolean =>
    has(part.own, kind) ||
    (kind === "weekdays" && hasDays(part.own)) ||
    ((kind === "dayPart" || kind === "doubleheader") && has(part.own, "times")) ||
    (kind === "rotation" && has(part.own, "opponents"));
  const isSameDay = isDated(before.phrases) && !hasDays(part.own) && !has(part.own, "count", "end");
  const kept = before.phrases.filter(
    ({ kind }) =>
      !isRestated(kind) && (kind === "dates" ? isSameDay : kind === "cadence" || !OF_THE_RUN.includes(kind)),
  );
  return {
    ...part,
    phrases: [
      ...part.phrases.filter((phrase) => part.own.includes(phrase) || !has(kept, phrase.kind)),
      ...kept,
    ],
  };
}

function runTogether(a: Part, b: Part): boolean {
  const isSameRun = (["count", "end", "start"] as const).every(
    (kind) => firstOf(a.phrases, kind) === firstOf(b.phrases, kind),
  );
  const isOneList =
    isDated(a.phrases) ||
    has(a.phrases, "count", "end", "start") ||
    a.own.at(-1)?.sentence === opener(b).sentence;
  return isSameRun && isOneList && isDated(a.phrases) === isDated(b.phrases);
}

/** Sorts a text's phrases into patterns, and each pattern into the parts that become its slots. */
export function partsByPattern(phrases: readonly Phrase[]): Part[][] {
  const parts: Part[] = [];
  for (const part of cut(phrases)) {
    const before = parts.at(-1);
    if (before && belongTogether(before, part)) before.own.push(...part.own);
    else parts.push(before ? part : { ...part, follows: false });
  }
  if (parts.length > 1) share(parts);

  const patterns: Part[][] = [];
  for (const part of parts) {
    const previous = patterns.at(-1) ?? [];
    const last = previous.at(-1);
    if (last && part.follows) {
      const carried = hasDays(part.own) || isDated(last.phrases) ? [last] : previous.slice(-7);
      patterns.push(carried.map((before) => carriedOn(part, before)));
    } else if (last && runTogether(last, part)) previous.push(part);
    else patterns.push([part]);
  }
  return patterns;
}
