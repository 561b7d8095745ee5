import type { Instant } from "./days";
import type { Zone } from "./zones";

/** Where the device is and how it writes dates and times. */
export type Region = { zone: Zone; locale: string; uses24Hours: boolean };

/** The time and region at which a rule is evaluated. Rules take one as an argument and never read a clock. */
export type Moment = Region & { now: Instant };

export type Clock = {
  now: () => Instant;
  /** Read anew on every call, since it changes when the player travels. */
  region: () => Region;
};

export const momentOf = (clock: Clock): Moment => ({ ...clock.region(), now: clock.now() });
