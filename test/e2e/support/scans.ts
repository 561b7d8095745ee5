import type { Page } from "@playwright/test";

import { button, choose } from "./app";

/** Both start on the Import screen. */
export const choosePictures = (page: Page, ...pictures: Buffer[]) =>
  choose(
    button(page, /^Screenshots or photos/),
    ...pictures.map((content, index) => ({ name: `IMG_${index + 1}.png`, content, mimeType: "image/png" })),
  );

export const choosePdf = (page: Page, content: Buffer) =>
  choose(button(page, /^Choose a file/), { name: "schedule.pdf", content });
