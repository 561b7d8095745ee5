import type { Page } from "@playwright/test";

import {
  button,
  expect,
  field,
  launch,
  launchWithTeam,
  nextGame,
  pick,
  radio,
  saveTeam,
  sheet,
  test,
  text,
} from "./support/app";
import { expectNotifications } from "./support/reminders";
import { applyButton, applyReview, reviewRows, tickOf } from "./support/review";

const SEASON = "Wednesdays at 9:15 pm vs Otters for 8 weeks";

const schedule = (page: Page) => field(page, "Your schedule");

async function typeSchedule(page: Page, words: string) {
  await button(page, "Add games").click();
  await button(sheet(page), /^Type a schedule/).click();
  await schedule(page).fill(words);
}

test("acceptance check 2: a typed pattern gives 8 Wednesday games, and confirming adds them", async ({
  page,
}) => {
  await launchWithTeam(page);
  await typeSchedule(page, SEASON);
  await expect(text(page, "Jan 13 to Mar 3")).toBeVisible();
  await expect(page.getByRole("img", { name: "January: games on 13, 20 and 27" })).toBeVisible();
  await expect(page.getByRole("img", { name: "March: games on 3" })).toBeVisible();

  await button(page, "Review 8 games").click();
  await expect(reviewRows(page, /^vs Otters, Wed, .*9:15 pm/)).toHaveCount(8);
  await applyReview(page, 8);

  await button(page, /^See all/).click();
  await expect(button(page, /vs Otters/)).toHaveCount(8);
});

test("a typed season arms 16 notifications, Out on one game leaves 14, and a reload keeps it all", async ({
  page,
}) => {
  await launchWithTeam(page, { sport: "Ice hockey" });
  await typeSchedule(page, SEASON);
  await button(page, "Review 8 games").click();
  await applyReview(page, 8);
  await expectNotifications(page, "Pending", 16);

  await nextGame(page).click();
  await radio(page, "Out").click();
  await expectNotifications(page, "Pending", 14);

  await page.reload();
  await expect(radio(page, "Out")).toBeChecked();
  await expectNotifications(page, "Pending", 14);
  await button(page, "Back").click();
  await button(page, /^See all/).click();
  await expect(button(page, /vs Otters/)).toHaveCount(8);
});

test("the same pattern again adds nothing, and a new time changes its games", async ({ page }) => {
  await launchWithTeam(page);
  await typeSchedule(page, SEASON);
  await button(page, "Review 8 games").click();
  await applyReview(page, 8);

  await typeSchedule(page, SEASON);
  await button(page, "Review 8 games").click();
  await expect(text(page, /Unchanged/)).toBeVisible();
  await expect(applyButton(page, 8)).toBeHidden();

  await button(page, "Back").click();
  await schedule(page).fill(SEASON.replace("9:15", "10:30"));
  await button(page, "Review 8 games").click();
  await expect(text(page, "8 changed")).toBeVisible();
});

test("each gap is a question, and answers and chips rewrite the text", async ({ page }) => {
  await launchWithTeam(page);
  await typeSchedule(page, "Wednesdays at 9:15");
  await expect(button(page, "Review games")).toBeDisabled();
  for (const answer of ["9:15 pm", "TBD", "8 weeks"]) await button(page, answer).click();
  await expect(schedule(page)).toHaveValue("Wednesdays at 9:15 pm vs TBD for 8 weeks");

  await button(page, "Time: 9:15 pm").click();
  await pick(page, "Starts", "20:00");
  await button(page, "Set").click();
  await button(page, "Opponent: TBD").click();
  await field(page, "Name").fill("Men at Work");
  await button(page, "Set").click();
  await button(page, "Skip a date").click();
  await page.getByRole("checkbox", { name: "Feb 17" }).click();
  await button(page, "Set").click();

  await expect(schedule(page)).toHaveValue(
    'Wednesdays at 8 pm vs "Men at Work" for 8 weeks except Feb 17, 2027',
  );
  await expect(
    page.getByRole("img", { name: "February: games on 3, 10 and 24; no game on 17" }),
  ).toBeVisible();
  await expect(button(page, "Review 7 games")).toBeEnabled();
});

test("a question left open keeps every row unticked until it is answered in the review", async ({ page }) => {
  await launchWithTeam(page);
  await typeSchedule(page, "Saturdays at 8 vs Otters for 3 weeks");
  await button(page, "Review 3 games").click();
  await expect(reviewRows(page)).toHaveCount(3);
  for (const row of await reviewRows(page).all()) await expect(tickOf(row)).not.toBeChecked();
  await button(page, "8:00 am").click();
  await expect(reviewRows(page, /Sat, .*8:00 am/)).toHaveCount(3);
  await applyReview(page, 3);
});

test("with no team yet, an example leads through a new team to saved games", async ({ page }) => {
  await launch(page);
  await button(page, /^Just type it/).click();
  await button(page, /^A weekly game/).click();
  await button(page, "Review 8 games").click();
  await saveTeam(page);
  await applyReview(page, 8);
  await expect(nextGame(page)).toContainText("Otters");
});

test("the chosen team's opponents are suggested and its venue applies", async ({ page }) => {
  await launch(page, { path: "/type", sample: true });
  await button(page, /^Team: /).click();
  await radio(page, /^Night Owls/).click();
  await schedule(page).fill("Mondays at 7pm for 2 weeks vs blue h");
  await button(page, "Use Blue Herons").click();
  await expect(button(page, "Opponent: Blue Herons")).toBeVisible();
  await expect(button(page, /^Venue: Riverside Arena/)).toBeVisible();
});

test("limits are explained, and unreadable text is kept with a way to add a game by hand", async ({
  page,
}) => {
  await launchWithTeam(page);
  await typeSchedule(page, SEASON.replace("8 weeks", "60 weeks"));
  await expect(text(page, /52 weeks at most/)).toBeVisible();
  await expect(button(page, "Review 52 games")).toBeEnabled();

  await schedule(page).fill(`${SEASON}\n`.repeat(120));
  await expect(text(page, /more than the 5,000 characters/)).toBeVisible();

  await schedule(page).fill("buy tape and laces");
  await expect(text(page, "Couldn't read this schedule")).toBeVisible();
  await button(page, "Add a game by hand").click();
  await expect(button(page, "Save game")).toBeVisible();
  await button(page, "Back").click();
  await expect(schedule(page)).toHaveValue("buy tape and laces");
  await button(page, "Back").click();
  await expect(text(page, "Discard your changes?")).toBeVisible();
});
