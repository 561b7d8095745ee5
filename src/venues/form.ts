import { z } from "zod";

import { schemas, type Venue } from "@/records";

import { coordinatesOf, readCoordinates, writeCoordinates } from "./coordinates";

const NO_COORDINATES =
  "There are no coordinates in that. They look like 43.6532, -79.3832. Short links don't hold any.";

export const venueForm = schemas.venue
  .extend({
    pin: z.string().refine((text) => text.trim() === "" || readCoordinates(text) !== null, NO_COORDINATES),
  })
  .transform(({ pin, ...venue }) => ({ ...venue, ...(readCoordinates(pin) ?? { lat: null, lng: null }) }));

export function venueFormOf(venue: Venue): z.input<typeof venueForm> {
  const point = coordinatesOf(venue);
  return { ...venue, pin: point ? writeCoordinates(point) : "" };
}
