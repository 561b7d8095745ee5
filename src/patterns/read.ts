import { groupBy } from "@/lib/lists";
import { cached, cachedPer } from "@/lib/memo";
import { type DateOrder, dateOrderOf } from "@/lib/reading";
import {
  type Day,
  type Formats,
  formatsFor,
  type Moment,
  nextWeekday,
  plusDays,
  type WallTime,
  wallTimeAt,
} from "@/lib/time";

import { checkGames } from "./assembly/checks";
import { askAboutUnread, type Desk, type Query, typedAt } from "./assembly/desk";
import { partsByPattern } from "./assembly/parts";
import { patternOf } from "./assembly/pattern";
import { queryForAllHalves } from "./assembly/times";
import { expand, type Expansion, type TypedGame } from "./expand";
import { type Known, NOTHING_KNOWN, type Phrase, type When } from "./grammar/phrases";
import { scanText } from "./grammar/scan";
import { MOST_WEEKS, type Pattern } from "./pattern";

const MOST_CHARACTERS = 5000;
const MOST_GAMES = 1000;
export const UNREADABLE = "Couldn't read this schedule";

export type Reading = {
  source: string;
  /** Why nothing was read. */
  refusal: string | null;
  patterns: Pattern[];
  /** In order of their start. */
  games: TypedGame[];
  /** The days on which each pattern plays, and those that it skips. */
  days: Map<Pattern, { played: Day[]; skipped: Day[] }>;
  queries: Query[];
  notices: string[];
};

const blank = (source: string, refusal: string | null): Reading => ({
  source,
  refusal,
  patterns: [],
  games: [],
  days: new Map(),
  queries: [],
  notices: [],
});

/** The same few times and days label the answers at every keystroke, and `Intl` is slow to write them. */
const settingOf = cachedPer((moment: Moment) => {
  const formats = formatsFor(moment);
  const writerOf = cached((style: Parameters<Formats["day"]>[1]) =>
    cached((one: Day) => formats.day(one, style)),
  );
  const day: Formats["day"] = (one, style) => writerOf(style)(one);
  return {
    now: wallTimeAt(moment.now, moment.zone),
    formats: { ...formats, day, time: cached(formats.time) },
  };
});

const isInOrder = (game: TypedGame, index: number, games: TypedGame[]): boolean =>
  index === 0 || (games[index - 1] as TypedGame).order <= game.order;

const isAboutGames = (phrase: Phrase): boolean =>
  phrase.kind === "opponents"
    ? !phrase.hinted
    : ["weekdays", "dates", "times", "count", "start"].includes(phrase.kind);

function whensIn(phrase: Phrase): (When | null)[] {
  if (phrase.kind === "dates") return phrase.whens;
  if (phrase.kind === "skip") return phrase.ranges.flat();
  return phrase.kind === "start" ? [phrase.when, phrase.until] : phrase.kind === "end" ? [phrase.when] : [];
}

/** A 13/1 anywhere shows how the whole text writes its dates. */
function shownOrder(phrases: readonly Phrase[]): DateOrder | null {
  for (const phrase of phrases) {
    for (const when of whensIn(phrase))
      if (when?.stated.order && when.stated.order !== "either") return when.stated.order;
  }
  return null;
}

/** Where "then" takes over: in the same rhythm if the days are the same, or else the week after. */
function handover({ pattern, played, skipped, from }: Expansion, next: Pattern): WallTime {
  const last = [...played, ...skipped].sort().at(-1);
  if (!last) return from;
  const rhythmOf = ({ slots }: Pattern): string => slots.map(({ weekdays }) => weekdays).join();
  const [limit] = pattern.limits;
  const every = Math.min(pattern.slots[0]?.every ?? 1, next.slots[0]?.every ?? 1);
  const day = plusDays(last, 7 * every - 6);
  if (limit?.unit === "until") return { day: every > 1 ? day : plusDays(limit.day, 1), time: -1 };
  return { day: !limit || rhythmOf(pattern) === rhythmOf(next) ? day : nextWeekday(day, 1), time: -1 };
}

/** Unread words come first. Where slots share a query, the last slot's is kept, whose answer serves them all. */
function queriesOn(desk: Desk): Query[] {
  const gaps = desk.queries.splice(0);
  if (gaps.length + desk.unread.length === 0) return [];
  for (const [span, ...repeats] of groupBy(desk.unread, (one) => typedAt(desk, one)).values()) {
    if (span) askAboutUnread(desk, span, repeats);
  }
  const distinct = new Map(
    [...desk.queries, ...queryForAllHalves(gaps), ...gaps].map((query) => [query.text, query]),
  );
  return [...distinct.values()];
}

/** Reads a schedule that was typed or dictated. It never throws. */
export function readSchedule(source: string, moment: Moment, known: Known = NOTHING_KNOWN): Reading {
  if (source.length > MOST_CHARACTERS)
    return blank(source, "That's more than the 5,000 characters that can be read at once.");
  const { now, formats } = settingOf(moment);
  const { phrases, unread, chatter } = scanText(source, moment, now.day, known);
  if (!phrases.some(isAboutGames)) return blank(source, UNREADABLE);

  const order = shownOrder(phrases) ?? dateOrderOf(moment.locale);
  const desk: Desk = { source, now, order, formats, known, chatter, unread, queries: [] };

  const expansions: Expansion[] = [];
  const reading = blank(source, null);
  let lastAllowed: Day | undefined;
  for (const parts of partsByPattern(phrases)) {
    const before = parts[0]?.follows ? expansions.at(-1) : undefined;
    const pattern = patternOf(desk, parts, before?.games.at(-1)?.day ?? now.day);
    const expansion = expand(pattern, before ? handover(before, pattern) : now);
    // Patterns joined by "then" are one run, and share its 52 weeks.
    lastAllowed = before?.games[0] && (lastAllowed ?? plusDays(before.games[0].day, MOST_WEEKS * 7 - 1));
    const kept = lastAllowed
      ? expansion.games.filter(({ day }) => day <= (lastAllowed as Day))
      : expansion.games;
    if (expansion.isCapped || kept.length < expansion.games.length) {
      reading.notices = [`A schedule can run for ${MOST_WEEKS} weeks at most, so this one stops there.`];
    }
    expansions.push(expansion);
    reading.patterns.push(pattern);
    if (reading.games.length + kept.length + expansion.skipped.length > MOST_GAMES)
      return blank(source, "That's more than the 1,000 games that can be added at once.");
    reading.games.push(...kept);
    reading.days.set(pattern, expansion);
  }
  if (!reading.games.every(isInOrder)) reading.games.sort((a, b) => a.order - b.order);
  checkGames(desk, expansions, reading.games);
  reading.queries = queriesOn(desk);
  return reading;
}
