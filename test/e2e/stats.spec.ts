import { readFileSync } from "node:fs";

import {
  addGame,
  button,
  expect,
  gameLine,
  launch,
  launchWithTeam,
  radio,
  sheet,
  tab,
  test,
  text,
} from "./support/app";
import { logGame, openWaitingLog } from "./support/logs";

/** From Home, adds a game on this day of December and logs it. */
async function play(page, date, log, opponent = "Otters") {
  await addGame(page, { date: `2026-12-${date}`, opponent });
  await openWaitingLog(page);
  await logGame(page, log);
}

/** Shares the card that is open, and reads the picture: its name, its size and the colour along its top. */
async function sharedPicture(page) {
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Share").click()]);
  const picture = await page.evaluate(
    async (bytes) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const pixel = new OffscreenCanvas(1, 1).getContext("2d");
      pixel.drawImage(image, -10, -3);
      return { height: image.height, top: [...pixel.getImageData(0, 0, 1, 1).data] };
    },
    [...readFileSync(await download.path())],
  );
  await button(page, "Done").click();
  return { name: download.suggestedFilename(), ...picture };
}

function expectOwlsCard({ height, top }) {
  expect(height).toBeGreaterThanOrEqual(360);
  [0x24, 0x56, 0xc7].forEach((channel, index) => expect(Math.abs(top[index] - channel)).toBeLessThan(25));
}

test("acceptance check 6: a blank stat stays out of its average, and totals say how many games were recorded", async ({
  page,
}) => {
  await launchWithTeam(page);
  await tab(page, "Stats").click();
  await expect(text(page, "No stats yet")).toBeVisible();
  await tab(page, "Home").click();
  await play(page, 28, { stats: { Goals: 3, Assists: 1 } });
  await play(page, 29, { stats: { Goals: 2 } }, "Hawks");

  await tab(page, "Stats").click();
  await expect(button(page, "Goals, 5, 2.50 a game, 2 games recorded")).toContainText("2 games recorded");
  await radio(page, "Assists").click();
  await expect(button(page, /^Assists by game: .*: 1, .*: not recorded$/)).toBeVisible();
  await button(page, "Assists, 1, 1.00 a game, 1 game recorded").click();
  await expect(gameLine(page, "")).toHaveText([/Otters/]);
  await radio(page, "Not recorded (1)").click();
  await expect(gameLine(page, "")).toHaveText([/Hawks/]);
});

test("acceptance check 8: the tenth career goal brings a milestone sheet, once", async ({ page }) => {
  await launchWithTeam(page);
  await play(page, 28, { stats: { Goals: 9 } });
  await play(page, 29, { us: 5, them: 3, stats: { Goals: 1 } });
  const celebration = page.getByRole("dialog", { name: "10 career goals" });
  await expect(celebration).toContainText("Night Owls 5–3 Otters");
  const picture = await sharedPicture(page);
  expect(picture.name).toBe("laceup-10-career-goals.png");
  expectOwlsCard(picture);

  await launch(page, { path: "/stats" });
  await button(page, /^Goals, 10,/).click();
  await gameLine(page, "Otters").first().click();
  await button(page, "Edit log").click();
  await logGame(page, { stats: { Goals: 0, "Penalty minutes": 10 } });
  await expect(sheet(page)).toContainText("Career total");
  await button(page, "Done").click();

  // The assists bring a sheet of their own, which shows that the goal has been looked at and left out.
  await button(page, "Edit log").click();
  await logGame(page, { us: 12, stats: { Goals: 1, Assists: 10 } });
  await expect(sheet(page)).toContainText("10 career assists");
  await expect(sheet(page)).not.toContainText("career goals");
});

test("acceptance check 12: two wins and a loss against an opponent show as 2-1-0", async ({ page }) => {
  await launchWithTeam(page);
  await play(page, 28, { us: 4, them: 2 });
  await play(page, 29, { us: 1, them: 3 }, "the otters");
  await play(page, 30, { us: 6, them: 0 });
  await addGame(page);
  await expect(text(page, "2-1-0 against them")).toBeVisible();

  await tab(page, "Stats").click();
  await tab(page, "Opponents").click();
  await expect(button(page, /^Otters /)).toContainText("2-1-0");
  await button(page, /^Otters /).click();
  await expect(gameLine(page, "")).toHaveText([/W 6–0/, /L 1–3/, /W 4–2/]);
});

test("a season and its best game are shared as pictures in the team's colour, without notes", async ({
  page,
}) => {
  await launchWithTeam(page);
  await play(page, 28, { us: 5, them: 3, stats: { Goals: 3, Assists: 1 }, highlight: "Broke my stick" });
  await play(page, 29, { us: 0, them: 2, stats: { Goals: 0, Assists: 0 } }, "Hawks");
  await tab(page, "Stats").click();
  await radio(page, "Season").click();
  await button(page, /^Winter 2027 .*1-1-0/).click();
  await expect(text(page, "Broke my stick")).toBeVisible();

  await button(page, "Share season").click();
  await expect(sheet(page)).toContainText("1-1-0");
  await expect(sheet(page)).not.toContainText("stick");
  expectOwlsCard(await sharedPicture(page));

  await gameLine(page, "Otters.*3 goals, 1 assist").click();
  await button(page, "Share game").click();
  await expect(sheet(page)).toContainText("Hat trick");
  await expect(sheet(page)).not.toContainText("stick");
  expectOwlsCard(await sharedPicture(page));
});

test("the overview of all sports leads to each career, its seasons and the games behind a streak", async ({
  page,
}) => {
  await launch(page, { path: "/stats", sample: true });
  await button(page, /^Sport: /).click();
  await radio(page, /^All sports/).click();
  await button(page, /^Pickleball · Doubles/).click();
  await expect(page.getByRole("heading", { name: "Partners" })).toBeVisible();

  await radio(page, "Season").click();
  await button(page, "Earlier season").click();
  await expect(button(page, "Season: Fall 2026 · Dink Dynasty")).toBeVisible();
  await tab(page, "Records").click();
  const streak = button(page, /^Win streak/);
  const [wins] = /\d+$/.exec(await streak.innerText());
  await streak.click();
  await expect(page.getByRole("img", { name: `Record: ${wins}-0-0` })).toBeVisible();
});
