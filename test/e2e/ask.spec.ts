import {
  addGame,
  button,
  expect,
  field,
  gameLine,
  launch,
  launchWithTeam,
  tab,
  test,
  text,
} from "./support/app";
import { logGame, openWaitingLog } from "./support/logs";

async function ask(page, question) {
  await field(page, "Your question").fill(question);
  await field(page, "Your question").press("Enter");
}

test("a typed question gets its figure and games, and follows an edit to a game opened from it", async ({
  page,
}) => {
  await launchWithTeam(page);
  for (const [date, opponent, goals] of [
    ["2026-12-28", "Otters", 2],
    ["2026-12-30", "Hawks", 1],
  ]) {
    await addGame(page, { date, opponent });
    await openWaitingLog(page);
    await logGame(page, { us: 5, them: 3, stats: { Goals: goals } });
  }
  await tab(page, "Ask").click();
  await field(page, "Your question").pressSequentially("how many goals vs the oters");
  await button(page, "Get answer").click();

  await expect(text(page, "You have 2 goals vs Otters.")).toBeVisible();
  await expect(text(page, "1 game recorded · “oters” read as “otters”")).toBeVisible();
  await expect(page.getByLabel("Read as: Goals, vs Otters, Ice hockey · Skater")).toBeVisible();
  await expect(gameLine(page, "")).toHaveCount(1);

  await gameLine(page, "Otters").click();
  await button(page, "Edit log").click();
  await logGame(page, { stats: { Goals: 1 } });
  await button(page, "Back").click();
  await expect(text(page, "You have 1 goal vs Otters.")).toBeVisible();

  await ask(page, "and the Hawks?");
  await expect(text(page, "You have 1 goal vs Hawks.")).toBeVisible();
  await ask(page, "what about assists");
  await expect(text(page, /^Not recorded: assists/)).toBeVisible();
});

test("suggestions, offers and choices ask with one tap, and a comparison has a chart", async ({ page }) => {
  await launch(page, { path: "/ask", sample: true });
  await button(page, "What's my record with Priya?").click();
  await expect(text(page, /^Your record with Priya is \d+-\d+-0\.$/)).toBeVisible();
  await expect(field(page, "Your question")).toHaveValue("What's my record with Priya?");

  await ask(page, "will we beat the Otters on Wednesday");
  await expect(text(page, /can't predict/)).toBeVisible();
  await button(page, "What's our record vs Otters?").click();
  await expect(text(page, /^Your record vs Otters is/)).toBeVisible();

  await ask(page, "which game was my 10th");
  await button(page, "My 10th goal in ice hockey as skater").click();
  await expect(text(page, /^You reached 10 goals/)).toBeVisible();

  await ask(page, "goals this season vs last");
  await expect(page.getByRole("img", { name: /^Chart: Winter 2027 \d+, Fall 2026 \d+$/ })).toBeVisible();

  await button(page, "Clear question").click();
  await expect(button(page, "Longest win streak")).toBeVisible();
});

test("with no games it offers the first step, and with no on-device assistance its tab is gone", async ({
  page,
}) => {
  await launch(page, { path: "/ask" });
  await expect(text(page, "Log a game, then ask away")).toBeVisible();
  await expect(button(page, "Add team")).toBeVisible();

  await launch(page, { path: "/teams?assistance=off" });
  await expect(tab(page, "Stats")).toBeVisible();
  await expect(tab(page, "Ask")).toHaveCount(0);
});
