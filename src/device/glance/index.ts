import type { Glance, GlanceServices } from "@/glance";

export const glanceServices: GlanceServices = {};

export function listenForGlance(
  _open: () => Promise<{ glance: Glance; refresh: () => Promise<void> }>,
): void {}
