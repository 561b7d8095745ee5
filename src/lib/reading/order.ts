import { cached } from "../memo";
import type { DateOrder } from "./dates";

/** How a locale writes a date in figures. */
export const dateOrderOf = cached((locale: string): DateOrder => {
  const options = { month: "numeric", day: "numeric", timeZone: "UTC", numberingSystem: "latn" } as const;
  const written = new Intl.DateTimeFormat(locale, options).format(Date.UTC(2000, 10, 22));
  return written.indexOf("22") < written.indexOf("11") ? "dayFirst" : "monthFirst";
});
