import { readFileSync } from "node:fs";

import type { Browser, Page } from "@playwright/test";
import { addDays, format, set } from "date-fns";

import { seededRandom } from "../../../dev/sample/random";

const TEAM = "Night Owls";

const OPPONENTS = [
  ...[
    "Otters",
    "Ice Hounds",
    "Puck Norris",
    "Mighty Drunks",
    "Riverside United",
    "Old Puckers II",
    "Area 51",
  ],
  ...["Blades of Glory", "O'Malley's Pub", "Iron Pigs", "Zamboni Drivers", "Jets", "Quick Sticks", "Team 11"],
];
const VENUES = ["Rink 1", "Rink 2", "Civic Arena", "Memorial Park East", "Field 7", "Twin Ponds"];
const TIMES = [1275, 1320, 1125, 1170, 1205, 670, 1390, 555];

export type Fixture = { start: Date; opponent: string; venue: string; home: boolean };

/** A season of weekly games that starts after the tests' Friday in January 2027. */
export function season(seed: number, count: number): Fixture[] {
  const { pick } = seededRandom(seed);
  return Array.from({ length: count }, (_, week) => ({
    start: set(addDays(new Date(2027, 0, 11), 7 * week + pick([0, 1, 2, 3, 4, 5, 6])), {
      minutes: pick(TIMES),
    }),
    opponent: pick(OPPONENTS),
    venue: pick(VENUES),
    home: pick([true, false]),
  }));
}

const each = (games: Fixture[], draw: (game: Fixture, when: (pattern: string) => string) => string) =>
  games.map((game) => draw(game, (pattern) => format(game.start, pattern))).join("");
const sides = ({ home, opponent }: Fixture) => (home ? [TEAM, opponent] : [opponent, TEAM]);
const versus = ({ home, opponent }: Fixture) => `${home ? "vs" : "@"} ${opponent}`;
const row = (cells: string[], tag = "td") =>
  `<tr>${cells.map((cell) => `<${tag}>${cell}</${tag}>`).join("")}</tr>`;
const date = (text: string) => `<time>${text}</time>`;
const icon = (shapes: string) =>
  `<svg width="15" height="15" viewBox="0 0 24 24" fill="none" stroke="currentColor" stroke-width="2" style="vertical-align:-2px;margin-right:4px">${shapes}</svg>`;
const PIN = icon(`<path d="M12 23 5 13a8 8 0 1 1 14 0z"/><circle cx="12" cy="9" r="3"/>`);
const CLOCK = icon(`<circle cx="12" cy="12" r="10"/><path d="M12 6v6l4 2"/>`);

/** The ways in which leagues show a schedule. Each marks its dates with `<time>`. */
export const LAYOUTS = {
  "ruled table": (games: Fixture[]) => `
    <style>td,th{border:1px solid var(--faint);padding:6px;font-size:13px} th{background:#14407a;color:#fff}</style>
    <table>${row(["Date", "Time", "Home", "Away", "Rink"], "th")}
    ${each(games, (game, when) => row([date(when("EEE, MMM d")), when("h:mm a"), ...sides(game), game.venue]))}</table>`,
  "striped table": (games: Fixture[]) => `
    <style>td,th{padding:10px 6px;font-size:14px;text-align:left;vertical-align:top} tr:nth-child(even){background:var(--card)} u{color:var(--accent)}</style>
    <table>${row(["DATE", "TIME", "OPPONENT", "LOCATION"], "th")}
    ${each(games, (game, when) => row([date(when("M/d/yy")), when("h:mmaaa"), `<u>${game.opponent}</u>`, game.venue]))}</table>`,
  "coloured table": (games: Fixture[]) => `
    <style>body{background:linear-gradient(160deg,var(--page),var(--wash))} td,th{padding:9px 4px;font-size:13px;text-align:center;color:var(--accent)} td:first-child{background:#b3261e;color:#fff;font-weight:700}</style>
    <table>${row(["Date", "Start", "Opponent", "Where"], "th")}
    ${each(games, (game, when) => row([date(when("MMM d")), when("h:mm a"), game.opponent, game.venue]))}</table>`,
  cards: (games: Fixture[]) => `
    <style>section{background:var(--card);border:1px solid #8884;border-radius:14px;padding:12px 14px;margin:12px 0;line-height:1.45} time{color:var(--accent);font-weight:600;font-size:13px}</style>
    ${each(games, (game, when) => `<section>${date(when("EEEE, MMMM d"))}<br><b>${versus(game)}</b><br><small>${CLOCK}${when("h:mm a")} &emsp;${PIN}${game.venue}</small></section>`)}`,
  "list with date tiles": (games: Fixture[]) => `
    <style>section{display:flex;gap:14px;align-items:center;padding:11px 0;border-bottom:1px solid #8884} time{width:46px;padding:5px 0;text-align:center;border-radius:9px;background:var(--card);font-size:11px} time b{display:block;font-size:21px} div{flex:1;line-height:1.35} em{font-style:normal;font-size:13px;background:#0b6e4f;color:#fff;border-radius:20px;padding:5px 10px}</style>
    ${each(games, (game, when) => `<section>${date(`${when("MMM").toUpperCase()}<b>${when("d")}</b>`)}<div><b>${versus(game)}</b><br><small>${game.venue}</small></div><em>${when("h:mm a")}</em><small>›</small></section>`)}`,
  "list under date headings": (games: Fixture[]) => `
    <style>time{display:block;background:var(--card);margin:0 -12px;padding:6px 12px;font-size:13px;font-weight:700} section{display:flex;gap:16px;padding:10px 0;font-size:15px;line-height:1.35} span{width:72px}</style>
    ${each(games, (game, when) => `${date(when("EEE MMM d, yyyy"))}<section><span>${when("h:mm a")}</span><div>${sides(game).join(" vs ")}<br><small>${game.venue}</small></div></section>`)}`,
};

export type Look = { dark?: boolean; font?: string; density?: number; scroll?: number; css?: string };

/** A typeface of our own, so that the pictures are the same on every machine. */
const FONTS = ["400Regular", "700Bold"]
  .map((style) => {
    const file = readFileSync(
      require.resolve(`@expo-google-fonts/open-sans/${style}/OpenSans_${style}.ttf`),
      "base64",
    );
    return `@font-face{font-family:League;font-weight:${parseInt(style)};src:url(data:font/ttf;base64,${file})}`;
  })
  .join("");
const LIGHT = "--page:#fff;--card:#f1f2f6;--ink:#16181d;--faint:#70757f;--accent:#0a58ca;--wash:#ffd9a0";
const DARK = "--page:#000;--card:#1c1c1e;--ink:#f2f2f2;--faint:#8e8e93;--accent:#5aa9ff;--wash:#3b1560";

export const leaguePage = (body: string, { dark, font = "League", css = "" }: Look = {}) => `<!doctype html>
  <style>${FONTS} :root{${dark ? DARK : LIGHT}} body{margin:0;padding:40px 12px;min-height:100vh;box-sizing:border-box;background:var(--page);color:var(--ink);font:16px ${font}} table{border-collapse:collapse;width:100%} small{color:var(--faint);font-size:13px}</style>
  <h2>Winter 2027 Schedule</h2>${body}<style>${css}</style>`;

const STATUS_BAR = `<header style="position:fixed;inset:0 0 auto;padding:14px 28px;background:var(--page);display:flex;justify-content:space-between"><b>9:41</b><i style="width:24px;height:11px;border-radius:3px;background:var(--ink)"></i></header>`;

async function show(page: Page, html: string) {
  await page.setContent(html);
  await page.evaluate("document.fonts.ready");
}

/** A phone's screenshot of a league's page. */
export async function screenshot(browser: Browser, body: string, look: Look = {}) {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: look.density ?? 3,
  });
  await show(page, leaguePage(body + STATUS_BAR, look));
  await page.evaluate((top) => scrollTo(0, top), look.scroll ?? 0);
  return page.screenshot().finally(() => page.close());
}

/** A printed sheet as a camera or a scanner sees it: askew, soft and unevenly lit. */
export async function photograph(browser: Browser, body: string, transform: string, look: Look = {}) {
  const page = await browser.newPage({ viewport: { width: 800, height: 1000 }, deviceScaleFactor: 2 });
  const css = `html{background:#6b5b4a;overflow:hidden} body{margin:50px;padding:40px;min-height:900px;transform:${transform};filter:blur(.45px);background:linear-gradient(115deg,#eee9dd,#a9a59c)} ${look.css ?? ""}`;
  await show(page, leaguePage(body, { ...look, css }));
  return page.screenshot({ type: "jpeg", quality: 70 }).finally(() => page.close());
}

export async function printedPdf(browser: Browser, html: string) {
  const page = await browser.newPage();
  await show(page, html);
  return page.pdf({ printBackground: true }).finally(() => page.close());
}

export const scannedPdf = (browser: Browser, pages: Buffer[]) =>
  printedPdf(
    browser,
    pages
      .map(
        (jpeg) =>
          `<img style="display:block;width:100%" src="data:image/jpeg;base64,${jpeg.toString("base64")}">`,
      )
      .join(""),
  );
