import type { Page } from "@playwright/test";

import { startTestServer, type TestServer } from "../../../server/__tests__/support";
import { button, expect, field, inPanel, sheet, tab, test as base, text } from "./app";

/** Adds the real server on an empty database, and a second device with storage of its own. */
export const test = base.extend<{ tablet: Page }, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, run) => {
      const server = await startTestServer();
      await run(server);
      await server.close();
    },
    { scope: "worker" },
  ],
  tablet: async ({ browser }, run) => {
    const context = await browser.newContext({ viewport: { width: 820, height: 1180 } });
    await run(await context.newPage());
    await context.close();
  },
});

/** Options for `launch` that give the app a server: an address, or `stand-in`. */
export const syncingWith = (server: string, path = "/") => ({
  path: `${path}?server=${encodeURIComponent(server)}`,
});

export const setAirplaneMode = (page: Page, on: boolean) =>
  inPanel(page, "Device", (panel) => panel.getByRole("switch", { name: "Airplane mode" }).setChecked(on));

/** From any tab to the Sync screen, and afterwards to Home. */
export async function onSyncScreen<Result>(page: Page, act: () => Promise<Result>) {
  await tab(page, "Settings").or(button(page, "Settings")).click();
  await button(page, /^Sync, /).click();
  const result = await act();
  await button(page, "Back").click();
  await tab(page, "Home").click();
  return result;
}

async function untilUpToDate(page: Page) {
  await button(page, "Sync now").click();
  await expect(button(page, "Sync now")).toBeEnabled();
  await expect(text(page, "Up to date")).toBeVisible();
}

export const syncNow = (page: Page) => onSyncScreen(page, () => untilUpToDate(page));

export const linkCodeOf = (page: Page) =>
  onSyncScreen(page, async () => {
    await button(page, /^Link a device/).click();
    const code = await text(sheet(page), /^laceup/).innerText();
    await button(sheet(page), "Close").click();
    await untilUpToDate(page);
    return code;
  });

/** Enters the first device's code on the second. Both start on any tab and end on Home, with the same data. */
export async function linkDevices(first: Page, second: Page) {
  const code = await linkCodeOf(first);
  await onSyncScreen(second, async () => {
    await button(second, /^Enter a code/).click();
    await field(second, "Code").fill(code);
    await button(second, "Continue").click();
    await button(second, "Link and merge").click();
    await untilUpToDate(second);
  });
  await syncNow(first);
  await syncNow(second);
}
