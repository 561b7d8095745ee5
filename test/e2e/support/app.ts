import { expect, type Locator, type Page, test as base } from "@playwright/test";

export { expect };

/** Every test also fails if the app throws, or writes an error or a warning to the console. */
export const test = base.extend<{ allowedInConsole: RegExp | null; cleanConsole: void }>({
  allowedInConsole: [null, { option: true }],
  cleanConsole: [
    async ({ page, allowedInConsole }, run) => {
      const complaints: string[] = [];
      page.on("pageerror", (error) => complaints.push(error.message));
      page.on("console", (message) => {
        if (["error", "warning"].includes(message.type())) complaints.push(message.text());
      });
      await run();
      // A development build has notes of its own, on reduced motion and on props that our libraries use.
      expect(
        complaints.filter(
          (text) => !/deprecated\. Use|Reduced motion/.test(text) && !allowedInConsole?.test(text),
        ),
      ).toEqual([]);
    },
    { auto: true },
  ],
});

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole("button", { name, exact: true });
export const radio = (scope: Scope, name: string | RegExp) => scope.getByRole("radio", { name, exact: true });
export const tab = (scope: Scope, name: string) => scope.getByRole("tab", { name, exact: true });
export const field = (scope: Scope, name: string) => scope.getByRole("textbox", { name, exact: true });
export const text = (scope: Scope, words: string | RegExp) =>
  scope.getByText(words).filter({ visible: true });
export const nextGame = (page: Page) =>
  page.getByRole("region", { name: "Next game" }).getByRole("button").first();
/** A game in a list, which is named like "Wed 13 vs Otters 9:15 pm · Night Owls In". */
export const gameLine = (scope: Scope, afterVs: string) =>
  button(scope, new RegExp(`^(\\w+ \\d+ )?vs ${afterVs}`));
export const sheet = (page: Page) => page.getByRole("dialog").last();

type Launch = {
  path?: string;
  now?: string;
  /** True for the sample player, or a number of games. */
  sample?: boolean | number;
  notifications?: "unasked" | "granted" | "denied";
};

/** Starts the app on a Friday morning, with notifications allowed. */
export async function launch(
  page: Page,
  { path = "/", now = "2027-01-08T10:00", sample, notifications = "granted" }: Launch = {},
) {
  const address = new URL(path, process.env.LACEUP_URL);
  address.searchParams.set("now", now);
  address.searchParams.set("notifications", notifications);
  if (sample) address.searchParams.set("sample", sample === true ? "" : String(sample));
  await page.goto(address.href);
  await button(page, "Open device panel").waitFor();
}

export async function inPanel(page: Page, name: string, act: (panel: Locator) => Promise<unknown>) {
  await button(page, "Open device panel").click();
  const panel = page.getByRole("complementary", { name: "Device panel" });
  await tab(panel, name).click();
  await act(panel);
  if (await panel.isVisible()) await button(panel, "Close device panel").click();
}

export const setClock = (page: Page, wallTime: string) =>
  inPanel(page, "Device", (panel) => panel.getByLabel("Device clock").fill(wallTime));

/** Sets a date field to `2027-01-13` or a time field to `21:15`. */
export async function pick(page: Page, label: string, value: string) {
  await button(page, new RegExp(`^${label}: `)).click();
  await page.getByLabel(/^Pick a/).fill(value);
  await button(sheet(page), "Done").click();
}

/** Fills in and saves the team form that is open. */
export async function saveTeam(page: Page, name = "Night Owls", sport = "Ice hockey") {
  await field(page, "Team name").fill(name);
  await button(page, /^Sport: /).click();
  await radio(page, sport).click();
  await button(page, "Save team").click();
  await button(page, "Save team").waitFor({ state: "hidden" });
}

/** From a fresh install to Home with one team. */
export async function launchWithTeam(
  page: Page,
  { name, sport, ...options }: Launch & { name?: string; sport?: string } = {},
) {
  await launch(page, options);
  await button(page, "Add team").click();
  await saveTeam(page, name, sport);
}

/** From Home, with one team. */
export async function addGame(page: Page, { opponent = "Otters", date = "2027-01-13", time = "21:15" } = {}) {
  await button(page, "Add games").click();
  await button(sheet(page), /^Add game,/).click();
  await field(page, "Opponent").fill(opponent);
  await pick(page, "Date", date);
  await pick(page, "Time", time);
  await button(page, "Save game").click();
  await button(page, "Save game").waitFor({ state: "hidden" });
}

/** Taps something that opens the file or photo picker, and picks these. */
export async function choose(
  opener: Locator,
  ...files: { name: string; content: string | Buffer; mimeType?: string }[]
) {
  const [chooser] = await Promise.all([opener.page().waitForEvent("filechooser"), opener.click()]);
  await chooser.setFiles(
    files.map(({ name, content, mimeType = "application/octet-stream" }) => ({
      name,
      mimeType,
      buffer: Buffer.from(content),
    })),
  );
}
