import { createRequiredContext } from "@/lib/hooks";

import type { Glance } from ".";

export const [GlanceProvider, useGlance] = createRequiredContext<Glance>("Glance");
