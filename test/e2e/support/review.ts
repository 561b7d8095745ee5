import type { Locator, Page } from "@playwright/test";

import { button, field, pick } from "./app";

/** Rows are named like "vs Otters, Wed, Jan 13, 9:15 pm". Only those near the screen are drawn. */
export const reviewRows = (page: Page, name: string | RegExp = /^(vs |No opponent)/) =>
  page.getByRole("group", { name });

export const tickOf = (row: Locator) => row.getByRole("checkbox");

type Corrections = { date?: string; time?: string; opponent?: string; venue?: string };

/** Confirming a row also ticks it. */
export async function editRow(row: Locator, { date, time, opponent, venue }: Corrections) {
  const page = row.page();
  await button(row, /^Edit /).click();
  if (date) await pick(page, "Date", date);
  if (time) await pick(page, "Time", time);
  if (opponent) await field(page, "Opponent").fill(opponent);
  if (venue) await field(page, "Venue").fill(venue);
  await button(page, "Confirm game").click();
  await button(page, "Confirm game").waitFor({ state: "hidden" });
}

export const applyButton = (page: Page, changes?: number) =>
  button(page, new RegExp(`^Apply ${changes ?? "\\d+"} changes?$`));

/** Applies the review, which must have this many ticked rows if a number is given, and ends on Home. */
export async function applyReview(page: Page, changes?: number) {
  await applyButton(page, changes).click();
  await applyButton(page).waitFor({ state: "hidden" });
}
