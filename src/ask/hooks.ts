import { createRequiredContext } from "@/lib/hooks";

export type AskServices = { hasOnDeviceAssistance: boolean };

export const [AskServicesProvider, useAskServices] = createRequiredContext<AskServices>("AskServices");
