import { nameKey } from "@/lib/text";
import { derived, stableId, type Tables, type Venue } from "@/records";

export const venuesByName = derived(["venue"], ({ venue }): readonly Venue[] =>
  [...venue.values()].sort((a, b) => a.name.localeCompare(b.name)),
);

const byKey = derived(
  ["venue"],
  ({ venue }) => new Map([...venue.values()].map((one) => [nameKey(one.name), one])),
);

export const venueNamed = (tables: Pick<Tables, "venue">, name: string): Venue | undefined =>
  byKey(tables).get(nameKey(name));

/** The id that a schedule's name for a venue stands for. It still holds after the player renames the venue. */
export const venueIdFor = (tables: Pick<Tables, "venue">, name: string): string =>
  venueNamed(tables, name)?.id ?? stableId("venue", nameKey(name));

export const venueOf = (
  tables: Pick<Tables, "venue">,
  { venueId }: { venueId: string | null },
): Venue | undefined => (venueId === null ? undefined : tables.venue.get(venueId));
