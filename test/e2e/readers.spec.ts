import { workbookOf } from "../../src/readers/__tests__/workbooks";
import { button, choose, expect, launchWithTeam, nextGame, test } from "./support/app";
import { applyReview } from "./support/review";
import { openImport } from "./support/sources";

const CALENDAR = `BEGIN:VCALENDAR
BEGIN:VEVENT
DTSTART;TZID=Eastern Standard Time:20270113T211500
RRULE:FREQ=WEEKLY;COUNT=3
SUMMARY:Night Owls vs Otters
LOCATION:Rink 2
END:VEVENT
END:VCALENDAR`;

// Their libraries are loaded on first use, which only the bundled app can show to work.
for (const [name, content] of [
  ["winter.xlsx", Buffer.from(workbookOf("xlsx"))],
  ["winter.ics", CALENDAR],
] as const) {
  test(`${name} is read in the app`, async ({ page }) => {
    await launchWithTeam(page);
    await openImport(page);
    await choose(button(page, /^Choose a file/), { name, content });
    await applyReview(page, 3);
    await expect(nextGame(page)).toContainText(/Night Owls.*Otters.*Rink 2/);
  });
}
