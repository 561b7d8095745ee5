import { PlayerError } from "@/lib/errors";
import type { Committed, Core, Draft } from "@/records";

/** A highlight as a form holds it. */
export type HighlightEntry = { id: string; text: string; photoId: string | null };

export const entryOf = (from: {
  id: string;
  text?: string | null;
  photoId?: string | null;
}): HighlightEntry => ({
  id: from.id,
  text: from.text ?? "",
  photoId: from.photoId ?? null,
});

export const isBlank = ({ text, photoId }: HighlightEntry): boolean => !text.trim() && !photoId;

export const isSameEntry = (a: HighlightEntry, b: HighlightEntry): boolean =>
  a.id === b.id && a.text === b.text && a.photoId === b.photoId;

/** Adds or changes these highlights of a game, and removes those that were left blank. */
export function putHighlights(draft: Draft, gameId: string, entries: readonly HighlightEntry[]): void {
  if (!draft.get("game", gameId)) throw new PlayerError("This game has been deleted.");
  entries.forEach((entry, place) => {
    const createdAt = draft.get("highlight", entry.id)?.createdAt ?? draft.now + place;
    if (isBlank(entry)) draft.remove("highlight", entry.id);
    else draft.put("highlight", { ...entry, gameId, createdAt });
  });
}

export const saveHighlight = ({ records }: Core, gameId: string, entry: HighlightEntry): Promise<Committed> =>
  records.commit((draft) => putHighlights(draft, gameId, [entry]));

export const deleteHighlight = ({ records }: Core, highlightId: string): Promise<Committed> =>
  records.commit((draft) => draft.remove("highlight", highlightId));
