import { useEffect, useState } from "react";

import { MINUTE, type Moment, momentOf } from "@/lib/time";

import type { Services } from "./runtime";

/** Moves on at the start of each minute, and when the app comes to the front, perhaps in another zone. */
export function useTickingMoment({ clock, onForeground }: Pick<Services, "clock" | "onForeground">): Moment {
  const [moment, setMoment] = useState(() => momentOf(clock));
  useEffect(() => {
    const tick = (): void => setMoment(momentOf(clock));
    const timer = setTimeout(tick, MINUTE - (clock.now() % MINUTE));
    const stopListening = onForeground(tick);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [clock, onForeground, moment]);
  return moment;
}
