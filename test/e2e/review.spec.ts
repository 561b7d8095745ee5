import type { Page } from "@playwright/test";

import {
  addGame,
  button,
  expect,
  gameLine,
  launch,
  launchWithTeam,
  radio,
  sheet,
  test,
  text,
} from "./support/app";
import { applyButton, applyReview, editRow, reviewRows, reviewSheet, tickOf } from "./support/review";

const HEADER = "Date,Time,Opponent,Venue";
const [OTTERS, HERONS, CATS, BEARS] = [
  "2027-01-13,9:15 pm,Otters,Rink 1",
  "2027-01-20,9:15 pm,Blue Herons,Rink 1",
  "2027-01-27,8:00 pm,Ice Cats,Rink 2",
  "2027-02-03,9:15 pm,Polar Bears,Rink 1",
];
const SEASON = [HEADER, OTTERS, HERONS, CATS, BEARS];

async function launchWithSeason(page: Page) {
  await launchWithTeam(page);
  await reviewSheet(page, SEASON);
  await applyReview(page, 4);
}

test("acceptance check 4: a re-import with one time moved shows one Changed row", async ({ page }) => {
  await launchWithSeason(page);
  await reviewSheet(page, [HEADER, OTTERS, HERONS.replace("9:15", "10:30"), CATS, BEARS]);

  await expect(page.getByRole("heading", { name: "Changed", exact: true })).toBeVisible();
  await expect(reviewRows(page)).toHaveCount(1);
  await expect(text(reviewRows(page, "Blue Herons"), "9:15 pm")).toHaveCSS(
    "text-decoration-line",
    "line-through",
  );
  await expect(text(reviewRows(page, "Blue Herons"), "10:30 pm")).toBeVisible();
  await button(page, "Unchanged · 3 games").click();
  await expect(reviewRows(page)).toHaveCount(4);

  await applyReview(page, 1);
  await expect(gameLine(page, "Blue Herons .*10:30 pm.*Changed$")).toBeVisible();
  await button(page, "Undo").click();
  await expect(gameLine(page, "Blue Herons 9:15 pm")).toBeVisible();
});

test("only the ticked rows are saved, as edited, and only on Apply", async ({ page }) => {
  await launchWithTeam(page);
  await addGame(page, { opponent: "Alumni", date: "2027-01-13", time: "20:45" });
  await reviewSheet(page, SEASON);
  await expect(reviewRows(page, "Otters")).toContainText("Clashes with Night Owls vs Alumni at 8:45 pm");
  await editRow(reviewRows(page, "Ice Cats"), { time: "19:00" });
  await button(page, "Back").click();
  await button(page, "Discard").click();
  await button(page, "Back").click();

  await reviewSheet(page, [...SEASON.slice(0, 4), BEARS.replace("9:15 pm", "TBD")]);
  await expect(text(page, "4 added")).toBeVisible();
  await expect(reviewRows(page, "Polar Bears")).toContainText("Low");
  await tickOf(reviewRows(page, "Otters")).click();
  await expect(applyButton(page, 2)).toBeVisible();

  await tickOf(reviewRows(page, "Polar Bears")).click();
  await button(page, "Confirm game").click();
  await expect(text(sheet(page), "Choose a time")).toBeVisible();
  await button(page, "Close").click();
  await expect(tickOf(reviewRows(page, "Polar Bears"))).not.toBeChecked();
  await editRow(reviewRows(page, "Polar Bears"), { time: "19:45", opponent: "Grizzlies" });

  await applyReview(page, 3);
  await expect(button(page, /^(Wed|Feb) 3 vs Grizzlies 7:45 pm/)).toBeVisible();
  await expect(text(page, "vs Otters")).toHaveCount(0);
});

test("a game on another date can stay the same game, and a missing one is cancelled on a tick", async ({
  page,
}) => {
  await launchWithSeason(page);
  const update = [HEADER, OTTERS, CATS.replace("01-27", "01-29"), BEARS];
  await reviewSheet(page, update);
  await expect(reviewRows(page, "Ice Cats")).toHaveCount(2);
  await radio(reviewRows(page, "Ice Cats, Fri"), "Yes").click();
  await expect(reviewRows(page, "Ice Cats")).toHaveCount(1);
  await expect(tickOf(reviewRows(page, "Blue Herons"))).not.toBeChecked();
  await tickOf(reviewRows(page, "Blue Herons")).click();
  await applyReview(page, 2);

  await expect(text(page, "1 game changed and 1 cancelled")).toBeVisible();
  await expect(gameLine(page, "Ice Cats")).toHaveAccessibleName(/^(Fri|Jan) 29 /);
  await reviewSheet(page, update);
  await expect(text(page, "You're up to date")).toBeVisible();
});

test("which team is the player's is asked once", async ({ page }) => {
  const league = [
    "Date,Time,Home,Away",
    "2027-01-13,8:00 pm,Hoots,Otters",
    "2027-01-13,9:15 pm,Elks,Moose",
    "2027-01-20,8:00 pm,Elks,Hoots",
    "2027-01-20,9:15 pm,Otters,Moose",
  ];
  await launchWithTeam(page);
  await reviewSheet(page, league);
  await button(page, "Moose").click();
  await button(page, "Moose, Which team is yours?").click();
  await radio(page, "Hoots").click();
  await expect(reviewRows(page, "vs Otters, Wed, Jan 13, 8:00 pm")).toBeVisible();
  await applyReview(page, 2);

  await reviewSheet(page, league);
  await expect(text(page, "You're up to date")).toBeVisible();
});

test("a sheet of past games shows its totals and comes in as logs", async ({ page }) => {
  const total = (name: string) => page.getByRole("group", { name, exact: true });
  await launchWithTeam(page);
  await reviewSheet(page, [
    "Date,Opponent,Result,G,Dishes,S%",
    "2025-10-15,Otters,W 5-3,2,,50%",
    "2025-10-22,Elks,L 1-2,0,1,0%",
    "2025-10-29,Moose,W 4-0,1,3,25%",
    "Total,,,3,4,27%",
  ]);
  for (const name of ["Games: 3", "Record: 2-1-0", "Goals: 3"]) await expect(total(name)).toBeVisible();

  await button(page, /^Columns, /).click();
  await button(page, /^Dishes, /).click();
  await radio(page, "Assists").click();
  await button(sheet(page), "Done").click();
  await expect(total("Assists: 4")).toContainText("2 recorded");
  await applyReview(page, 3);

  await launch(page, { path: "/teams" });
  await button(page, /^Night Owls/).click();
  await page.getByRole("tab", { name: /^Seasons/ }).click();
  await expect(button(page, /^Fall 2025/).first()).toContainText("2-1-0");
});

test("a review that was lost to a restart says so", async ({ page }) => {
  await launch(page, { path: "/review" });
  await button(page, "Go to Home").click();
  await expect(text(page, "No teams yet")).toBeVisible();
});
