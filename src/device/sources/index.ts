import type { SourceServices } from "@/sources/hooks";

export const sourceServices: SourceServices = {};
