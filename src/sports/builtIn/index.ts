import type { Sport } from "../types";
import { baseball, softball } from "./baseball";
import { basketball } from "./basketball";
import { flagFootball, football } from "./football";
import { iceHockey, rollerHockey } from "./hockey";
import { lacrosse } from "./lacrosse";
import { pickleball, tennis } from "./rackets";
import { rugby } from "./rugby";
import { fieldHockey, soccer } from "./soccer";
import { ultimate } from "./ultimate";
import { volleyball } from "./volleyball";

export const BUILT_IN_SPORTS: readonly Sport[] = [
  iceHockey,
  rollerHockey,
  soccer,
  basketball,
  baseball,
  softball,
  football,
  flagFootball,
  volleyball,
  lacrosse,
  fieldHockey,
  rugby,
  ultimate,
  tennis,
  pickleball,
];
