import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import sniffEncoding from "html-encoding-sniffer";

import { PlayerError } from "@/lib/errors";

/** The text in the encoding that its server or the file itself declares, and otherwise in UTF-8. */
export function decoded(bytes: Uint8Array, charset: string | undefined): string {
  const encoding = sniffEncoding(bytes, { transportLayerEncodingLabel: charset, defaultEncoding: "UTF-8" });
  try {
    return legacyHookDecode(bytes, encoding);
  } catch (cause) {
    throw new PlayerError(`Laceup can't read text saved as ${encoding}. Copy the schedule and paste it.`, {
      cause,
    });
  }
}
