import { expect, launch, radio, tab } from "./support/app";
import { applyReview } from "./support/review";
import { choosePictures } from "./support/scans";
import { openImport } from "./support/sources";
import { syncingWith, syncNow, test } from "./support/sync";
import { TOUR, TOUR_START } from "./support/tour";

test("a full walk, with OCR and sync, sends requests only to the app's own origin and the sync server", async ({
  page,
  context,
  tablet,
  server,
}) => {
  test.slow();
  const origins = new Set();
  context.on(
    "request",
    (request) => request.url().startsWith("data:") || origins.add(new URL(request.url()).origin),
  );
  await launch(page, { ...TOUR_START, ...syncingWith(server.url) });
  for (const leg of Object.values(TOUR)) await leg(page, async () => undefined);

  await tablet.setContent(
    `<p style="font: 28px/2 sans-serif">March 10, 2027 9:15 PM vs Loons<br>March 17, 2027 8:00 PM vs Geese</p>`,
  );
  await tab(page, "Home").click();
  await openImport(page);
  await choosePictures(page, await tablet.screenshot());
  await radio(page, /^Night Owls/).click({ timeout: 90_000 });
  await applyReview(page);
  await syncNow(page);

  expect(origins).toEqual(new Set([new URL(page.url()).origin, server.url]));
});
