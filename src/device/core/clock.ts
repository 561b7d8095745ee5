import { getCalendars, getLocales } from "expo-localization";

import { type Clock, isZone } from "@/lib/time";

export const clock: Clock = {
  now: () => Date.now(),
  // Hermes keeps the zone that it started in, so the system is asked. iOS's `Intl` refuses a few of its names.
  region() {
    const [{ timeZone, uses24hourClock }] = getCalendars();
    return {
      zone: timeZone && isZone(timeZone) ? timeZone : new Intl.DateTimeFormat().resolvedOptions().timeZone,
      locale: getLocales()[0].languageTag,
      uses24Hours: uses24hourClock ?? false,
    };
  },
};
