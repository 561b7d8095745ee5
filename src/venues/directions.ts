import type { Venue } from "@/records";

import { coordinatesOf } from "./coordinates";

export type MapApp = { kind: "apple" | "android"; open: (url: string) => Promise<unknown> };

const PREFIXES = { apple: "https://maps.apple.com/?daddr=", android: "geo:0,0?q=" };

/** Android's map app takes bare brackets to hold a label, so they are encoded too. */
const encode = (text: string): string => encodeURIComponent(text).replace(/\(/g, "%28").replace(/\)/g, "%29");

/** Hands the venue to the map app: its coordinates, else its address, else its name. */
export function openDirections(mapApp: MapApp, venue: Venue): Promise<unknown> {
  const point = coordinatesOf(venue);
  const destination = point ? `${point.lat},${point.lng}` : encode(venue.address ?? venue.name);
  return mapApp.open(PREFIXES[mapApp.kind] + destination);
}

/** A name such as "Rink 2" means nothing to a map app, so the player is asked for an address, once. */
export const needsAddress = (venue: Venue): boolean =>
  !venue.address && !coordinatesOf(venue) && !venue.addressAsked;
