import { z } from "zod";

export const LIMITS = { name: 120, notes: 5000, score: 999, sets: 7, minutes: 1440 } as const;

export const id = z.string().min(1).max(200);
export const instant = z.int().min(Date.UTC(1800, 0)).max(Date.UTC(3000, 0));
export const day = z.iso.date("Choose a date");

export const name = (whenMissing: string): z.ZodString =>
  z.string().trim().min(1, whenMissing).max(LIMITS.name, `Keep it to ${LIMITS.name} characters`);

/** Free text, where blank is stored as null. */
export const optionalText = (
  limit: number = LIMITS.notes,
): z.ZodDefault<z.ZodType<string | null, string | null>> =>
  z
    .string()
    .trim()
    .max(limit, `Keep it to ${limit} characters`)
    .nullable()
    .transform((text) => text || null)
    .default(null);

const LENGTH_RULE = `Enter a length from 1 to ${LIMITS.minutes} minutes`;
export const gameLength = z.int(LENGTH_RULE).min(1, LENGTH_RULE).max(LIMITS.minutes, LENGTH_RULE);
