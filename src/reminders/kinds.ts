/** Android lets the player block each of these by itself. */
export const CHANNEL_NAMES = { reminders: "Game reminders", nudges: "Log nudges" } as const;

export type Channel = keyof typeof CHANNEL_NAMES;
export const CHANNELS = Object.keys(CHANNEL_NAMES) as Channel[];

/** The two that every game is given ahead of time. */
export const TIMED_KINDS = ["reminder", "nudge"] as const;

export type TimedKind = (typeof TIMED_KINDS)[number];
/** The kinds of notification that describe a game, and so can go stale. */
export type GameKind = TimedKind | "moved";
type Kind = GameKind | "unsaved" | "last" | "test";

/** A game keeps its ids when it moves, so that its notifications are replaced in place. */
export const idOf = (kind: Kind, gameId?: string): string => (gameId ? `${kind}:${gameId}` : kind);

/** Every id under which a game can be pending or showing, for the widget to remove while the app is closed. */
export const notificationIdsOf = (gameId: string): string[] =>
  [...TIMED_KINDS, "moved" as const].map((kind) => idOf(kind, gameId));

export function readId(id: string): { kind: Kind; gameId: string | null } {
  const [kind, ...rest] = id.split(":");
  return { kind: kind as Kind, gameId: rest.join(":") || null };
}

export const channelOf = (kind: Kind): Channel => (kind === "nudge" ? "nudges" : "reminders");

export const BUTTON_LABELS = { in: "In", out: "Out", directions: "Directions" } as const;

export type Button = keyof typeof BUTTON_LABELS;

/** The sets of buttons. iOS knows each as a category with this name. */
export const CATEGORIES = {
  plain: [],
  game: ["in", "out"],
  gameAtVenue: ["in", "out", "directions"],
} as const satisfies Record<string, Button[]>;

export type Category = keyof typeof CATEGORIES;
