import { readFileSync } from "node:fs";

import papa from "papaparse";

import { button, choose, expect, launch, nextGame, sheet, tab, test, text } from "./support/app";

async function exported(page, kind) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(page, `Export ${kind}`).click(),
  ]);
  return readFileSync(await download.path(), "utf8");
}

test("acceptance check 11: Export gives JSON and CSV files with every game, and the JSON restores", async ({
  page,
  browser,
}) => {
  await launch(page, { path: "/settings", sample: 60 });
  await button(page, /^Export,/).click();
  const json = await exported(page, "JSON");
  expect(JSON.parse(json).records.game).toHaveLength(60);
  expect(papa.parse(await exported(page, "CSV"), { header: true }).data).toHaveLength(60);

  const wiped = await browser.newPage();
  await launch(wiped);
  await button(wiped, "Settings").click();
  await choose(button(wiped, /^Restore,/), { name: "notes.txt", content: "milk, tape" });
  await expect(text(wiped, "That isn't a Laceup backup")).toBeVisible();
  await choose(button(wiped, /^Restore,/), { name: "backup.json", content: json });
  await expect(text(sheet(wiped), /4 teams, .* 60 games/).first()).toBeVisible();
  await button(wiped, "Restore").click();
  await tab(wiped, "Home").click();
  await expect(nextGame(wiped)).toContainText(/Night Owls.*Otters/);
  await wiped.close();
});
