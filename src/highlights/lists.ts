import { gameById } from "@/games";
import { compareText, groupBy } from "@/lib/lists";
import { derived, type Game, type Highlight, type Tables } from "@/records";

const highlightsByGame = derived(["highlight"], ({ highlight }) =>
  groupBy(
    [...highlight.values()].sort((a, b) => a.createdAt - b.createdAt || compareText(a.id, b.id)),
    ({ gameId }) => gameId,
  ),
);

/** In the order that they were added. */
export const highlightsOf = (tables: Pick<Tables, "highlight">, gameId: string): readonly Highlight[] =>
  highlightsByGame(tables).get(gameId) ?? [];

export type GameHighlight = { highlight: Highlight; game: Game };

/** Leaves out a highlight whose game has gone. */
export const withGames = (
  tables: Pick<Tables, "game" | "team">,
  highlights: readonly Highlight[],
): GameHighlight[] =>
  highlights.flatMap((highlight) => {
    const game = gameById(tables, highlight.gameId);
    return game ? { highlight, game } : [];
  });

/** The latest game first. */
export const allHighlights = derived(["highlight", "game", "team"], (tables): readonly GameHighlight[] =>
  withGames(tables, [...highlightsByGame(tables).values()].flat()).sort(
    (a, b) => b.game.startAt - a.game.startAt,
  ),
);
