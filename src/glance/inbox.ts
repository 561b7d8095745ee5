import { z } from "zod";

import type { Instant } from "@/lib/time";

import type { GlanceGame } from "./snapshot";

const choice = z.object({ gameId: z.string(), value: z.enum(["in", "out"]), tappedAt: z.int() });

/** An In or Out from outside the app. Only native code writes the inbox, which is a list of these. */
export type Choice = z.output<typeof choice>;

export const parseInbox = (text: string | null): Choice[] => z.array(choice).parse(JSON.parse(text ?? "[]"));

/**
 * The choice that a tap makes, or null for a game that had ended by then. It is stamped later than the answer
 * that the player saw, even when that came from a device with a faster clock. Swift and Kotlin do the same.
 */
export const choiceFor = (
  { id, endAt, chosenAt }: Pick<GlanceGame, "id" | "endAt" | "chosenAt">,
  value: Choice["value"],
  now: Instant,
): Choice | null => (now < endAt ? { gameId: id, value, tappedAt: Math.max(now, chosenAt + 1) } : null);
