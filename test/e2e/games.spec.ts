import {
  addGame,
  button,
  expect,
  field,
  launch,
  launchWithTeam,
  nextGame,
  pick,
  radio,
  setClock,
  sheet,
  test,
  text,
} from "./support/app";

test("a game is added, edited, cancelled, restored and deleted by hand", async ({ page }) => {
  await launchWithTeam(page);
  await addGame(page);
  await radio(page, "In").click();
  await expect(nextGame(page)).toHaveAccessibleName(/9:15 pm · Wed, Jan 13 Night Owls Otters/);
  await nextGame(page).click();
  await button(page, "Edit game").click();
  await pick(page, "Time", "22:30");
  await button(page, "Save game").click();
  await expect(text(page, "10:30 pm · 1 h")).toBeVisible();

  await button(page, /^Cancel game/).click();
  await button(page, "Restore game").click();
  await expect(radio(page, "In")).toBeChecked();
  await button(page, "Delete game").click();
  await button(sheet(page), "Delete game").click();
  await expect(text(page, "No games coming up")).toBeVisible();
});

test("notes written on a game show on the next game's card, as text", async ({ page }) => {
  await launchWithTeam(page);
  await addGame(page);
  await nextGame(page).click();
  await button(page, /^Notes/).click();
  await field(page, "Notes").fill("<b>Dark</b> jerseys");
  await button(page, "Save notes").click();
  await button(page, "Back").click();
  await expect(text(page, "<b>Dark</b> jerseys")).toBeVisible();
});

test("a game in progress can be called over, and then waits to be logged", async ({ page }) => {
  await launchWithTeam(page);
  await addGame(page);
  await setClock(page, "2027-01-13T21:55");
  await button(page, "Game's over").click();
  await expect(button(page, "Log the game against Otters, Today")).toBeVisible();
  await setClock(page, "2027-01-29T10:00");
  await button(page, /^1 older game/).click();
  await expect(button(page, /^Log the game against Otters/)).toBeVisible();
});

test("a venue with only a name asks once for its address", async ({ page }) => {
  await launch(page, { sample: true, path: "/upcoming" });
  await button(page, /Sandlot Saints/)
    .first()
    .click();
  await button(page, "Directions").click();
  await field(page, "Address").fill("5 Park Lane");
  await button(page, "Save and get directions").click();
  await expect(text(page, "geo:0,0?q=5%20Park%20Lane")).toBeVisible();
  await button(page, "Directions").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a link to a game that has gone says so and leads back", async ({ page }) => {
  await launch(page, { path: "/games/no-such-game" });
  await expect(text(page, "This game is gone")).toBeVisible();
  await button(page, "Go back").click();
  await expect(text(page, "No teams yet")).toBeVisible();
});
