import { once } from "node:events";
import { createServer } from "node:http";

import {
  button,
  choose,
  expect,
  field,
  launch,
  launchWithTeam,
  nextGame,
  radio,
  saveTeam,
  tab,
  test,
  text,
} from "./support/app";
import { applyReview, reviewRows } from "./support/review";
import { importFile, leagueSheet, openImport } from "./support/sources";

async function share(page, words) {
  const dataTransfer = await page.evaluateHandle((shared) => {
    const transfer = new DataTransfer();
    transfer.setData("text/plain", shared);
    return transfer;
  }, words);
  await page.dispatchEvent("body", "drop", { dataTransfer });
}

test("importing with no team makes one on the way", async ({ page }) => {
  await launch(page);
  await button(page, "Import schedule").click();
  await choose(button(page, /^Choose a file/), { name: "winter.csv", content: leagueSheet() });
  await saveTeam(page);
  await applyReview(page, 3);
  await expect(nextGame(page)).toContainText(/Night Owls.*Otters.*Rink 2/);
});

test("a pasted table asks whose games they are when the player has several teams", async ({ page }) => {
  await launch(page, { sample: true });
  await openImport(page);
  await button(page, /^Paste a table/).click();
  await field(page, "Schedule").fill("Mar 10, 2027\t9:15 pm\tvs Loons\nMar 17, 2027\t8:00 pm\tvs Geese");
  await button(page, "Read schedule").click();
  await radio(page, /^Night Owls/).click();
  await expect(reviewRows(page, /^vs (Loons|Geese)/)).toHaveCount(2);
});

test("a shared link is fetched only after the player confirms, and its scripts never run", async ({
  page,
}) => {
  const requests = [];
  const rows = leagueSheet().replace(/.+/g, (line) => `<tr><td>${line.replaceAll(",", "<td>")}`);
  const site = createServer((request, response) => {
    requests.push(request.url);
    response.writeHead(200, { "access-control-allow-origin": "*", "content-type": "text/html" });
    response.end(`<html><script src="/script.js"></script><img src="/pixel.gif"><table>${rows}</table>`);
  });
  await once(site.listen(0, "127.0.0.1"), "listening");
  await launchWithTeam(page);
  await share(page, `Winter schedule http://127.0.0.1:${site.address().port}/schedule`);
  await button(page, "Fetch from 127.0.0.1").waitFor();
  expect(requests).toEqual([]);
  await button(page, "Fetch from 127.0.0.1").click();
  await applyReview(page, 3);
  expect(requests).toEqual(["/schedule"]);
  site.close().closeAllConnections();
});

test("a file with no schedule in it says so and offers manual entry", async ({ page }) => {
  await launchWithTeam(page);
  await importFile(page, "Name,Number\nSam,9\n", "roster.csv");
  await expect(text(page, "Couldn't read this schedule")).toBeVisible();
  await button(page, "Add a game by hand").click();
  await expect(field(page, "Opponent")).toBeVisible();
});

test("without on-device assistance, Ask is hidden, pictures say so and files still import", async ({
  page,
}) => {
  await launchWithTeam(page, { path: "/?assistance=off" });
  await expect(tab(page, "Stats")).toBeVisible();
  await expect(tab(page, "Ask")).toHaveCount(0);
  await openImport(page);
  await expect(text(page, "This device can't read pictures")).toBeVisible();
  await choose(button(page, /^Choose a file/), { name: "winter.csv", content: leagueSheet() });
  await applyReview(page, 3);
});
