import type { SourceServices } from "@/sources/hooks";

export const sourceStandIns: SourceServices = {};
