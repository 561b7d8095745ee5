import type { GlanceServices } from "@/glance";

export const glanceStandIns: GlanceServices = {};
