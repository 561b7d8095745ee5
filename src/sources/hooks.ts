import { createRequiredContext } from "@/lib/hooks";

export type SourceServices = object;

export const [SourceServicesProvider, useSourceServices] =
  createRequiredContext<SourceServices>("SourceServices");
