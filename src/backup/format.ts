import { z } from "zod";

import { PlayerError } from "@/lib/errors";
import type { Instant } from "@/lib/time";
import {
  isRecordType,
  RECORD_TYPES,
  schemas,
  type Settings,
  type Tables,
  timingMinutes,
  type Version,
} from "@/records";

const APP = "Laceup";
const FORMAT = 1;

export const NOT_A_BACKUP = "That isn't a Laceup backup. Choose the .json or .zip file that Export made.";

const stamp = z.int().min(0).max(Date.UTC(3000, 0));
const header = z.object({ app: z.literal(APP), format: z.int().min(1) });
const timing = z.object({
  reminderLeadMin: timingMinutes,
  logNudgeMin: timingMinutes,
  timingUpdatedAt: stamp,
});
const body = z.object({
  exportedAt: z.iso.datetime(),
  settings: timing,
  records: z.record(z.string(), z.array(z.unknown())),
});
const stamped = z.object({ updatedAt: stamp });

export type Backup = {
  exportedAt: Instant;
  settings: z.output<typeof timing>;
  versions: Version[];
  /** How many of its records break their rules. */
  damaged: number;
};

/** Every record, with the settings that are not tied to a device. Sync keys are never in it. */
export function writeBackup(tables: Tables, settings: Settings, now: Instant): string {
  const records = Object.fromEntries(RECORD_TYPES.map((type) => [type, [...tables[type].values()]]));
  return JSON.stringify({
    app: APP,
    format: FORMAT,
    exportedAt: new Date(now).toISOString(),
    settings: timing.parse(settings),
    records,
  });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    const ours = text.slice(0, 100).includes(`"${APP}"`);
    throw new PlayerError(ours ? "That backup is cut short or damaged. Export it again." : NOT_A_BACKUP, {
      cause,
    });
  }
}

function versionOf(type: string, record: unknown): Version[] {
  const { data: fields } = isRecordType(type) ? schemas[type].safeParse(record) : {};
  const updatedAt = stamped.safeParse(record).data?.updatedAt;
  return fields && updatedAt !== undefined
    ? [{ type, id: fields.id, updatedAt, data: { ...fields, updatedAt } }]
    : [];
}

export function readBackup(text: string): Backup {
  const json = parseJson(text);
  const format = header.safeParse(json).data?.format;
  if (!format) throw new PlayerError(NOT_A_BACKUP);
  if (format > FORMAT)
    throw new PlayerError("That backup is from a newer version of Laceup. Update the app to restore it.");
  const { data } = body.safeParse(json);
  if (!data) throw new PlayerError("That backup is missing some of its parts. Export it again.");
  const tables = Object.entries(data.records);
  const versions = tables.flatMap(([type, records]) => records.flatMap((record) => versionOf(type, record)));
  const total = tables.reduce((sum, [, records]) => sum + records.length, 0);
  return {
    exportedAt: Date.parse(data.exportedAt),
    settings: data.settings,
    versions,
    damaged: total - versions.length,
  };
}
