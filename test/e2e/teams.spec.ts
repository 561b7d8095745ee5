import {
  addGame,
  button,
  expect,
  field,
  gameLine,
  inPanel,
  launch,
  launchWithTeam,
  pick,
  radio,
  sheet,
  tab,
  test,
  text,
} from "./support/app";

test("acceptance check 1: a fresh install offers Add team and Import, and no sign-in", async ({ page }) => {
  await launch(page, { notifications: "unasked" });
  await expect(text(page, "No teams yet")).toBeVisible();
  await expect(button(page, "Add team")).toBeVisible();
  await expect(button(page, "Import schedule")).toBeVisible();
  await expect(page.getByText(/sign.?in|log.?in|password/i)).toHaveCount(0);
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

async function openTeam(page) {
  await tab(page, "Teams").click();
  await button(page, /^Night Owls/).click();
}

test("a team's venue and game length apply to its new games", async ({ page }) => {
  await launchWithTeam(page);
  await openTeam(page);
  await button(page, "Edit team").click();
  await radio(page, "Goalie").click();
  await field(page, "Game length").fill("75");
  await button(page, /^Usual venue/).click();
  await field(page, "Venue name").fill("Riverside Arena");
  await field(page, "Map pin").fill("https://maps.apple.com/?ll=43.65,-79.38");
  await button(page, "Save venue").click();
  await button(page, "Save team").click();
  await expect(text(page, "Ice hockey · Goalie")).toBeVisible();

  await addGame(page);
  await gameLine(page, "Otters").click();
  await expect(text(page, "9:15 pm · 1 h 15 min")).toBeVisible();
  await button(page, "Directions").click();
  await expect(text(page, "geo:0,0?q=43.65,-79.38")).toBeVisible();
});

test("leaving a form with unsaved input asks first", async ({ page }) => {
  await launch(page);
  await button(page, "Add team").click();
  await field(page, "Team name").fill("Night Owls");
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await expect(field(page, "Team name")).toHaveValue("Night Owls");
  await button(page, "Back").click();
  await button(page, "Discard").click();
  await expect(text(page, "No teams yet")).toBeVisible();
});

test("a team gains a season, whose dates must be in order", async ({ page }) => {
  await launchWithTeam(page);
  await openTeam(page);
  await tab(page, "Seasons").click();
  await button(page, "New season").click();
  await pick(page, "Ends", "2027-02-01");
  await button(page, "Save season").click();
  await expect(text(page, "can't end before it starts")).toBeVisible();
  await pick(page, "Ends", "2027-05-31");
  await button(page, "Save season").click();
  await expect(text(page, "Mar 1 to May 31")).toBeVisible();
});

test("archiving hides a team's games, and deleting asks first and can be undone", async ({ page }) => {
  await launchWithTeam(page);
  await addGame(page);
  await openTeam(page);
  await button(page, "Edit team").click();
  await button(page, /^Archive team/).click();
  await expect(text(page, "Night Owls archived")).toBeVisible();
  await button(page, "Edit team").waitFor();
  await button(page, "Back").click();
  await tab(page, "Home").click();
  await expect(text(page, "No games coming up")).toBeVisible();

  await openTeam(page);
  await button(page, "Edit team").click();
  await button(page, "Delete team").click();
  await expect(text(sheet(page), "1 game, 0 logs and 0 photos")).toBeVisible();
  await button(sheet(page), "Delete team").click();
  await expect(text(page, /No teams yet|Night Owls deleted/)).toHaveCount(2);
  await button(page, "Undo").click();
  await expect(button(page, /^Night Owls/)).toBeVisible();
});

test("the appearance is kept after a reload, and the panel's reset empties the device", async ({ page }) => {
  await launch(page, { path: "/settings", sample: true });
  await radio(page, "Dark").click();
  await expect(radio(page, "Dark")).toBeChecked();
  await page.reload();
  await expect(page.getByRole("heading", { name: "Settings" })).toHaveCSS("color", "rgb(244, 247, 246)");
  await inPanel(page, "Device", async (panel) => {
    await button(panel, "Reset this device").click();
    await expect(text(page, "No teams yet")).toBeVisible();
  });
});
