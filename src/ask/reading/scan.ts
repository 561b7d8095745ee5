import {
  digitsAt,
  gluedAt,
  type Read,
  readDate,
  readNumber,
  readOrdinal,
  readTime,
  spanOf,
  textAt,
  tokenize,
  type Tokens,
} from "@/lib/reading";
import { listOf } from "@/lib/text";

import type { Context, Filter } from "../query";
import { expectedAt, type Spelt } from "./spelling";
import { type Term, term } from "./terms";
import { customLabels, grammar, isJoiner, measureWords, nameWords, statNames } from "./vocabulary";

const LONGEST_PHRASE = 10;
const PUNCTUATION = /^[^\p{L}\p{N}%$*^÷×≠]$/u;

/** The longest phrase from here that has a meaning. */
function lookUp<Value>(
  tokens: Tokens,
  at: number,
  meaningOf: (key: string) => Value | undefined,
): Read<Value> | null {
  let found: Read<Value> | null = null;
  let key = "";
  for (let next = at; next < Math.min(tokens.length, at + LONGEST_PHRASE); next++) {
    const text = textAt(tokens, next);
    if (next > at && isJoiner(text)) continue;
    key = next > at ? `${key} ${text}` : text;
    const value = meaningOf(key);
    if (value) found = { value, next: next + 1 };
  }
  return found;
}

const as = <Value>(
  read: Read<Value> | null,
  make: (value: Value) => Term | string,
): Read<Term | string> | null => read && { value: make(read.value), next: read.next };

/** .933, 5.2 and 1,000. */
function readDecimal(tokens: Tokens, at: number): Read<number> | null {
  const markAt = tokens[at]?.kind === "digits" ? at + 1 : at;
  const [mark, digits] = [
    markAt > at ? gluedAt(tokens, markAt) : textAt(tokens, at),
    gluedAt(tokens, markAt + 1),
  ];
  if (!/^(\.\d+|,\d{3})$/.test(mark + digits) || (markAt === at && mark === ",")) return null;
  const whole = markAt > at ? textAt(tokens, at) : "";
  return { value: Number(whole + mark.replace(",", "") + digits), next: markAt + 2 };
}

/** 2018, 2014-15 and 5-3. */
function readYearsOrScore(tokens: Tokens, at: number): Read<Term> | null {
  const first = digitsAt(tokens, at, 1, 4);
  if (first === null) return null;
  const mark = gluedAt(tokens, at + 1);
  const second = mark === "-" || mark === "/" ? digitsAt(tokens, at + 2, 1, 4) : null;
  if (first < 1900 || first >= 2100)
    return mark === "-" && second !== null
      ? { value: term("scoreline", [first, second]), next: at + 3 }
      : null;
  return second !== null && second % 100 === (first + 1) % 100
    ? { value: term("years", [first, first + 1]), next: at + 3 }
    : { value: term("year", first), next: at + 1 };
}

/** A name that fits several things is settled by the word before it, or else put to the player. */
function readName({ tokens, source }: Spelt, at: number, { tables }: Context): Read<Term> | null {
  const read = lookUp(tokens, at, (key) => nameWords(tables).get(key));
  if (!read) return null;
  const isPair = textAt(tokens, at - 1) === "and" || textAt(tokens, read.next) === "and";
  const expected = expectedAt(tokens, at) ?? (isPair ? "partner" : undefined);
  const fitting = read.value.filter(({ meaning }) => meaning.tag === expected);
  const names = fitting.length > 0 ? fitting : read.value;
  if (names[0] && names.length === 1) return { value: names[0].meaning, next: read.next };

  const { start, end } = spanOf(tokens, at, read.next);
  const labels = names.map(
    ({ name, meaning }) => (fitting.length === 0 && (meaning.value as Partial<Filter>).label) || name,
  );
  const offers = labels.map((label) => source.slice(0, start) + label + source.slice(end));
  const sentence = `Do you mean ${listOf(labels, "or")}?`;
  return { value: term("refusal", { kind: "choice", sentence, offers }), next: read.next };
}

/** In its own sport, a custom stat outranks the word's usual meaning. Goals, runs and points can still be the team's. */
function customStat(key: string, { tables, scope }: Context): Term | undefined {
  const stat = customLabels(tables)
    .get(key)
    ?.find(({ sport }) => !scope.sport || sport === scope.sport)?.stat;
  if (!stat || /^(goal|run|point)s?$/.test(key)) return undefined;
  return scope.role ? term("measure", stat) : term("unknown");
}

/** The longest reading wins, and of equally long ones the first. */
function readTerm(spelt: Spelt, at: number, context: Context): Read<Term | string> | null {
  const { tokens } = spelt;
  const { role } = context.scope;
  const name = readName(spelt, at, context);
  const time = readTime(tokens, at);
  const isMeasureAt = (index: number): boolean =>
    Boolean(role && lookUp(tokens, index, (key) => measureWords(role).get(key)));
  const isKnown = (word: string): boolean =>
    (word !== "home" && grammar().has(word)) || Boolean(role && measureWords(role).has(word));
  const date = readDate(tokens, at);
  const readings = [
    name?.value.tag === "opponent" && expectedAt(tokens, at) === "opponent" ? name : null,
    lookUp(tokens, at, (key) => customStat(key, context)),
    lookUp(tokens, at, (key) => grammar().get(key)),
    // In "June 3+ hits" the number belongs to the stat.
    date && textAt(tokens, date.next) === "+" && isMeasureAt(date.next + 1)
      ? null
      : as(date, (value) => term("date", value)),
    readYearsOrScore(tokens, at),
    as(readDecimal(tokens, at) ?? readNumber(tokens, at), (value) => term("number", value)),
    // "1er" is French for 1st, and also one earned run.
    gluedAt(tokens, at + 1) === "er" ? null : as(readOrdinal(tokens, at), (value) => term("ordinal", value)),
    as(
      lookUp(tokens, at, (key) => role && measureWords(role).get(key)),
      (value) => term("measure", value),
    ),
    // In "how far from 125 am I" there is no time of day.
    time?.value.bare === false && `${textAt(tokens, time.next - 1)} ${textAt(tokens, time.next)}` !== "am i"
      ? as(time, (value) => term("clock", value))
      : null,
    name,
    // Another sport's stat is kept whole, so that "own goals" is never read as goals, nor "time in goal" as games.
    lookUp(tokens, at, (key) =>
      statNames().has(key) && (/\btime\b/.test(key) || !key.split(" ").every(isKnown))
        ? term("unknown")
        : undefined,
    ),
  ];
  return readings.reduce((best, read) => (read && read.next > (best?.next ?? at) ? read : best), null);
}

/** Gives every word of a question a term. Only filler and punctuation are dropped. */
export function scan(spelt: Spelt, context: Context): Term[] {
  const { tokens } = spelt;
  const terms: Term[] = [];
  for (let at = 0; at < tokens.length;) {
    const { value, next } = readTerm(spelt, at, context) ?? {
      value: term(PUNCTUATION.test(textAt(tokens, at)) ? "filler" : "unknown"),
      next: at + 1,
    };
    const text = tokens
      .slice(at, next)
      .map((token, index) => (index > 0 && !token.glued ? " " : "") + token.text)
      .join("");
    if (typeof value === "string")
      terms.push(...scan({ source: value, tokens: tokenize(value), mended: [] }, context));
    else if (value.tag !== "filler") terms.push({ ...value, text });
    at = next;
  }
  return terms;
}
