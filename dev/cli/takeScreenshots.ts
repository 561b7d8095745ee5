import { chromium } from "@playwright/test";

import { PALETTES } from "@/theme";

import { launch } from "../../test/e2e/support/app";
import { PHONE } from "../../test/e2e/support/phone";
import { TOUR, TOUR_START } from "../../test/e2e/support/tour";
import { chromiumOptions } from "./chromium";
import { serveBuild } from "./serveBuild";

const SCREENS = ["home", "typing", "stats", "celebration"];
const UNCLUTTERED = "[aria-label='Open device panel'], [role=status] { display: none !important }";

/** Redraws the README's picture from the production web build. */
async function main(): Promise<void> {
  const site = await serveBuild();
  process.env.LACEUP_URL = site.url;
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({ ...PHONE, reducedMotion: "reduce", deviceScaleFactor: 1.5 });
  const shots = new Map<string, string>();
  await launch(page, TOUR_START);
  for (const leg of Object.values(TOUR)) {
    await leg(page, async (name) => {
      if (!SCREENS.includes(name)) return;
      await page.waitForTimeout(500);
      shots.set(name, (await page.screenshot({ style: UNCLUTTERED })).toString("base64"));
    });
  }

  const phones = SCREENS.map(
    (name) => `<img width="390" style="border-radius: 32px" src="data:image/png;base64,${shots.get(name)}">`,
  );
  const sheet = await browser.newPage({ deviceScaleFactor: 1.5 });
  await sheet.setContent(
    `<main style="display: inline-flex; gap: 24px; padding: 24px; background: ${PALETTES.light.line}">${phones.join("")}</main>`,
  );
  await sheet.locator("main").screenshot({ path: "docs/screens.png" });
  await browser.close();
  site.close();
}

void main();
