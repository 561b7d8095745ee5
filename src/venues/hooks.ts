import type { ComponentType } from "react";

import { createRequiredContext } from "@/lib/hooks";

import type { Coordinates } from "./coordinates";
import type { MapApp } from "./directions";

export type PinMapProps = Coordinates & { name: string };

export type VenueServices = {
  mapApp: MapApp;
  /** Fills its parent. Null in a build that can't draw maps. */
  PinMap: ComponentType<PinMapProps> | null;
};

export const [VenueServicesProvider, useVenueServices] =
  createRequiredContext<VenueServices>("Venue services");
