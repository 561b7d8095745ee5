import {
  addGame,
  button,
  expect,
  field,
  inPanel,
  launch,
  launchWithTeam,
  nextGame,
  radio,
  setClock,
  sheet,
  tab,
  test,
  text,
} from "./support/app";
import { expectNotifications, pressNotification } from "./support/reminders";

const REMINDER = /Wed, Jan 13, 7:15 pm.*Night Owls vs Otters.*Wed, Jan 13 at 9:15 pm/;
const NUDGE = /Wed, Jan 13, 10:45 pm.*How did it go against Otters\?/;

const flip = (scope, name: string) => scope.getByRole("switch", { name }).click();
const flipOnDevice = (page, name: string) => inPanel(page, "Notifications", (panel) => flip(panel, name));

async function launchWithGame(page, options = {}) {
  await launchWithTeam(page, options);
  await addGame(page);
}

async function openReminders(page) {
  await tab(page, "Settings").click();
  await button(page, /^Reminders,/).click();
}

test("acceptance check 5: an hour after a game ends, its nudge was delivered at the nudge delay", async ({
  page,
}) => {
  await launchWithGame(page);
  await expectNotifications(page, "Pending", [REMINDER, NUDGE]);
  await setClock(page, "2027-01-13T23:15");
  await expectNotifications(page, "Delivered", [NUDGE]);
  await pressNotification(page, "How did it go");
  await expect(page.getByRole("heading", { name: "Log game" })).toBeVisible();
});

test("Out cancels both and In brings them back, and the game says which", async ({ page }) => {
  await launchWithGame(page);
  await nextGame(page).click();
  await expect(text(page, "Wed, 7:15 pm")).toBeVisible();
  await radio(page, "Out").click();
  await expect(text(page, "You're Out for this game")).toBeVisible();
  await expectNotifications(page, "Pending", 0);
  await radio(page, "In").click();
  await expectNotifications(page, "Pending", [REMINDER, NUDGE]);
  await page.reload();
  await expectNotifications(page, "Pending", [REMINDER, NUDGE]);
});

test("Out on the reminder is saved and cancels the nudge", async ({ page }) => {
  await launchWithGame(page);
  await expectNotifications(page, "Pending", 2);
  await setClock(page, "2027-01-13T19:20");
  await pressNotification(page, "Night Owls vs Otters", "Out");
  await expect(radio(page, "Out")).toBeChecked();
  await expectNotifications(page, "Pending", 0);
});

test("Directions opens the game and the map app from a cold start", async ({ page }) => {
  await launch(page, { sample: true, now: "2027-01-13T18:15" });
  await flipOnDevice(page, "Cold start");
  await setClock(page, "2027-01-13T19:20");
  await pressNotification(page, "Night Owls vs Otters", "Directions");
  await expect(text(page, /opens its map app at geo:/)).toBeVisible();
  await expect(page.getByRole("heading", { name: "vs Otters", exact: true })).toBeVisible();
  await button(page, "Back").click();
  await expect(nextGame(page)).toBeVisible();
});

test("a press opens its game over another, which is still there on the way back", async ({ page }) => {
  const heading = (name: string) => page.getByRole("heading", { name, exact: true });
  await launchWithGame(page);
  await addGame(page, { opponent: "Hawks", time: "20:00" });
  await nextGame(page).click();
  await setClock(page, "2027-01-13T19:20");
  await pressNotification(page, "Game 2");
  await expect(heading("vs Otters")).toBeVisible();
  await button(page, "Back").click();
  await expect(heading("vs Hawks")).toBeVisible();
});

test("permission is asked for once the first game is saved", async ({ page }) => {
  await launchWithGame(page, { notifications: "unasked" });
  await button(sheet(page), "Turn on reminders").click();
  await expectNotifications(page, "Pending", [REMINDER, NUDGE]);
});

test("after a denial nothing is armed, and Settings leads to the system settings", async ({ page }) => {
  await launchWithGame(page, { notifications: "denied" });
  await button(sheet(page), "Turn on reminders").click();
  await expectNotifications(page, "Pending", 0);
  await page.reload();
  await tab(page, "Settings").click();
  await button(page, "Open system settings").click();
  await radio(page.getByRole("radiogroup", { name: "Notifications permission" }), "Granted").click();
  await button(page, "Close device panel").click();
  await expect(text(page, "Laceup can't send notifications")).toBeHidden();
  await expectNotifications(page, "Pending", [REMINDER, NUDGE]);
});

test("a blocked channel and inexact alarms each have a banner that leads to the cure", async ({ page }) => {
  await launchWithGame(page);
  await tab(page, "Settings").click();
  for (const [setting, cure] of [
    ["Log nudges channel", "Unblock log nudges"],
    ["Exact alarms", "Allow exact alarms"],
  ]) {
    await flipOnDevice(page, setting);
    await button(page, cure).click();
    await flip(page, setting);
    await button(page, "Close device panel").click();
    await expect(button(page, cure)).toBeHidden();
  }
  await expectNotifications(page, "Pending", [REMINDER, NUDGE]);
});

test("the Reminders screen changes the timing, sends a test and silences the device", async ({ page }) => {
  await launchWithGame(page);
  await openReminders(page);
  await expect(text(page, "All set through Jan 13")).toBeVisible();
  await radio(page, "1 day").click();
  await radio(page, "Other").last().click();
  await field(page, "Days").fill("8");
  await expect(text(page, "Keep it to 7 days or less")).toBeVisible();
  await field(page, "Days").fill("");
  await field(page, "Minutes").fill("120");
  await button(page, "Save 2 h").click();
  await expect(button(page, "Tue, 9:15 pm, Night Owls vs Otters on Wed at 9:15 pm")).toBeVisible();
  await expectNotifications(page, "Pending", ["Tue, Jan 12, 9:15 pm", "Thu, Jan 14, 12:15 am"]);

  await button(page, "Send a test reminder").click();
  await expectNotifications(page, "Delivered", ["Test reminder"]);
  await flip(page, "Remind me on this device");
  await expectNotifications(page, "Pending", 0);
});
