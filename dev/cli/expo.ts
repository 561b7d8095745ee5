import { type ChildProcess, spawn } from "node:child_process";

/** Runs Expo's command line, offline and without telemetry. This process ends as that one does. */
export function runExpo(...args: string[]): ChildProcess {
  // Headless, it does not download the desktop debugger, which a browser has no use for.
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };
  const child = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    env,
    stdio: "inherit",
  });
  for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => child.kill(signal));
  return child.on("exit", (code) => process.exit(code ?? 1));
}
