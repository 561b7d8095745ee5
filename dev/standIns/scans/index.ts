import type { ScanServices } from "@/scans/hooks";

export const scanStandIns: ScanServices = {};
