import type { Page } from "@playwright/test";

import { button, choose, sheet } from "./app";

export const leagueSheet = (secondTime = "8:00 PM") => `Date,Time,Home,Away,Rink
1/13/2027,9:15 PM,Night Owls,Otters,Rink 2
1/13/2027,10:30 PM,Ice Cats,Blue Herons,Rink 2
1/20/2027,${secondTime},Ice Cats,Night Owls,Rink 1
1/27/2027,9:15 PM,Night Owls,Blue Herons,Rink 2
`;

/** From Home or a team's page. */
export async function openImport(page: Page) {
  await button(page, "Add games").click();
  await button(sheet(page), /^Import,/).click();
}

export async function importFile(page: Page, content: string, name = "winter.csv") {
  await openImport(page);
  await choose(button(page, /^Choose a file/), { name, content });
}
