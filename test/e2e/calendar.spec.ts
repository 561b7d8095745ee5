import {
  addGame,
  button,
  expect,
  gameLine,
  inPanel,
  launchWithTeam,
  nextGame,
  radio,
  tab,
  test,
  text,
} from "./support/app";
import { applyReview, reviewRows } from "./support/review";
import { importFile, leagueSheet } from "./support/sources";

const toggle = (page, name) => page.getByRole("switch", { name });

test("acceptance check 4: a re-import with one time moved shows old and new, and moves the calendar event", async ({
  page,
}) => {
  await launchWithTeam(page);
  await importFile(page, leagueSheet("8:00 PM"));
  await applyReview(page, 3);
  await tab(page, "Teams").click();
  await button(page, /^Night Owls/).click();
  await toggle(page, "Add all games").click();
  await radio(page, /^Personal/).click();
  await inPanel(page, "Calendar", (panel) =>
    expect(text(panel, "Wed, Jan 20, 8:00 pm · Personal")).toBeVisible(),
  );

  await importFile(page, leagueSheet("10:30 PM"));
  await expect(reviewRows(page)).toHaveText([/Ice Cats.*8:00 pm.*10:30 pm/]);
  await applyReview(page, 1);
  await expect(gameLine(page, "Ice Cats.*Changed")).toBeVisible();
  await inPanel(page, "Calendar", async (panel) => {
    await expect(text(panel, "Wed, Jan 20, 10:30 pm · Personal")).toBeVisible();
    await expect(text(panel, "3 events")).toBeVisible();
  });

  await gameLine(page, "Ice Cats").click();
  await expect(text(page, "It was 8:00 pm")).toBeVisible();
  await button(page, "Back").click();
  await expect(gameLine(page, "Ice Cats.*Night Owls$")).toBeVisible();
});

test("with calendar access denied, the switch is disabled, says why and leads to the system settings", async ({
  page,
}) => {
  const permission = page.getByRole("radiogroup", { name: "Calendar permission" });
  await launchWithTeam(page);
  await addGame(page);
  await inPanel(page, "Device", () => radio(permission, "Denied").click());
  await nextGame(page).click();
  await expect(toggle(page, "Add to calendar")).toBeDisabled();
  await expect(text(page, "isn't allowed to use your calendar")).toBeVisible();
  await button(page, "Allow in system settings").click();
  await radio(permission, "Granted").click();
  await button(page, "Close device panel").click();
  await toggle(page, "Add to calendar").click();
  await radio(page, /^Family/).click();
  await expect(text(page, "Kept up to date in Family")).toBeVisible();
});
