import { z } from "zod";

import { id } from "./fields";

/** Has the id of a game, or of a team for all its games. Only the device named here writes the events. */
export const calendarLink = z.object({ id, on: z.boolean(), deviceId: id });
