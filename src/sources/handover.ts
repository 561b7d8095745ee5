import type { SourceInput } from "@/readers";

import { readAddress } from "./address";

/** What the player hands Laceup. An address is fetched only after they have confirmed it. */
export type Handover = SourceInput | { kind: "address"; address: string };

/** A browser shares a page as its address, sometimes after its title. Any other text is a pasted schedule. */
export function handoverOfText(text: string): Handover {
  const lines = text.trim().split("\n", 3);
  const lastWord = lines.at(-1)?.split(/\s/).at(-1) ?? "";
  const isLink = lines.length <= 2 && lastWord.includes("://") && readAddress(lastWord) !== null;
  return isLink ? { kind: "address", address: lastWord } : { kind: "text", text };
}
