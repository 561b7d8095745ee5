import type { Page } from "@playwright/test";
import { format } from "date-fns";

import { button, choose, expect, launchWithTeam, test, text } from "./support/app";
import {
  type Fixture,
  LAYOUTS,
  leaguePage,
  photograph,
  printedPdf,
  scannedPdf,
  screenshot,
} from "./support/leaguePictures";
import { applyButton, applyReview, editRow, reviewRows, tickOf } from "./support/review";
import { choosePdf, choosePictures } from "./support/scans";
import { openImport } from "./support/sources";

const GAMES: Fixture[] = [
  { start: new Date(2027, 0, 13, 21, 15), opponent: "Otters", venue: "Rink 2", home: true },
  { start: new Date(2027, 0, 20, 22, 30), opponent: "Blue Herons", venue: "Civic Arena", home: false },
  { start: new Date(2027, 0, 27, 20, 0), opponent: "Riverside United", venue: "Rink 2", home: true },
  { start: new Date(2027, 1, 3, 19, 45), opponent: "Ice Hounds", venue: "Civic Arena", home: false },
];

const untilRead = (page: Page) => applyButton(page).waitFor({ timeout: 90_000 });

async function expectEveryGameTicked(page: Page) {
  await untilRead(page);
  await expect(reviewRows(page)).toHaveCount(GAMES.length);
  for (const { start, opponent, venue } of GAMES) {
    const row = reviewRows(page, `vs ${opponent}, ${format(start, "EEE, MMM d, h:mm aaa")}`);
    await expect(row).toContainText(venue);
    await expect(tickOf(row)).toBeChecked();
  }
}

test.beforeEach(async ({ page }) => {
  await launchWithTeam(page);
  await openImport(page);
});

test("acceptance check 3: a row with an unreadable date is flagged, and saved only after an edit", async ({
  page,
  browser,
}) => {
  const withSecondDateBlurred = (games: Fixture[]) =>
    screenshot(browser, LAYOUTS["ruled table"](games), { css: "tr:nth-child(3) time{filter:blur(3px)}" });
  await choosePictures(page, await withSecondDateBlurred(GAMES.slice(0, 3)));
  await untilRead(page);
  const unreadable = reviewRows(page, /^vs Blue Herons, no date/);
  await expect(unreadable).toContainText("The date couldn't be read");
  await expect(tickOf(unreadable)).not.toBeChecked();
  await applyReview(page, 2);
  await expect(text(page, /Riverside United/)).toBeVisible();
  await expect(text(page, /Blue Herons/)).toHaveCount(0);

  await openImport(page);
  await choosePictures(page, await withSecondDateBlurred(GAMES));
  await untilRead(page);
  await editRow(unreadable, { date: "2027-01-20" });
  await expect(tickOf(reviewRows(page, "vs Blue Herons, Wed, Jan 20, 10:30 pm"))).toBeChecked();
  await applyReview(page, 2);
  await expect(text(page, /Blue Herons/)).toBeVisible();
});

for (const layout of ["ruled table", "cards"] as const) {
  for (const dark of [false, true]) {
    test(`a ${dark ? "dark" : "light"} screenshot is read: ${layout}`, async ({ page, browser }) => {
      await choosePictures(page, await screenshot(browser, LAYOUTS[layout](GAMES), { dark }));
      await expectEveryGameTicked(page);
    });
  }
}

test("overlapping screenshots give each game once", async ({ page, browser }) => {
  const [body, css] = [LAYOUTS.cards(GAMES), "h2{margin-bottom:470px} body{padding-bottom:800px}"];
  await choosePictures(
    page,
    await screenshot(browser, body, { css }),
    await screenshot(browser, body, { css, scroll: 560 }),
  );
  await expectEveryGameTicked(page);
});

test("a PDF is read across a page break, by a reader that loads only then and fetches nothing", async ({
  page,
  browser,
}) => {
  const pdf = await printedPdf(
    browser,
    leaguePage(LAYOUTS["ruled table"](GAMES), {
      css: "table{width:340px} tr:nth-child(4){break-before:page}",
    }),
  );
  const requested: string[] = [];
  page.context().on("request", (request) => requested.push(request.url()));
  await choosePdf(page, pdf);
  await expectEveryGameTicked(page);
  const { origin } = new URL(page.url());
  expect(requested).toContain(`${origin}/scanner.js`);
  expect(requested.filter((url) => /^http/.test(url) && !url.startsWith(origin))).toEqual([]);
});

test("a crooked scan in a PDF is read", async ({ page, browser }) => {
  const scan = await photograph(browser, LAYOUTS["ruled table"](GAMES), "rotate(2deg)", {
    css: "td,th{font-size:17px}",
  });
  await choosePdf(page, await scannedPdf(browser, [scan]));
  await expectEveryGameTicked(page);
});

test("a long read shows its progress, and Cancel ends it", async ({ page, browser }) => {
  const picture = await screenshot(browser, LAYOUTS.cards(GAMES));
  const workers = page.workers().length;
  await choosePictures(page, ...Array<Buffer>(20).fill(picture));
  await expect(text(page, /^Reading picture \d+ of 20$/)).toBeVisible({ timeout: 60_000 });
  await button(page, "Cancel").click();
  await expect(button(page, /^Screenshots or photos/)).toBeVisible();
  await expect(text(page, "Couldn't read this schedule")).toHaveCount(0);
  await expect.poll(() => page.workers().length).toBe(workers);
});

test("a PDF that is too long or damaged, and a picture that is too large, are refused by name", async ({
  page,
  browser,
}) => {
  const long = await printedPdf(browser, `<p style="break-before:page">Week</p>`.repeat(51));
  await choosePdf(page, long);
  await expect(text(page, /limit of 50 pages/)).toBeVisible();

  await choosePdf(page, long.subarray(0, 300));
  await expect(text(page, /This PDF is damaged/)).toBeVisible();

  // A PNG states its width and height at these two offsets.
  const huge = await screenshot(browser, "");
  for (const offset of [16, 20]) huge.writeUInt32BE(9000, offset);
  await choose(button(page, /^Choose a file/), { name: "huge.png", content: huge });
  await expect(text(page, /limit of 64 megapixels/)).toBeVisible();
});
