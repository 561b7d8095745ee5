import type { z } from "zod";

import type { Instant } from "@/lib/time";

import { seenAchievement } from "./achievement";
import { calendarLink } from "./calendar";
import { availability, game, viewing } from "./game";
import { importBatch } from "./imports";
import { highlight, log } from "./log";
import { sport } from "./sport";
import { season, team, venue } from "./team";

export { LIMITS } from "./fields";

/** Every kind of record, with the rules that forms, imports, restore and sync all check it against. */
export const schemas = {
  sport,
  venue,
  team,
  season,
  importBatch,
  game,
  availability,
  viewing,
  calendarLink,
  log,
  highlight,
  seenAchievement,
};

export type RecordType = keyof typeof schemas;
export const RECORD_TYPES = Object.keys(schemas) as RecordType[];
export const isRecordType = (type: string): type is RecordType => Object.hasOwn(schemas, type);

/** A record as a command hands it in: fields with defaults may be left out. */
export type RecordInput<Type extends RecordType> = z.input<(typeof schemas)[Type]>;
export type RecordOf<Type extends RecordType> = z.output<(typeof schemas)[Type]> & { updatedAt: Instant };

export type Venue = RecordOf<"venue">;
export type Team = RecordOf<"team">;
export type Season = RecordOf<"season">;
export type Game = RecordOf<"game">;
export type Availability = RecordOf<"availability">["value"];
export type GameLog = RecordOf<"log">;
export type GameResult = NonNullable<GameLog["result"]>;
export type Highlight = RecordOf<"highlight">;
