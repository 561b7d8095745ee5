import { simulate } from "../runner";
import { reminderYear } from "./year";

test("nothing is missed, stale or doubled in ten random years", async () => {
  const { activity, faults, details } = await simulate(reminderYear, 1, 10);
  expect(details).toEqual([]);
  expect(faults).toEqual({ missed: 0, stale: 0, doubled: 0 });
  expect(Math.min(...Object.values(activity))).toBeGreaterThan(0);
});
