import type { Doubt } from "@/imports";
import type { DateOrder, Span } from "@/lib/reading";
import type { Formats, WallTime } from "@/lib/time";

import type { Topic } from "../corrections";
import { type Edit, replacing } from "../edits";
import { allOf, firstOf, type Kind, type Known, type Phrase, typedIn } from "../grammar/phrases";
import type { Part } from "../pattern";

export type Answer = { label: string; edits: Edit[] };

/** Something missing or in doubt. */
export type Query = {
  text: string;
  about: Doubt["about"];
  answers: Answer[];
  /** The picker that gives any other answer. */
  picker?: { topic: Topic; part: Part };
};

/** What every step of assembly works with, and where it leaves its queries. */
export type Desk = {
  source: string;
  now: WallTime;
  order: DateOrder;
  formats: Formats;
  known: Known;
  chatter: readonly Span[];
  /** Asked about last of all, unless another query has offered a use for them. */
  unread: readonly Span[];
  queries: Query[];
};

export const typedAt = ({ source }: Desk, span: Span): string => typedIn(source, span);

export const ignoring = (...spans: Span[]): Answer => ({
  label: "Ignore that",
  edits: spans.map(({ start, end }) => ({ start, end, text: "" })),
});

export function askAboutUnread(desk: Desk, span: Span, repeats: Span[] = []): void {
  const typed = typedAt(desk, span);
  const words = typed.length > 60 ? `${typed.slice(0, 59)}…` : typed;
  const time = /\b(?:(?:2[5-9]|[3-9]\d):\d\d|\d\d?:[6-9]\d)\b/.exec(typed)?.[0];
  const date = /\b(?:feb|apr|jun|sep|nov)[a-z]*\.? 3\d\b|\b[a-z]{3,9} 3[2-9](?:st|nd|rd|th)\b/i.exec(
    typed,
  )?.[0];
  const text = time
    ? `There's no such time as ${time}.`
    : date
      ? `There's no such date as ${date}.`
      : `What does “${words}” mean for the schedule?`;
  desk.queries.push({ text, about: "game", answers: [ignoring(span, ...repeats)] });
}

const meaningOf = (phrase: Phrase): string =>
  JSON.stringify(phrase, (key, value: unknown) =>
    /^(start|end|gap|sentence|hinted)$/.test(key) || (key === "every" && value === 1) || value === null
      ? undefined
      : value,
  ).toLowerCase();

/** The part's one phrase of a kind. Where it has several that differ, the player is asked which. */
export function soleOf<K extends Kind>(
  desk: Desk,
  phrases: readonly Phrase[],
  kind: K,
): Phrase<K> | undefined {
  let count = 0;
  for (const phrase of phrases) if (phrase.kind === kind) count++;
  if (count < 2) return count === 0 ? undefined : firstOf(phrases, kind);
  const found = allOf(phrases, kind);
  if (new Set(found.map(meaningOf)).size > 1) {
    const choices = found.slice(0, 4).map((phrase) => typedAt(desk, phrase));
    desk.queries.push({
      text: `Which is it: ${choices.map((choice) => `“${choice}”`).join(" or ")}?`,
      about: "game",
      answers: choices.map((label) => ({
        label,
        edits: found.flatMap((phrase, index) => replacing(phrase, index === 0 ? label : "")),
      })),
    });
  } else if (
    kind === "weekdays" &&
    found[1]?.gap.hasChatter &&
    firstOf(found.slice(1), "weekdays")?.every === null
  ) {
    // One day is being singled out, as in "Super Bowl Sunday".
    const before = desk.chatter.filter(({ end }) => end < (found[1]?.start ?? 0)).at(-1);
    askAboutUnread(desk, { start: (before ?? found[1]).start, end: found[1].end });
  }
  return found[0];
}
