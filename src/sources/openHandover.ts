import { PlayerError } from "@/lib/errors";
import { type OpenedSource, openSource, type Scanner, type Watch } from "@/readers";

import { NOT_AN_ADDRESS, readAddress } from "./address";
import { fetchPage } from "./fetchPage";
import type { Handover } from "./handover";

export async function openHandover(
  handover: Handover,
  options: Required<Watch> & { scanner: Scanner | null },
): Promise<OpenedSource> {
  if (handover.kind !== "address") return openSource(handover, options);
  const address = readAddress(handover.address);
  if (!address) throw new PlayerError(NOT_AN_ADDRESS);
  options.onProgress({ fraction: 0, label: `Fetching from ${address.host}` });
  return openSource(
    { kind: "page", address: address.url, ...(await fetchPage(address, options.signal)) },
    options,
  );
}
