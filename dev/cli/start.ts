import { readConfig } from "../../server/config";
import { reasonOf, startServer } from "../../server/start";
import { runExpo } from "./expo";
import { ensureDatabase, findPostgres, withDatabase } from "./postgres";

const webPort = process.env.WEB_PORT ?? "8081";

async function startSync(): Promise<void> {
  const DATABASE_URL = process.env.DATABASE_URL || withDatabase(await findPostgres(), "laceup_dev");
  await ensureDatabase(DATABASE_URL);
  const { port } = await startServer(
    readConfig({ DATABASE_CONNECTIONS: "3", ...process.env, HOST: "127.0.0.1", DATABASE_URL }),
  );
  process.env.EXPO_PUBLIC_SYNC_URL = `http://127.0.0.1:${port}`;
  console.log(`The sync server is at http://127.0.0.1:${port}.`);
  console.log(
    `For a second device, open http://localhost:${webPort} in a private window, then link the two in Settings › Sync.`,
  );
}

void startSync()
  .catch((error: Error) => console.log(`The app will run without sync: ${reasonOf(error)}`))
  .then(() => runExpo("start", "dev", "--web", "--localhost", "--port", webPort));
