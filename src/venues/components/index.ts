export { DirectionsButton } from "./DirectionsButton";
export { VenueField } from "./VenueField";
export { VenueSection } from "./VenueSection";
export { VenuesScreen } from "./VenuesScreen";
