import { readFileSync } from "node:fs";

import {
  addGame,
  button,
  choose,
  expect,
  field,
  inPanel,
  launch,
  launchWithTeam,
  nextGame,
  pick,
  radio,
  tab,
  text,
} from "./support/app";
import { logGame, openWaitingLog } from "./support/logs";
import {
  linkCodeOf,
  linkDevices,
  onSyncScreen,
  setAirplaneMode,
  syncingWith,
  syncNow,
  test,
} from "./support/sync";

test("acceptance check 10: a game logged in airplane mode reaches the second device", async ({
  page,
  tablet,
  server,
}) => {
  await launchWithTeam(page, syncingWith(server.url));
  await launch(tablet, syncingWith(server.url));
  await linkDevices(page, tablet);

  await setAirplaneMode(page, true);
  await addGame(page, { date: "2027-01-06" });
  await openWaitingLog(page);
  await choose(button(page, "Add photo"), {
    name: "goal.png",
    content: readFileSync("assets/icon.png"),
    mimeType: "image/png",
  });
  await button(page, "Change photo").waitFor();
  await logGame(page, { us: 5, them: 3, highlight: "Top corner" });
  await tab(page, "Settings").click();
  await expect(button(page, "Sync, Sync pending · 4 changes")).toBeVisible();
  await page.reload();
  await expect(button(page, "Sync, Sync pending · 4 changes")).toBeVisible();

  await setAirplaneMode(page, false);
  await expect(button(page, "Sync, Synced just now")).toBeVisible();
  await tablet.reload();
  await tab(tablet, "Teams").click();
  await button(tablet, /^Night Owls/).click();
  await tab(tablet, "Past").click();
  await button(tablet, /vs Otters.*5–3/).click();
  await expect(text(tablet, "Top corner")).toBeVisible();
  await expect(tablet.getByRole("img", { name: "Highlight photo" })).toBeVisible();
  expect(await server.database.dump()).not.toMatch(/Night Owls|Otters|Top corner|JFIF\0/);
});

test("a link says what it will share, and merges both devices only once the player agrees", async ({
  page,
  tablet,
  server,
}) => {
  await launchWithTeam(tablet, { ...syncingWith(server.url), name: "Dink Dynasty", sport: "Pickleball" });
  await launchWithTeam(page, syncingWith(server.url));
  const path = `/link/${(await linkCodeOf(tablet)).replace(/\s/g, "")}`;

  await launch(page, { path });
  await expect(text(page, "1 team and 0 games, with every log, note and photo")).toBeVisible();
  await button(page, "Not now").click();
  await syncNow(page);
  await tab(page, "Teams").click();
  await expect(button(page, /^(Night Owls|Dink Dynasty)/)).toHaveCount(1);

  await launch(page, { path });
  await button(page, "Link and merge").click();
  await button(page, "Sync now").waitFor();
  await button(page, "Back").click();
  for (const device of [page, tablet]) {
    await syncNow(device);
    await tab(device, "Teams").click();
    await expect(button(device, /^(Night Owls|Dink Dynasty)/)).toHaveCount(2);
  }
});

test("a game that arrives moved to inside its lead time gets one notice at once", async ({
  page,
  tablet,
  server,
}) => {
  await launchWithTeam(tablet, syncingWith(server.url));
  await addGame(tablet, { date: "2027-01-08" });
  await launch(page, syncingWith(server.url));
  await linkDevices(tablet, page);

  await nextGame(tablet).click();
  await button(tablet, "Edit game").click();
  await pick(tablet, "Time", "11:00");
  await button(tablet, "Save game").click();
  await button(tablet, "Save game").waitFor({ state: "hidden" });
  await button(tablet, "Back").click();
  for (const device of [tablet, page, page]) await syncNow(device);
  await inPanel(page, "Notifications", (panel) =>
    expect(text(panel, "Moved: Night Owls vs Otters")).toHaveCount(1),
  );
});

test.describe("when the server refuses", () => {
  test.use({ allowedInConsole: /status of 410/ });

  test("an erased cloud copy turns sync off on the other device, which keeps its data", async ({
    page,
    tablet,
    server,
  }) => {
    await launchWithTeam(tablet, syncingWith(server.url));
    await launch(page, syncingWith(server.url));
    await linkDevices(tablet, page);
    await onSyncScreen(tablet, async () => {
      await button(tablet, "Erase cloud copy").click();
      await button(tablet, "Erase it").click();
      await expect(tablet.getByRole("switch", { name: "Sync this device" })).not.toBeChecked();
    });
    await launch(page, { path: "/sync" });
    await expect(page.getByRole("status").filter({ hasText: "Cloud copy erased" })).toBeVisible();
    await button(page, "Back").click();
    await tab(page, "Teams").click();
    await expect(button(page, /^Night Owls/)).toBeVisible();
  });

  test("a 401 leaves changes pending, and they go by themselves once it stops", async ({ page }) => {
    await launchWithTeam(page, syncingWith("stand-in"));
    await syncNow(page);
    await inPanel(page, "Sync", (panel) => radio(panel, "401").click());
    await addGame(page);
    await tab(page, "Settings").click();
    await expect(button(page, "Sync, Sync pending · 1 change")).toBeVisible();
    await inPanel(page, "Sync", (panel) => radio(panel, "As usual").click());
    await expect(button(page, "Sync, Synced just now")).toBeVisible({ timeout: 60_000 });
  });
});

test("a broken link or code is explained", async ({ page }) => {
  await launch(page, syncingWith("stand-in", "/link/laceup1cutshort"));
  await expect(text(page, "That link doesn't work")).toBeVisible();
  await button(page, "Open Sync").click();
  await button(page, /^Enter a code/).click();
  await field(page, "Code").fill("laceup1cutshort");
  await button(page, "Continue").click();
  await expect(text(page, "That code is incomplete or has a typo")).toBeVisible();
});

test("a build with no server says so", async ({ page }) => {
  await launch(page, syncingWith("none"));
  await onSyncScreen(page, () => expect(text(page, "This build of Laceup has no sync server")).toBeVisible());
});
