import { createRequiredContext } from "@/lib/hooks";
import type { Scanner } from "@/readers";

import { hostedScanner } from "./jobs";

export type ScanServices = {
  /** Whether this device can run the PDF and picture reader. */
  canScan: boolean;
};

const [ScanServicesProvider, useScanServices] = createRequiredContext<ScanServices>("Scan services");

export { ScanServicesProvider };

/** The PDF and picture reader, or null where it is unavailable. Nothing of it loads until it is asked to read. */
export const useScanner = (): Scanner | null => (useScanServices().canScan ? hostedScanner : null);
