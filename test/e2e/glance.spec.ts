import {
  addGame,
  button,
  expect,
  inPanel,
  launch,
  launchWithTeam,
  radio,
  setClock,
  test,
  text,
} from "./support/app";
import { expectNotifications } from "./support/reminders";

const BOTH = [/7:15 pm.*Night Owls vs Otters/, /10:45 pm.*How did it go against Otters\?/];

const widget = (panel, size = "Medium") => panel.getByRole("group", { name: `${size} widget` });
const toggle = (panel, name: string) => panel.getByRole("switch", { name });
const tapWidget = (page, label: string) =>
  inPanel(page, "Widget", (panel) => radio(widget(panel), label).click());
const closeApp = (page) => inPanel(page, "Widget", (panel) => toggle(panel, "App closed").click());

/** Taps something in the Widget tab that starts the app afresh. */
async function startApp(page, opener = (panel) => button(panel, "Start the app")) {
  await inPanel(page, "Widget", (panel) => Promise.all([page.waitForEvent("load"), opener(panel).click()]));
  await button(page, "Open device panel").waitFor();
}

async function launchWithGame(page) {
  await launchWithTeam(page);
  await addGame(page);
  await expectNotifications(page, "Pending", BOTH);
}

test("acceptance check 9: Out on the widget updates the open app and cancels the reminder", async ({
  page,
}) => {
  await launchWithGame(page);
  await tapWidget(page, "Out");
  await expect(radio(page, "Out")).toBeChecked();
  await expectNotifications(page, "Pending", 0);

  await radio(page, "In").click();
  await inPanel(page, "Widget", (panel) => expect(radio(widget(panel, "Small"), "In")).toBeChecked());
  await expectNotifications(page, "Pending", BOTH);
});

test("acceptance check 9: with the app closed, Out cancels the reminder at once and In restores it", async ({
  page,
}) => {
  await launchWithGame(page);
  await closeApp(page);
  await tapWidget(page, "Out");
  await expectNotifications(page, "Pending", 0);
  await inPanel(page, "Widget", async (panel) => {
    await expect(radio(widget(panel), "Out")).toBeChecked();
    await expect(text(panel, "1 choice waiting")).toBeVisible();
  });
  await expect(radio(page, "Out")).not.toBeChecked();
  await startApp(page);
  await expect(radio(page, "Out")).toBeChecked();
  await expectNotifications(page, "Pending", 0);

  await closeApp(page);
  await tapWidget(page, "In");
  await expectNotifications(page, "Pending", BOTH);
  await startApp(page);
  await expect(radio(page, "In")).toBeChecked();
  await expectNotifications(page, "Pending", BOTH);
  await inPanel(page, "Widget", (panel) => expect(text(panel, "0 choices waiting")).toBeVisible());
});

test("the control switches the game, and the voice answers with the team and time", async ({ page }) => {
  const fixture = "Night Owls versus Otters on Wednesday, January 13 at 9:15 pm.";
  await launchWithGame(page);
  await inPanel(page, "Widget", async (panel) => {
    await button(panel, "Next game").click();
    await expect(panel.getByRole("status")).toHaveText(`Your next game is ${fixture}`);
    await toggle(panel, "Next game control").click();
  });
  await expect(radio(page, "In")).toBeChecked();
  await inPanel(page, "Widget", async (panel) => {
    await button(panel, "I'm out").click();
    await expect(panel.getByRole("status")).toHaveText(`You're out for ${fixture}`);
    await expect(toggle(panel, "Next game control")).toContainText("Out · Wed, Jan 13, 9:15 pm");
  });
  await expect(radio(page, "Out")).toBeChecked();
});

test("the widget moves on as each game ends, and says when none is left", async ({ page }) => {
  await launchWithGame(page);
  await addGame(page, { opponent: "Hawks", date: "2027-01-20" });
  for (const [now, shown] of [
    ["2027-01-13T22:00", "Otters"],
    ["2027-01-13T22:16", "Hawks"],
    ["2027-01-21T08:00", "No games coming up"],
  ]) {
    await setClock(page, now);
    await inPanel(page, "Widget", (panel) => expect(widget(panel)).toContainText(shown));
  }
});

test("the widget's link opens its game, and a link can't answer for the player", async ({ page }) => {
  await launchWithGame(page);
  await startApp(page, (panel) => widget(panel).getByRole("link"));
  await expect(page).toHaveURL(/\/games\//);
  await launch(page, { path: `${new URL(page.url()).pathname}?value=out&availability=out` });
  await expect(text(page, "Wed, 7:15 pm")).toBeVisible();
  await expectNotifications(page, "Pending", BOTH);
  await expect(radio(page, "Out")).not.toBeChecked();
});
