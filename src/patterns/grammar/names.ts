import {
  gluedAt,
  perWord,
  type Read,
  readTime,
  spanOf,
  textAt,
  type Token,
  type Tokens,
  wordSet,
} from "@/lib/reading";
import { LIMITS } from "@/records";

import { firstOf, type Meaning, type Name, type Scan, typedIn } from "./phrases";
import { saying, says } from "./sayings";
import { DAY_PARTS } from "./times";
import { readTiming } from "./timing";
import {
  ALARMING,
  MODIFIERS,
  NAME_ENDINGS,
  NEGATIONS,
  NUMBERED,
  PLACES,
  REMARKS,
  STREETS,
} from "./vocabulary";
import { readWeekday } from "./weekdays";

const QUOTE = saying('"|“|”|„|«|»');
const EMPHASIS = saying("*|_ *?");
const INNER_MARKS = wordSet("& + # = $ '");
const ABBREVIATIONS = wordSet("st mt dr mr mrs ms ft jr sr no co bros");
const JOINERS = wordSet("and of the for on in is by n a to with from de del la le du von van");
const PREPOSITIONS = wordSet("at @ on in for from to every each until through starting except this next x");
/** These end a name even with a capital. */
const BOUNDARY = saying(
  "at|@|vs|v|versus|against|or|then|except|excluding|until|unless|starting|maybe|i|im|ive",
);
const IDIOM = saying("at work|large|play|heart|sea|arms|law|bat");
const ULTIMATUM = saying("or die|bust|nothing|miss|lose|booze|never|alive|swim|else");
const PEOPLE = wordSet("guys folks lads");
const MOST_TOKENS = 24;
const MOST_IN_BRACKETS = 4;

export function isCapital({ source, tokens, isShouted }: Scan, at: number): boolean {
  const token = tokens[at];
  if (isShouted || token?.kind !== "word") return false;
  const code = source.charCodeAt(token.start);
  return code < 128 ? code < 97 : /\p{Lu}/u.test(source.charAt(token.start));
}

export const isPlaceWord = perWord((word) => PLACES.has(word));

export const isRemark = (word: string): boolean => REMARKS.has(word) || ALARMING.has(word);

/** The token after the longest of these names that the text has here. */
export function afterKnownName({ source, tokens }: Scan, at: number, names: readonly string[]): number {
  const start = tokens[at]?.start ?? source.length;
  let longest = at;
  for (const name of names) {
    if (source.slice(start, start + name.length).toLowerCase() !== name.toLowerCase()) continue;
    let next = at;
    while ((tokens[next]?.end ?? Infinity) <= start + name.length) next++;
    if (tokens[next - 1]?.end === start + name.length) longest = Math.max(longest, next);
  }
  return longest;
}

const isNameWord = (scan: Scan, at: number, needsCapital: boolean): boolean =>
  scan.tokens[at]?.kind === "word" &&
  (isCapital(scan, at) || (!needsCapital && !isRemark(textAt(scan.tokens, at)))) &&
  !says(BOUNDARY, scan.tokens, at) &&
  !readTiming(scan, at);

/** Where a name goes on after words that read as a day, time or count: Sunday Funday, Area 51, Taco Tuesday. */
function afterLookalike(scan: Scan, { value, next }: Read<Meaning>, at: number, isFirst: boolean): number {
  const { tokens, phrases } = scan;
  if (tokens[at]?.kind === "digits") {
    const isOwnNumber =
      value.kind === "times"
        ? readTime(tokens, at)?.next === at + 1 && !tokens[at + 1]?.glued && textAt(tokens, at + 1) === "-"
        : value.kind === "count" && next === at + 1 && value.unit === "days";
    if (isOwnNumber) return at + 1;
  }
  const hasCapital = isCapital(scan, at);
  if (PREPOSITIONS.has(textAt(tokens, at)) && !(isFirst && hasCapital)) return at;
  const after = DAY_PARTS.has(textAt(tokens, next)) ? next + 1 : next;
  const isDay = value.kind === "weekdays";
  if (textAt(tokens, at) === "sun" && !looksWhole(tokens, at) && readWeekday(tokens, at + 1)) return at + 1;
  const isRepeat = Boolean(firstOf(phrases, value.kind) ?? (isDay && firstOf(phrases, "dates")));
  if (isFirst) return isRepeat || value.kind === "length" || isNameWord(scan, after, hasCapital) ? after : at;
  if (value.kind === "dayPart") return hasCapital ? next : at;
  if (isRepeat && hasCapital && isNameWord(scan, after, true) && !isPlaceWord(tokens, after)) return after;
  if (next !== at + 1 || !(isDay || value.kind === "times")) return at;
  const following = readTiming(scan, textAt(tokens, after) === "," ? after + 1 : after)?.value.kind;
  const startsPattern =
    following === (isDay ? "times" : "weekdays") ||
    (says(BOUNDARY, tokens, after) && !/^(at|@|until|starting)$/.test(textAt(tokens, after)));
  return following === value.kind || (isRepeat && !startsPattern) ? after : at;
}

/** Whether a mark is inside a name, as in St. Mary's, Puck & Run, AC/DC and Ice-Cats. */
function holdsTogether(scan: Scan, first: number, at: number, splitsAtSlash: boolean): boolean {
  const { tokens } = scan;
  const { text, glued } = tokens[at] as Token;
  if (INNER_MARKS.has(text)) return true;
  const before = textAt(tokens, at - 1);
  if (
    text === "." &&
    glued &&
    (ABBREVIATIONS.has(before) ||
      (before.length === 1 && (at === first + 1 || textAt(tokens, at - 2) === ".")))
  )
    return true;
  const isTight = glued && gluedAt(tokens, at + 1) !== "" && tokens[at + 1]?.kind !== "mark";
  return isTight && /^[-.(!/*_]$/.test(text) && !(text === "/" && splitsAtSlash) && !readTiming(scan, at + 1);
}

const endsName = perWord((word) => /..[^s]s$|^\d|^tb[dac]$/.test(word) || PLACES.has(word));

/** Otters, Team 7 and Lakeview Arena need no more words. */
const looksWhole = (tokens: Tokens, end: number): boolean => endsName(tokens, end - 1);

/** Whether a word carries on the name before it, ends it, or might do either. */
type Fit = "yes" | "no" | "maybe";

function fitInLowerCase(scan: Scan, first: number, end: number, at: number): Fit {
  const { tokens } = scan;
  const word = textAt(tokens, at);
  const hasCapitals = isCapital(scan, first);
  const isWhole = looksWhole(tokens, end);
  const isLastWord =
    tokens[at + 1]?.kind !== "word" || says(BOUNDARY, tokens, at + 1) || readTiming(scan, at + 1) !== null;
  if (isRemark(word)) {
    const mayBeInName = !hasCapitals && !isWhole && at === end && !ALARMING.has(word);
    return mayBeInName ? (PEOPLE.has(word) ? "yes" : "maybe") : "no";
  }
  if (at > end && tokens[end]?.kind === "word") {
    // The "just" of "just for kicks" is no name by itself.
    const needsMore = /^(and|of|n|the|de)$/.test(textAt(tokens, end)) || isRemark(textAt(tokens, end - 1));
    if (needsMore && isLastWord) return "yes";
    return hasCapitals ? "no" : "maybe";
  }
  if (NAME_ENDINGS.has(word) || PLACES.has(word) || STREETS.has(word)) return "yes";
  if (isWhole && (hasCapitals || !word.endsWith("s"))) return hasCapitals && !isLastWord ? "no" : "maybe";
  return (hasCapitals ? word.endsWith("s") : at - first < 3) ? "yes" : "maybe";
}

/** Where a word such as Park or Court comes within the next three, with no "at" or comma before it. */
function placeAhead(tokens: Tokens, from: number): number | null {
  for (let at = from; at < from + 3 && tokens[at]?.kind !== "mark" && textAt(tokens, at) !== "at"; at++)
    if (isPlaceWord(tokens, at)) return at;
  return null;
}

/** The name so far runs from `first` to `end`. Any tokens from there to `at` are joiners, such as "of the". */
function fitOf(scan: Scan, first: number, end: number, at: number, isVenue: boolean): Fit {
  const { tokens } = scan;
  const { kind, text } = tokens[at] as Token;
  const joiner = at > end && tokens[end]?.kind === "word" ? textAt(tokens, end) : "";
  const placeAt = placeAhead(tokens, at);
  const isAfterWhole = !isVenue && at === end && looksWhole(tokens, end);

  const isLooseNumber = kind === "digits" && tokens[first]?.kind !== "digits";
  if (joiner && (isLooseNumber || ALARMING.has(text))) return "no";
  // Hawks on Field 3, Hawks Court 3.
  if (placeAt && /^(on|in)$/.test(joiner)) return "no";
  if (isAfterWhole && placeAt === at && /^(\d+|[a-z#])$/.test(textAt(tokens, at + 1))) return "no";
  if (kind === "word" && !isCapital(scan, at)) return fitInLowerCase(scan, first, end, at);

  // Hawks Go team, Hawks Riverside Park, Hawks in Springfield, Hawks with Dave.
  const startsRemark = isRemark(text) && !isPlaceWord(tokens, end - 1);
  if (isAfterWhole && (startsRemark || (placeAt && isCapital(scan, placeAt - 1)))) return "maybe";
  if (joiner === "in")
    return (NAME_ENDINGS.has(text) || at > end + 1) && !looksWhole(tokens, end) ? "yes" : "maybe";
  return joiner === "from" || (joiner === "with" && !text.endsWith("s")) ? "maybe" : "yes";
}

/** The end of a bracket that tells sister teams apart, such as (Blue) or (Div 2), but not of (away) or (Rink 2). */
function afterBracket(scan: Scan, open: number): number {
  const { tokens } = scan;
  if (textAt(tokens, open) !== "(" && textAt(tokens, open) !== "[") return open;
  const closesAt = (at: number): boolean => /^[)\]]$/.test(textAt(tokens, at));
  for (let at = open + 1; at <= open + MOST_IN_BRACKETS; at++) {
    const word = textAt(tokens, at);
    const isLabel =
      isCapital(scan, at) ||
      NAME_ENDINGS.has(word) ||
      NUMBERED.has(word) ||
      /^[\d+/-]/.test(word) ||
      (closesAt(open + 2) && tokens[at]?.kind === "word");
    const isScore = word === "-" && tokens[at - 1]?.kind === "digits";
    const isNote = isScore || isRemark(word) || MODIFIERS.has(word) || NEGATIONS.has(word);
    if (!isLabel || isNote || PLACES.has(word) || readTiming(scan, at)) break;
    if (closesAt(at + 1)) return at + 2;
  }
  return open;
}

/** An "at" that leads to no time or place is the last word of a name: Where My Pitches At. */
const isDanglingAt = (scan: Scan, at: number): boolean =>
  textAt(scan.tokens, at) === "at" &&
  (at + 1 < scan.tokens.length
    ? /^(at|[@,;.\n])$/.test(textAt(scan.tokens, at + 1)) ||
      (!isCapital(scan, at + 1) && readTiming(scan, at + 1) !== null && !readName(scan, at + 1, "venue"))
    : isCapital(scan, at));

/** Men at Work and Last At Bat may have no venue in them. */
const mayBeInnerAt = (scan: Scan, at: number): boolean =>
  textAt(scan.tokens, at) === "at" &&
  isCapital(scan, at + 1) &&
  (says(IDIOM, scan.tokens, at) ||
    (isCapital(scan, at) && !looksWhole(scan.tokens, at) && !placeAhead(scan.tokens, at + 1)));

function readQuoted({ source, tokens }: Scan, at: number): Read<Name> | null {
  for (let close = at + 2; close < tokens.length && textAt(tokens, close) !== "\n"; close++) {
    const { start, end } = spanOf(tokens, at, close + 1);
    if (end - start > LIMITS.name + 2) break;
    if (says(QUOTE, tokens, close)) {
      return {
        value: { text: source.slice(start + 1, end - 1).trim(), surely: null, start, end },
        next: close + 1,
      };
    }
  }
  return null;
}

/** The name of a team or a place, as it was typed. In a list, "and" and a slash end it. */
export function readName(scan: Scan, from: number, role: "opponent" | "listed" | "venue"): Read<Name> | null {
  const { source, tokens } = scan;
  const known = role === "venue" ? scan.known.venues : scan.known.opponents;
  const isInList = role === "listed";
  if (says(QUOTE, tokens, from)) return readQuoted(scan, from);
  from = EMPHASIS(tokens, from);
  const hasThe = textAt(tokens, from) === "the";
  const first = hasThe && source[tokens[from]?.start ?? 0] === "t" ? from + 1 : from;
  const firstWord = hasThe ? from + 1 : from;
  let end = afterKnownName(scan, first, known);
  let surely: number | null = null;

  for (let at = Math.max(end, firstWord); at < tokens.length && at < first + MOST_TOKENS;) {
    const token = tokens[at] as Token;
    const isFirst = at === firstWord;
    if (token.kind === "mark") {
      const closes =
        token.glued &&
        (token.text === "'" ||
          (token.text === "+" && tokens[at - 1]?.kind === "digits") ||
          (token.text === ")" && tokens.slice(first, at).some(({ text }) => text === "(")));
      if (closes) end = ++at;
      else if (holdsTogether(scan, first, at, isInList) && !(isInList && token.text === "&")) at++;
      else break;
      continue;
    }
    if (token.glued && !isFirst) {
      end = ++at;
      continue;
    }
    const timing = readTiming(scan, at);
    if (timing) {
      const after = at > Math.max(end, firstWord) ? at : afterLookalike(scan, timing, at, isFirst);
      if (after === at) break;
      end = at = after;
      continue;
    }
    if (!isFirst && says(ULTIMATUM, tokens, at)) {
      end = at += 2;
      continue;
    }
    if (!isFirst && mayBeInnerAt(scan, at)) {
      surely ??= tokens[end - 1]?.end ?? null;
      end = at += 2;
      continue;
    }
    if (!isFirst && isDanglingAt(scan, at)) {
      if (!isCapital(scan, at)) surely ??= tokens[end - 1]?.end ?? null;
      end = at + 1;
      break;
    }
    if (says(BOUNDARY, tokens, at) && !(isFirst && isCapital(scan, at) && isCapital(scan, at + 1))) break;
    if (isInList && token.text === "and") break;
    const isPlain = token.kind === "word" && !isFirst && !isCapital(scan, at);
    if (isPlain && JOINERS.has(token.text) && !(token.text === "a" && isPlaceWord(tokens, at - 1))) {
      at++;
      continue;
    }
    const fit = isFirst ? "yes" : fitOf(scan, first, end, at, role === "venue");
    if (fit === "no") break;
    if (fit === "maybe") surely ??= tokens[end - 1]?.end ?? null;
    end = ++at;
  }
  if (end <= firstWord) return null;
  const afterLabel = afterBracket(scan, end);
  // (H) and (A) may be home and away.
  if (afterLabel === end + 3 && /^[ha]$/.test(textAt(tokens, end + 1)))
    surely ??= tokens[end - 1]?.end ?? null;
  end = afterLabel;
  const span = spanOf(tokens, first, end);
  const text = typedIn(source, span);
  return text.length > LIMITS.name
    ? null
    : { value: { text, surely, start: span.start, end: span.end }, next: end };
}
