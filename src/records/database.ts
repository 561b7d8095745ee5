import { PlayerError } from "@/lib/errors";

/** The part of an SQLite connection that Laceup uses. expo-sqlite's has this shape. */
export type Database = {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, params: (string | number)[]) => Promise<unknown>;
  getAllAsync: <Row>(sql: string, params: (string | number)[]) => Promise<Row[]>;
};

/** Step N takes the database from format N to N + 1. A released step is never edited. */
const MIGRATIONS: readonly string[] = [
  `CREATE TABLE records (
     type TEXT NOT NULL,
     id TEXT NOT NULL,
     updated_at INTEGER NOT NULL,
     data TEXT,
     synced INTEGER NOT NULL,
     PRIMARY KEY (type, id)
   );
   CREATE INDEX records_deleted ON records (type, id, updated_at) WHERE data IS NULL;
   CREATE INDEX records_unsynced ON records (type, id, updated_at) WHERE NOT synced;`,
];

export async function migrate(database: Database, steps: readonly string[] = MIGRATIONS): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>("PRAGMA user_version", []);
  const format = row?.user_version ?? 0;
  if (format > steps.length) {
    throw new PlayerError("Your games were saved by a newer version of Laceup. Update the app to open them.");
  }
  // Launch reads every record, which takes far fewer disk reads with large pages. Keeping the
  // journal's file saves making it anew for each write.
  await database.execAsync(
    "PRAGMA page_size = 32768; PRAGMA cache_size = 512; PRAGMA journal_mode = TRUNCATE",
  );
  for (let step = format; step < steps.length; step++) {
    await database.execAsync("BEGIN");
    try {
      await database.execAsync(`${steps[step]}; PRAGMA user_version = ${step + 1}; COMMIT`);
    } catch (error) {
      await database.execAsync("ROLLBACK");
      throw error;
    }
  }
}
