import { createRequiredContext } from "@/lib/hooks";

export type ScanServices = object;

export const [ScanServicesProvider, useScanServices] = createRequiredContext<ScanServices>("Scan services");
