import { listOf } from "@/lib/text";

import { correcting } from "../corrections";
import { adding, replacing } from "../edits";
import { expand, type Expansion, type TypedGame } from "../expand";
import { firstOf } from "../grammar/phrases";
import { limitLabel, periodLabel } from "../labels";
import type { Slot } from "../pattern";
import { wordsForDay, wordsForSkips } from "../words";
import { askAboutUnread, type Desk, ignoring, typedAt } from "./desk";
import { checkOpponents } from "./names";

/** "8 games until March 3" must come to the same either way. */
function checkLimits(desk: Desk, { pattern, games, from }: Expansion): void {
  const { limits, slots, start } = pattern;
  const { part, dates } = slots[0] as Slot;
  if (dates.length > 0) {
    const stated = firstOf(part.phrases, "start") ?? firstOf(part.phrases, "end");
    const count = firstOf(part.phrases, "count");
    if (stated) askAboutUnread(desk, stated);
    if (count && count.amount !== games.length && count.amount !== new Set(games.map(({ day }) => day)).size)
      askAboutUnread(desk, count);
    return;
  }
  if (
    limits.length < 2 ||
    limits.every((limit) => expand({ ...pattern, limits: [limit] }, from).games.length === games.length)
  )
    return;
  const parts = slots.map((slot) => slot.part);
  const answers = limits.slice(0, 3).map((limit) => ({
    label: limitLabel(limit, desk.formats),
    edits: correcting(parts, "run", { start, limit }),
  }));
  const text = `Which is right: ${listOf(
    answers.map(({ label }) => label.replace("Until", "until")),
    "or",
  )}?`;
  desk.queries.push({ text, about: "date", answers, picker: { topic: "run", part } });
}

/** A skipped date on which there was no game to skip is a slip for some other date. */
function checkSkips(desk: Desk, expansions: readonly Expansion[]): void {
  for (const { pattern, weeks } of expansions) {
    const picker = { topic: "skips", part: (pattern.slots[0] as Slot).part } as const;
    for (const skip of weeks > 0 && pattern.limits.length > 0 ? pattern.skips : []) {
      if (expansions.some(({ skipped }) => skipped.some((day) => skip.from <= day && day <= skip.to)))
        continue;
      const when =
        skip.from === skip.to
          ? `on ${desk.formats.day(skip.from)}`
          : `from ${periodLabel(skip, desk.formats)}`;
      desk.queries.push({
        text: `There's no game ${when} to skip. Did you mean another date?`,
        about: "date",
        answers: [ignoring(skip)],
        picker,
      });
    }
    for (const skip of pattern.skippedWeeks.filter(({ week }) => weeks > 0 && (week < 1 || week > weeks))) {
      desk.queries.push({
        text: `There's no week ${skip.week} to skip.`,
        about: "date",
        answers: [ignoring(skip)],
        picker,
      });
    }
  }
}

/** "For 6 weeks, but not this week" may be five games or a later start. */
function checkLateStart(desk: Desk, { pattern, played: [first], skipped }: Expansion): void {
  const skip =
    first && pattern.skips.find((one) => one.to < first && /\b(this|next)\b/i.test(typedAt(desk, one)));
  if (!skip || pattern.start || pattern.limits[0]?.unit !== "weeks" || !skipped.some((day) => day < first))
    return;
  const answers = [
    { label: "Yes", edits: replacing(skip, `starting ${wordsForDay(first)}`) },
    { label: "No, one is lost", edits: replacing(skip, wordsForSkips([skip])) },
  ];
  desk.queries.push({
    text: `Are the weeks counted from ${desk.formats.day(first, "short")}?`,
    about: "date",
    answers,
  });
}

/** A single date on one of a pattern's days may be an extra game or a change to the usual one. */
function checkOverlaps(desk: Desk, games: readonly TypedGame[]): void {
  games.forEach((game, index) => {
    const before = index > 0 ? games[index - 1] : undefined;
    if (before?.day !== game.day) return;
    const usual = [before, game].filter(({ slot }) => slot.dates.length === 0);
    const end = usual.length === 1 && usual[0]?.slot.part.own.at(-1);
    if (end) {
      const answers = [
        { label: "Yes, replace it", edits: adding(end, wordsForSkips([{ from: game.day, to: game.day }])) },
      ];
      desk.queries.push({
        text: `Does the game on ${desk.formats.day(game.day, "short")} replace the usual one?`,
        about: "date",
        answers,
      });
    } else if (before.time === game.time && game.time !== null) {
      const picker = { topic: "times", part: game.slot.part } as const;
      desk.queries.push({
        text: "Two of these games start at the same time. When is the second?",
        about: "time",
        answers: [],
        picker,
      });
    }
  });
}

/** Doubts that show only once the games are laid out. */
export function checkGames(desk: Desk, expansions: readonly Expansion[], games: readonly TypedGame[]): void {
  for (const expansion of expansions) {
    checkLimits(desk, expansion);
    if (expansion.skipped.length > 0) checkLateStart(desk, expansion);
    for (const { slot, turn } of expansion.tracks) checkOpponents(desk, slot, turn.games);
  }
  checkSkips(desk, expansions);
  checkOverlaps(desk, games);
  const empty = desk.queries.length === 0 ? expansions.find((one) => one.games.length === 0) : undefined;
  if (!empty) return;
  const picker = {
    topic: empty.skipped.length > 0 ? "skips" : "run",
    part: (empty.pattern.slots[0] as Slot).part,
  } as const;
  desk.queries.push({
    text: "Those dates leave no games. When do you play?",
    about: "date",
    answers: [],
    picker,
  });
}
