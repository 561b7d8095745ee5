import { PlayerError } from "@/lib/errors";
import { nameKey } from "@/lib/text";
import { type Committed, type Core, type Draft, type RecordInput, UNTOUCHED, type Venue } from "@/records";

import { venueIdFor, venueNamed } from "./lookups";

export const saveVenue = ({ records }: Core, venue: RecordInput<"venue">): Promise<Committed<Venue>> =>
  records.commit((draft) => {
    const namesake = venueNamed(draft.tables, venue.name);
    const renamed = nameKey(draft.get("venue", venue.id)?.name ?? "") !== nameKey(venue.name);
    if (namesake && renamed) throw new PlayerError(`You already have a venue called ${namesake.name}.`);
    return draft.put("venue", venue);
  });

/** Its games and teams stay, with no venue. */
export const deleteVenue = ({ records }: Core, venueId: string): Promise<Committed> =>
  records.commit((draft) => {
    draft.remove("venue", venueId);
    for (const game of draft.tables.game.values()) {
      if (game.venueId === venueId) draft.patch("game", game.id, { venueId: null });
    }
    for (const { id, defaultVenueId } of draft.tables.team.values()) {
      if (defaultVenueId === venueId) draft.patch("team", id, { defaultVenueId: null });
    }
  });

/** The venue that a schedule names, made if it is new. */
export function ensureVenue(draft: Draft, name: string): Venue {
  const id = venueIdFor(draft.tables, name);
  return draft.get("venue", id) ?? draft.put("venue", { id, name }, UNTOUCHED);
}
