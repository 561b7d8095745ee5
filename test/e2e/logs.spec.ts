import { createCanvas } from "@napi-rs/canvas";
import { imageMeta } from "image-meta";

import {
  addGame,
  button,
  expect,
  field,
  gameLine,
  launch,
  launchWithTeam,
  radio,
  sheet,
  tab,
  test,
  text,
} from "./support/app";
import { fillLog, logGame, openWaitingLog } from "./support/logs";

const figure = (page, name) => page.getByRole("group", { name, exact: true });
const checkbox = (page, name) => page.getByRole("checkbox", { name, exact: true });

/** From Home with one team, adds a game that has been played and opens its form from the game's screen. */
async function openNewLog(page) {
  await addGame(page, { date: "2027-01-06" });
  await gameLine(page, "Otters").click();
  await button(page, "Log game").click();
}

test("acceptance check 7: pickleball doubles sets give a win, and the partner is stored", async ({
  page,
}) => {
  await launchWithTeam(page, { name: "Dink Dynasty", sport: "Pickleball" });
  await openNewLog(page);
  for (const [place, set] of ["11–7", "8–11", "11–9"].entries()) {
    const [our, their] = set.split("–");
    await field(page, `Game ${place + 1}, our score`).fill(our);
    await field(page, `Game ${place + 1}, their score`).fill(their);
  }
  await field(page, "Partner").fill("Priya");
  await expect(radio(page, "Win")).toBeChecked();
  await logGame(page);
  await page.reload();
  await expect(text(page, /^Win$/)).toBeVisible();
  await expect(figure(page, "11–7, 8–11, 11–9")).toBeVisible();
  await expect(text(page, "Priya")).toBeVisible();
});

test("a log is saved despite a warning, edited, deleted and brought back", async ({ page }) => {
  await launchWithTeam(page);
  await openNewLog(page);
  await fillLog(page, { us: 2, them: 3, stats: { Goals: 3 } });
  await button(page, "Set Penalty minutes to 0").click();
  await checkbox(page, "Overtime").click();
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await button(page, "Save game").click();
  await expect(sheet(page)).toContainText("3 goals won't fit in your team's score of 2.");
  await button(page, "Save anyway").click();
  await expect(figure(page, "Penalty minutes: 0")).toBeVisible();
  await expect(figure(page, /^Assists/)).toBeHidden();
  await expect(text(page, "Hat trick")).toBeVisible();

  await button(page, "Edit log").click();
  await button(page, "More stats").click();
  await button(page, "Back").click();
  await button(page, "Edit log").click();
  await logGame(page, { us: 4 });
  await expect(text(page, /^Win.*overtime/i)).toBeVisible();

  await button(page, "Edit log").click();
  await button(page, "Delete log").click();
  await button(sheet(page), "Delete log").click();
  await expect(button(page, "Log game")).toBeVisible();
  await button(page, "Undo").click();
  await expect(figure(page, "Goals: 3")).toBeVisible();
});

test("a doubleheader is logged in a row, batting and pitching", async ({ page }) => {
  await launchWithTeam(page, { name: "Sandlot Saints", sport: "Softball" });
  await addGame(page, { date: "2027-01-06", time: "18:30" });
  await addGame(page, { date: "2027-01-06", time: "19:45" });
  await openWaitingLog(page);
  await checkbox(page, "Pitcher").click();
  await page.waitForURL(/\/log$/);
  const firstLogged = page.url().replace(/\/log$/, "");
  await fillLog(page, {
    stats: { "Hits as batter": 1, "Innings as pitcher": "5.2", "Strikeouts as pitcher": 4 },
  });
  await button(page, "Save and log next").click();
  await expect(text(page, "vs Otters · Wed, Jan 6 · Game 1")).toBeVisible();
  await expect(field(page, "Hits")).toHaveValue("");
  await expect(button(page, "Save and log next")).toBeHidden();
  await logGame(page);
  await expect(button(page, /^Log the game/)).toBeHidden();
  await page.goto(firstLogged);
  for (const name of ["Hits: 1", "Innings: 5.2", "Strikeouts: 4"])
    await expect(figure(page, name)).toBeVisible();
});

test("a photo is shrunk, kept with its game and found among all highlights", async ({ page }) => {
  await launchWithTeam(page);
  await openNewLog(page);
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Add photo").click();
  const buffer = createCanvas(3200, 2400).toBuffer("image/png");
  await (await chooser).setFiles({ name: "team.png", mimeType: "image/png", buffer });
  await button(page, "Remove photo").waitFor();
  await logGame(page, { highlight: "Top shelf" });
  await button(page, "Add highlight").click();
  await field(page, "Highlight").fill("Tacos afterwards");
  await button(page, "Save highlight").click();
  await expect(button(page, "Edit highlight: Tacos afterwards")).toBeVisible();

  await launch(page, { path: "/highlights" });
  await expect(button(page, /^Tacos afterwards, vs Otters/)).toBeVisible();
  await button(page, /^Photo, Top shelf, vs Otters/).click();
  const bytes = await sheet(page)
    .getByRole("img", { name: "Highlight photo" })
    .evaluate(async ({ src }) => [...new Uint8Array(await (await fetch(src)).arrayBuffer())]);
  expect(imageMeta(Uint8Array.from(bytes))).toMatchObject({ type: "jpg", width: 1600, height: 1200 });
  await button(page, "Open game").click();
  await expect(button(page, "View photo")).toBeVisible();
});

test("a custom sport is made on the way to a team, and logged like any other", async ({ page }) => {
  await launch(page);
  await button(page, "Add team").click();
  await field(page, "Team name").fill("Dodgers");
  await button(page, /^Sport: /).click();
  await button(page, "Custom sport").click();
  await field(page, "Sport name").fill("Dodgeball");
  for (const [name, kind] of [
    ["Catches", "Count"],
    ["Time alive", "Time"],
    ["Last one in", "Yes/no"],
  ]) {
    await button(page, "Add stat").click();
    await field(page, "Stat name").fill(name);
    await radio(page, kind).click();
  }
  await button(page, "Save sport").click();
  await expect(button(page, "Sport: Dodgeball")).toBeVisible();
  await button(page, "Save team").click();
  await openNewLog(page);
  await radio(page, "Yes").click();
  await logGame(page, { stats: { Catches: 4, "Time alive": 12, "Time alive, seconds": 5 } });
  for (const name of ["Catches: 4", "Time alive: 12:05", "Last one in: Yes"])
    await expect(figure(page, name)).toBeVisible();
  await button(page, "Back").click();
  await tab(page, "Settings").click();
  await button(page, /^Custom sports/).click();
  await expect(button(page, "Dodgeball, 3 stats")).toBeVisible();
});
