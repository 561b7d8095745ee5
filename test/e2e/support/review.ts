import type { Locator, Page } from "@playwright/test";

import { button, choose, field, pick, sheet } from "./app";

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

/** From Home, opens the review of a CSV file with these lines. `team` is needed when there are several. */
export async function reviewSheet(page: Page, lines: string[], team?: string) {
  await button(page, "Add games").click();
  await button(sheet(page), /^Import/).click();
  await choose(button(page, /^Choose a file/), { name: "schedule.csv", content: lines.join("\n") });
  if (team) await sheet(page).getByText(team, { exact: true }).click();
  await page.getByRole("heading", { name: /^Review / }).waitFor();
}
