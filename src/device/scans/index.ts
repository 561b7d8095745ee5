import { requireOptionalNativeModule } from "expo";

import type { ScanServices } from "@/scans/hooks";

export const scanServices: ScanServices = {
  canScan: requireOptionalNativeModule("ExpoDomWebViewModule") !== null,
};
