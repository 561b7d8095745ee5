import type { Doubt, Proposal, ProposedGame, Question } from "@/imports";
import { listOf, plural } from "@/lib/text";
import { dayAt, plusDays } from "@/lib/time";

import { filledIn, oneLine, yearsIn } from "../cells/facts";
import { isPlaceholder, isStage, isUndecided } from "../cells/words";
import { countOf } from "../counting";
import type { Entry } from "../entry";
import { type Pace, partOf } from "../pace";
import type { OpenedSource, ReadingContext } from "../source";
import { settleDays, type SettledDay } from "./days";
import { extrasOf } from "./extras";
import { tidyNames } from "./names";
import { orderShownBy } from "./order";
import { withoutRepeats } from "./repeats";
import { clockOf, HALF_QUESTION, NO_HALF, startOf } from "./starts";
import { chooseGames, leagueOf, type OwnGame } from "./team";

const LONGEST_SOURCE_TEXT = 240;
const ENDLESS_WEEKS = 52;

const UNPROVEN: Doubt = { about: "game", reason: "Nothing shows that this is a game." };
const UNPROVEN_QUESTION: Question = {
  id: "games",
  text: "Nothing shows that some of these rows are games. Are they?",
  answers: [
    { value: "yes", label: "Yes" },
    { value: "no", label: "No, leave them out" },
  ],
};

function doubtsAbout({ entry, opponent, venue }: OwnGame, { answers }: ReadingContext): Doubt[] {
  const doubts: Doubt[] = entry.basis === "unproven" && !answers.games ? [UNPROVEN] : [];
  if (entry.status === "postponed")
    doubts.push({ about: "game", reason: "It is marked as postponed or rescheduled." });
  if (entry.status === "uncertain")
    doubts.push({ about: "game", reason: "The schedule isn't sure that it is played then." });
  if (opponent && isStage(opponent))
    doubts.push({ about: "opponent", reason: `The schedule says only “${opponent}”.` });
  if (`${opponent}${venue}`.includes("\ufffd"))
    doubts.push({
      about: opponent?.includes("\ufffd") ? "opponent" : "venue",
      reason: "Some letters are missing, because the file isn't saved as UTF-8.",
    });
  return doubts;
}

function gameOf(
  own: OwnGame,
  settled: SettledDay,
  clock: ReturnType<typeof clockOf>,
  context: ReadingContext,
): ProposedGame {
  const { entry, venue } = own;
  const { doubts, ...start } = startOf(entry, settled.day, clock, context);
  const opponent = own.opponent ?? (entry.basis === "unproven" ? "TBD" : null);
  const length = entry.durationMin ?? 0;
  const extras = extrasOf(own);
  return {
    ...start,
    opponent: opponent && (isUndecided(opponent) || isStage(opponent) ? "TBD" : opponent),
    venue: venue && !isUndecided(venue) && !/^(?:home|away)$/i.test(venue) ? venue : null,
    durationMin: length >= 10 && length <= 8 * 60 ? length : null,
    cancelled: entry.status === "cancelled",
    sourceKey: entry.key,
    sourceText: filledIn(entry.cells)
      .map(({ text }) => oneLine(text))
      .join("  ")
      .slice(0, LONGEST_SOURCE_TEXT),
    doubts: [...entry.doubts, ...own.doubts, ...settled.doubts, ...doubts, ...doubtsAbout(own, context)],
    ...(extras && { extras }),
  };
}

function skippedNotice(counts: [number, string, string?][]): string[] {
  const parts = counts.filter(([count]) => count > 0).map(([count, one, many]) => plural(count, one, many));
  return parts.length > 0 ? [`Skipped ${listOf(parts)}.`] : [];
}

/** Settles once what the whole file shows, and returns the step that depends on the player. Null if it has no games. */
export async function createProposer(
  entries: Entry[],
  source: Omit<OpenedSource, "propose">,
  warnings: string[],
  pace: Pace,
): Promise<OpenedSource["propose"] | null> {
  await tidyNames(entries, partOf(pace, 0, 2));
  const league = await leagueOf(entries, partOf(pace, 1, 2));
  const all = [...league.pairs, ...league.singles];
  if (!all.some(({ date, time }) => date ?? time)) return null;
  const evidence = {
    order: orderShownBy(entries.flatMap(({ date }) => date ?? [])),
    yearsInName: yearsIn(source.name),
    fromPictures: source.sourceType === "image",
  };
  const clock = clockOf(all);
  const positions = new Map(entries.map((entry, index) => [entry, index]));
  const byes = countOf(entries, ({ kind }) => kind === "bye");
  const events = countOf(
    entries,
    ({ kind, time, fromCalendar }) => kind === "event" && (time || fromCalendar),
  );
  const unassigned = countOf(league.pairs, ({ sides }) =>
    sides.every((side) => !side || isPlaceholder(side)),
  );

  return (context): Proposal => {
    const choice = chooseGames(league, context);
    const own = choice.games
      .filter(({ entry }) => entry.basis !== "unproven" || context.answers.games !== "no")
      .sort((a, b) => (positions.get(a.entry) ?? 0) - (positions.get(b.entry) ?? 0));
    const { days, questions } = settleDays(
      own.map(({ entry }) => entry),
      evidence,
      context,
    );
    const horizon = plusDays(dayAt(context.moment.now, context.moment.zone), 7 * ENDLESS_WEEKS);
    const placed = own.flatMap((game, index) => {
      const settled = days[index] as SettledDay;
      return game.entry.isEndless && (settled.day ?? "") >= horizon
        ? []
        : [{ game: gameOf(game, settled, clock, context), sheet: game.entry.sheet }];
    });
    const games = withoutRepeats(placed, evidence.fromPictures);
    const isRaised = (doubt: Doubt): boolean => games.some(({ doubts }) => doubts.includes(doubt));
    const skipped = skippedNotice([
      [byes, "bye"],
      [events, "practice or other event", "practices or other events"],
      [unassigned, "game with no teams yet", "games with no teams yet"],
      [
        league.pairs.length - unassigned - countOf(own, ({ entry }) => entry.sides.length === 2),
        "game of other teams",
        "games of other teams",
      ],
    ]);
    return {
      sourceType: source.sourceType,
      origin: source.origin,
      listedAs: choice.listedAs,
      games,
      questions: [
        ...choice.questions,
        ...(isRaised(UNPROVEN) ? [UNPROVEN_QUESTION] : []),
        ...questions,
        ...(isRaised(NO_HALF) ? [HALF_QUESTION] : []),
      ],
      notices: [
        ...warnings,
        ...choice.notices,
        ...(games.length > 0 ? skipped : []),
        ...(placed.length < own.length
          ? [`An event repeats without end, so it stops ${ENDLESS_WEEKS} weeks from today.`]
          : []),
      ],
    };
  };
}
