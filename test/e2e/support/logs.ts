import type { Page } from "@playwright/test";

import { button, field } from "./app";

type Log = {
  us?: number;
  them?: number;
  /** By label, such as `{ Goals: 2 }`. */
  stats?: Record<string, number | string>;
  highlight?: string;
};

/** From Home, opens the log form of the latest game that is waiting. */
export const openWaitingLog = (page: Page) =>
  button(page, /^Log the game against/)
    .first()
    .click();

/** Fills in the log form that is open. */
export async function fillLog(page: Page, { us, them, stats, highlight }: Log) {
  const entries = { "Our score": us, "Their score": them, ...stats, Highlight: highlight };
  for (const [label, value] of Object.entries(entries))
    if (value !== undefined) await field(page, label).fill(String(value));
}

/** Fills in and saves the log form that is open. */
export async function logGame(page: Page, log: Log = {}) {
  await fillLog(page, log);
  await button(page, "Save game").click();
  await button(page, "Save game").waitFor({ state: "hidden" });
  // The address follows a moment later, and a reload before then would open the form again.
  await page.waitForURL(({ pathname }) => !pathname.endsWith("/log"));
}
