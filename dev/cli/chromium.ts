import type { LaunchOptions } from "@playwright/test";
import which from "which";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** How to start the Chromium on this machine: the one that `CHROMIUM` names, else the one on the PATH. */
export function chromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error("Chromium is not on the PATH. Install it, or set CHROMIUM to its path.");
  return { executablePath };
}
