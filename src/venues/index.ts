export { deleteVenue, ensureVenue, saveVenue } from "./commands";
export { type MapApp, needsAddress, openDirections } from "./directions";
export { venueNamed, venueOf, venuesByName } from "./lookups";
