import axe from "axe-core";

import { expect, launch, test } from "./support/app";
import { TOUR, TOUR_START } from "./support/tour";

const DEVICES = {
  "a small phone in light": { viewport: { width: 320, height: 640 }, colorScheme: "light" },
  "a tablet in dark": { viewport: { width: 1180, height: 820 }, colorScheme: "dark" },
};

async function seriousFindings(page) {
  const { violations } = await page.evaluate(() =>
    globalThis.axe.run({ exclude: ["[aria-label='Open device panel']"] }, { resultTypes: ["violations"] }),
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const [device, options] of Object.entries(DEVICES)) {
  test.describe(`on ${device}, axe finds nothing serious`, () => {
    test.use(options);
    test.beforeEach(({ page }) => page.addInitScript(axe.source));

    test("on first run", async ({ page }) => {
      await launch(page);
      await page.getByText("No teams yet").waitFor();
      expect(await seriousFindings(page)).toEqual([]);
    });

    for (const [name, leg] of Object.entries(TOUR)) {
      test(`in ${name}`, async ({ page }) => {
        await launch(page, TOUR_START);
        await leg(page, async (screen) => expect.soft(await seriousFindings(page), screen).toEqual([]));
      });
    }
  });
}
