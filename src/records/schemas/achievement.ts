import { z } from "zod";

import { id } from "./fields";

/** Has the stable id of an achievement that was shown. The achievements themselves are derived from the logs. */
export const seenAchievement = z.object({ id });
