import type { Formats } from "@/lib/time";

import type { Limit, Period } from "./pattern";
import { wordsForCount } from "./words";

export const limitLabel = (limit: Limit, formats: Formats): string =>
  limit.unit === "until" ? `Until ${formats.day(limit.day, "short")}` : wordsForCount(limit);

export const periodLabel = ({ from, to }: Period, formats: Formats): string =>
  from === to ? formats.day(from, "short") : `${formats.day(from, "short")} to ${formats.day(to, "short")}`;
