import initSqlJs from "sql.js";

import type { Database } from "@/records";

/** A real SQLite database in memory. Set `failWrites` to make it act like a full disk. */
export async function memoryDatabase() {
  const sqlite = new (await initSqlJs()).Database();
  const database: Database & { failWrites: boolean } = {
    failWrites: false,
    execAsync: async (sql) => void sqlite.exec(sql),
    async runAsync(sql, params) {
      if (database.failWrites) throw new Error("database or disk is full");
      sqlite.run(sql, params);
    },
    async getAllAsync(sql, params) {
      const [table] = sqlite.exec(sql, params);
      return (table?.values ?? []).map((row) =>
        Object.fromEntries(row.map((cell, index) => [table?.columns[index], cell])),
      );
    },
  };
  return Object.assign(database, { close: () => sqlite.close() });
}
