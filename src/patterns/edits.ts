import type { Span } from "@/lib/reading";

import type { Kind } from "./grammar/phrases";
import type { Part } from "./pattern";

/** Answers and corrections change the text itself, so that what is typed is always the whole truth. */
export type Edit = Span & { text: string };

const LINK_BEFORE = /(?:[,/&–-]|\b(?:and|or|to))$/i;

function without(source: string, { start, end }: Span): string {
  const before = source.slice(0, start).trimEnd();
  const after = source.slice(end);
  if (before.endsWith("(") && after.startsWith(")")) return before.slice(0, -1).trimEnd() + after.slice(1);
  const startsSentence = /(?:^|[.!?])$/.test(before) || source.slice(before.length, start).includes("\n");
  if (startsSentence) return (source.slice(0, start) + after.replace(/^[ ,.:;!]+/, "")).trim();
  return before.replace(LINK_BEFORE, "").trimEnd() + after;
}

export const applyEdits = (source: string, edits: readonly Edit[]): string =>
  [...edits]
    .sort((a, b) => b.start - a.start)
    .reduce(
      (text, edit) =>
        edit.text ? text.slice(0, edit.start) + edit.text + text.slice(edit.end) : without(text, edit),
      source,
    );

export const replacing = ({ start, end }: Span, text: string): Edit[] => [{ start, end, text }];
export const adding = ({ end }: Span, text: string): Edit[] => [{ start: end, end, text: ` ${text}` }];

/** Puts `words` in place of the parts' phrases of these kinds, or adds them where they read best. */
export function rewording(parts: readonly Part[], kinds: readonly Kind[], words: string): Edit[] {
  const phrases = new Set(parts.flatMap((part) => part.phrases.filter(({ kind }) => kinds.includes(kind))));
  if (phrases.size > 0) {
    const main = [...phrases].find(({ kind }) => kind === kinds[0]) ?? [...phrases][0];
    return [...phrases].flatMap((phrase) => replacing(phrase, phrase === main ? words : ""));
  }
  const own = parts.at(-1)?.own ?? [];
  const days =
    kinds[0] === "times" ? own.find(({ kind }) => kind === "weekdays" || kind === "dates") : undefined;
  const before = days ?? own.at(-1);
  return before && words ? adding(before, words) : [];
}
