import { readKey, type SyncKey } from "@/sync";

/** A key that anyone can read here. It dates from 1970, so it wins over any that a device has made. */
export const TEST_KEY = readKey(
  "laceup1qqqqqqqqqp6x2um5f3skxet4wqs8getnwss8gmmtv4hzcgrwda6zqcfqwdjkxun9wshycctrv46hqgr5v4ehggrnv43hyet59ssxkmn0wahzqar0ypskcmqdx0w77",
) as SyncKey;
