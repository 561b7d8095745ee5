import { openDatabaseAsync } from "expo-sqlite";

import type { Database } from "@/records";

let connection: Database | undefined;

/** One connection for the life of the process: on Android, a second open closes the first one's handle. */
export const openDatabase = async (): Promise<Database> =>
  (connection ??= await openDatabaseAsync("laceup.db"));
