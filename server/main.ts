import { readConfig } from "./config";
import { reasonOf, startServer } from "./start";

async function main(): Promise<void> {
  const { port, stop } = await startServer(readConfig(process.env));
  for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => void stop());
  console.log(`The sync server is listening on port ${port}.`);
}

main().catch((error: Error) => {
  console.error(`The sync server didn't start. ${reasonOf(error)}`);
  process.exitCode = 1;
});
