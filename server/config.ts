import { z } from "zod";

const count = (usual: number): z.ZodDefault<z.ZodCoercedNumber> =>
  z.coerce.number().int().positive().default(usual);

const schema = z.object({
  DATABASE_URL: z.string("Set it to PostgreSQL's address, such as postgres://user:password@host/laceup"),
  PORT: z.coerce.number().int().min(0).max(65535).default(8787),
  HOST: z.string().default("0.0.0.0"),
  DATABASE_CONNECTIONS: count(10),
  RECORDS_MIB_PER_KEY: count(100),
  MEDIA_MIB_PER_KEY: count(1024),
  REQUESTS_A_MINUTE_PER_KEY: count(1200),
  REQUESTS_A_MINUTE_PER_ADDRESS: count(60_000),
  /** Addresses or ranges, separated by commas, whose X-Forwarded-For is believed. */
  TRUSTED_PROXIES: z.string().optional(),
});

export type Config = z.output<typeof schema>;

/** A variable that is empty counts as not set. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { success, data, error } = schema.safeParse(given);
  if (success) return data;
  throw new Error(error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join("; "));
}
