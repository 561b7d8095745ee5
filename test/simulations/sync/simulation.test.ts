import { simulate } from "../runner";
import { NO_FAULTS } from "./checks";
import { syncSimulation } from "./simulation";

test("three devices end with the same records and every latest edit, whatever goes wrong on the way", async () => {
  const { activity, faults, details } = await simulate(syncSimulation, 1, 20);
  expect({ faults, details }).toEqual({ faults: NO_FAULTS, details: [] });
  expect(Object.values(activity)).not.toContain(0);
});

test("a seed repeats its run", async () => {
  expect(await syncSimulation(7)).toEqual(await syncSimulation(7));
});
