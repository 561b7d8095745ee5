import { PlayerError } from "@/lib/errors";
import { type Instant, MINUTE } from "@/lib/time";
import {
  type Availability,
  type Committed,
  type Core,
  type Game,
  type RecordInput,
  removeGames,
} from "@/records";

import { type GameForm, gameFromForm } from "./form";

export const saveGame = ({ records }: Core, form: GameForm): Promise<Committed<Game>> =>
  records.commit((draft) => {
    if (!draft.get("team", form.teamId)) throw new PlayerError("That team has been deleted. Choose another.");
    return draft.put("game", gameFromForm(form, draft.get("game", form.id)));
  });

export const changeGame = (
  { records }: Core,
  gameId: string,
  changes: Partial<RecordInput<"game">>,
): Promise<Committed<Game>> => records.commit((draft) => draft.patch("game", gameId, changes));

export const deleteGame = ({ records }: Core, gameId: string): Promise<Committed> =>
  records.commit((draft) => removeGames(draft, new Set([gameId])));

/**
 * Does nothing for a game that has gone. `chosenAt` is for a choice made earlier, as on the widget while the
 * app was closed: it gives way to any newer one. Choosing the same again still counts as the latest choice.
 */
export const setAvailability = (
  { records }: Core,
  gameId: string,
  value: Availability,
  chosenAt?: Instant,
): Promise<Committed> =>
  records.commit((draft) => {
    const overtaken =
      chosenAt !== undefined && chosenAt <= (draft.get("availability", gameId)?.updatedAt ?? -1);
    if (draft.get("game", gameId) && !overtaken)
      draft.put("availability", { id: gameId, value }, chosenAt ?? draft.now);
  });

/** Shortens a game in progress to end now, so that it can be logged. */
export const endGameNow = (core: Core, game: Game): Promise<Committed<Game>> =>
  changeGame(core, game.id, {
    durationMin: Math.max(1, Math.floor((core.clock.now() - game.startAt) / MINUTE)),
  });

export const markViewed = ({ records }: Core, { id, startAt }: Game): Promise<Committed<unknown>> =>
  records.commit((draft) => draft.put("viewing", { id, startAt }));
