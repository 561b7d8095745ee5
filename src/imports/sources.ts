import type { Tables } from "@/records";

/** What the latest schedule that named the team called it, so that the player is asked only once. */
export function listedNameOf(tables: Pick<Tables, "importBatch">, teamId: string): string | null {
  const naming = [...tables.importBatch.values()].filter(
    (batch) => batch.teamId === teamId && batch.listedAs,
  );
  return naming.sort((a, b) => b.createdAt - a.createdAt)[0]?.listedAs ?? null;
}
