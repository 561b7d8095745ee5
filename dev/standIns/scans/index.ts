import type { ScanServices } from "@/scans/hooks";

import { device } from "../device";

/** The reader is the real one. The device panel can take it away. */
export const scanStandIns: ScanServices = {
  get canScan() {
    return device.getState().assistance;
  },
};
