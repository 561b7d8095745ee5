import type { Tint } from "@/components/ui";
import type { Instant } from "@/lib/time";
import type { Game, Tables } from "@/records";

import { availabilityOf, statusOf } from "../facts";
import { RESULTS, scoreOf } from "../wording";

type Badge = { label: string; tint: Tint };

/** The one thing most worth knowing about a game in a list. */
export function badgeOf(tables: Tables, game: Game, now: Instant): Badge | null {
  const status = statusOf(tables, game, now);
  const availability = availabilityOf(tables, game.id);
  const log = tables.log.get(game.id);
  if (status === "cancelled") return { label: "Cancelled", tint: "muted" };
  if (log) {
    const result = log.result && RESULTS[log.result];
    return {
      label: [result?.letter, scoreOf(log)].filter(Boolean).join(" ") || "Logged",
      tint: result?.tint ?? "muted",
    };
  }
  if (status === "changed") return { label: "Changed", tint: "gold" };
  if (availability === "out") return { label: "Out", tint: "loss" };
  if (status === "awaitingLog") return { label: "To log", tint: "gold" };
  return availability === "in" ? { label: "In", tint: "win" } : null;
}
