import type { Page } from "@playwright/test";

import { button, choose, field, gameLine, nextGame, radio, sheet, tab } from "./app";
import { fillLog } from "./logs";
import { applyButton } from "./review";
import { leagueSheet } from "./sources";

/** Three hours before the sample player's hockey game. */
export const TOUR_START = { sample: true, now: "2027-01-13T18:15" };

type Visit = (name: string) => Promise<unknown>;
type Leg = (page: Page, visit: Visit) => Promise<void>;

async function tap(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await button(page, name).last().click();
}

/** Walks through the sample player's screens and sheets, stopping at each. Every leg starts and ends on a tab. */
export const TOUR: Record<string, Leg> = {
  async games(page, visit) {
    await tab(page, "Home").click();
    await visit("home");
    await tap(page, /^See all/);
    await visit("upcoming");
    await tap(page, "Back");
    await nextGame(page).click();
    await tap(page, "Show map");
    await visit("game");
    await tap(page, /^Riverside Arena/);
    await visit("venue editor");
    await tap(page, "Close", "Delete game");
    await visit("delete game");
    await tap(page, "Keep game", "Edit game");
    await visit("game editor");
    await tap(page, "Back", "Back");
  },

  async schedules(page, visit) {
    await tab(page, "Teams").click();
    await visit("teams");
    await tap(page, /^Venues/);
    await visit("venues");
    await tap(page, "Back", /^Night Owls/);
    await visit("team");
    await tap(page, "Edit team");
    await visit("team editor");
    await tap(page, "Back", "Add games");
    await visit("add games");
    await tap(page, /^Type a schedule/);
    await visit("typing, empty");
    await page.getByRole("textbox").fill("Fridays at 9:15 vs Otters for 7 weeks except Feb 12");
    await visit("typing");
    await page.getByRole("textbox").clear();
    await tap(page, "Back", "Add games", /^Import,/);
    await visit("import");
    await choose(button(page, /^Choose a file/), { name: "winter.csv", content: leagueSheet() });
    await applyButton(page).waitFor();
    await visit("review");
    await tap(page, "Back", "Back", "Back");
  },

  async logging(page, visit) {
    await tab(page, "Home").click();
    await button(page, /^Log the game against Bat/)
      .first()
      .click();
    await fillLog(page, { us: 14, them: 9, stats: { "At-bats": 7, Hits: 7 } });
    await visit("log");
    await tap(page, "Save game");
    await button(sheet(page), "Share").waitFor();
    await visit("celebration");
    await tap(page, "Done");
  },

  async stats(page, visit) {
    await tab(page, "Stats").click();
    await tap(page, /^Sport: /);
    await radio(page, /^All sports/).click();
    await visit("all sports");
    await tap(page, /^Ice hockey · Skater/);
    await visit("stats");
    for (const name of ["Records", "Milestones", "Opponents"]) {
      await tab(page, name).click();
      await visit(name.toLowerCase());
    }
    await tap(page, /^Otters /);
    await visit("games behind a figure");
    await gameLine(page, "Otters").first().click();
    await visit("logged game");
    await tap(page, "Share game");
    await visit("share card");
    await page.keyboard.press("Escape");
    await tap(page, "Back", "Back");
    await radio(page, "Season").click();
    await tab(page, "Overview").click();
    await tap(page, /^Winter 2027 .*\d-\d/);
    await visit("season in review");
    await tap(page, "Back");
  },

  async ask(page, visit) {
    await tab(page, "Ask").click();
    await visit("ask");
    await field(page, "Your question").fill("goals for the Night Owls this season vs last");
    await tap(page, "Get answer");
    await page.getByLabel(/^Read as/).waitFor();
    await visit("answer");
  },

  async settings(page, visit) {
    await tab(page, "Settings").click();
    await visit("settings");
    for (const name of ["Reminders", "Custom sports", "Sync"]) {
      await tap(page, new RegExp(`^${name},`));
      await visit(name.toLowerCase());
      await tap(page, "Back");
    }
    for (const name of ["Calendar", "Export"]) {
      await tap(page, new RegExp(`^${name},`));
      await sheet(page).waitFor();
      await visit(name.toLowerCase());
      await tap(page, "Close");
    }
  },
};
