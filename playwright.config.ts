import { defineConfig } from "@playwright/test";

import { chromiumOptions } from "./dev/cli/chromium";
import { PHONE } from "./test/e2e/support/phone";

export default defineConfig({
  testDir: "test/e2e",
  globalSetup: "./test/e2e/support/serveBuild.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    contextOptions: { reducedMotion: "reduce" },
    ...PHONE,
    launchOptions: chromiumOptions(),
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
});
