import type { ScanServices } from "@/scans/hooks";

export const scanServices: ScanServices = {};
