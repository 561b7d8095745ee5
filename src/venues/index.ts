export { deleteVenue, ensureVenue, saveVenue } from "./commands";
export { type MapApp, needsAddress, openDirections } from "./directions";
export { venueIdFor, venueNamed, venueOf, venuesByName } from "./lookups";
