import type { GlanceServices } from "@/glance";

import { shared } from "./native";

export const glanceStandIns: GlanceServices = {
  glanceStore: {
    // A phone answers from another thread, so a pass never holds up the frame of the tap that caused it.
    readInbox: () => new Promise((resolve) => setTimeout(() => resolve(shared.getState().inbox), 30)),
    readSnapshot: async () => shared.getState().snapshot,
    writeSnapshot: async (snapshot) => shared.setState({ snapshot }),
  },
};
