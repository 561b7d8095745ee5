import type { Locator, Page } from "@playwright/test";

import { button, expect, inPanel } from "./app";

type List = "Pending" | "Delivered";

const itemsOf = (panel: Locator, name: List) => panel.getByRole("list", { name }).getByRole("listitem");

/**
 * Waits until a list of the device panel has this many notifications, or exactly these. Each reads like
 * "Wed, Jan 13, 7:15 pm" + title + body. Pending has the soonest first, and Delivered the latest.
 */
export const expectNotifications = (page: Page, list: List, expected: number | (string | RegExp)[]) =>
  inPanel(page, "Notifications", async (panel) => {
    if (typeof expected === "number") return expect(itemsOf(panel, list)).toHaveCount(expected);
    await expect(itemsOf(panel, list)).toContainText(expected);
    await expect(itemsOf(panel, list)).toHaveCount(expected.length);
  });

export const pressNotification = (
  page: Page,
  saying: string,
  what: "Open" | "In" | "Out" | "Directions" = "Open",
) =>
  inPanel(page, "Notifications", (panel) =>
    button(itemsOf(panel, "Delivered").filter({ hasText: saying }), what).click(),
  );
