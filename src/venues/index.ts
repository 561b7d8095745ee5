export { deleteVenue, ensureVenue, saveVenue } from "./commands";
export { openDirections } from "./directions";
export { venueIdFor, venueOf, venuesByName } from "./lookups";
