import { readFileSync } from "node:fs";

import { chromium } from "@playwright/test";

import { PALETTES } from "@/theme";

import { chromiumOptions } from "./chromium";

const { band, "gold-fill": gold } = PALETTES.dark;
const font = readFileSync(
  require.resolve("@expo-google-fonts/pacifico/400Regular/Pacifico_400Regular.ttf"),
  "base64",
);
const stripes = `repeating-linear-gradient(45deg, ${gold}24 0 9px, transparent 9px 90px), ${band}`;

const PICTURES = [
  { name: "icon", background: stripes, text: "L", size: 680 },
  { name: "icon-background", background: stripes, text: "", size: 0 },
  { name: "icon-foreground", background: "none", text: "L", size: 440 },
  { name: "splash", background: "none", text: "Laceup", size: 280 },
];

/** Draws the app icon and the splash picture into assets/. */
async function main(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const { name, background, text, size } of PICTURES) {
    await page.setContent(`
      <style>@font-face { font-family: Script; src: url(data:font/ttf;base64,${font}) }</style>
      <div style="position: fixed; inset: 0; display: grid; place-content: center;
                  background: ${background}; color: ${gold}; font: ${size}px/1 Script">${text}</div>`);
    await page.evaluate("document.fonts.ready");
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: background === "none" });
  }
  await browser.close();
}

void main();
