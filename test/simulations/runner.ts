import { parseArgs } from "node:util";

export type Counts = Record<string, number>;

type Outcome = {
  /** What the run exercised, so that a clean result can be told from an idle one. */
  activity: Counts;
  /** Every one of these must be 0. */
  faults: Counts;
  /** One line for each fault. */
  details?: string[];
};

/** The same seed gives the same outcome. */
export type Simulation = (seed: number) => Promise<Outcome>;

const DETAILS_PER_RUN = 3;
const DETAILS_SHOWN = 20;

function addTo(total: Counts, counts: Counts) {
  for (const [name, count] of Object.entries(counts)) total[name] = (total[name] ?? 0) + count;
}

/** Adds up the runs with seeds `seed`, `seed + 1` and so on. Each detail names the seed that repeats it. */
export async function simulate(simulation: Simulation, seed: number, runs: number) {
  const total: Required<Outcome> = { activity: {}, faults: {}, details: [] };
  for (let each = seed; each < seed + runs; each++) {
    const {
      activity,
      faults,
      details = [],
    } = await simulation(each).catch((cause) => {
      throw new Error(`The run with seed ${each} threw.`, { cause });
    });
    addTo(total.activity, activity);
    addTo(total.faults, faults);
    total.details.push(...details.slice(0, DETAILS_PER_RUN).map((detail) => `seed ${each}: ${detail}`));
  }
  return total;
}

const line = (counts: Counts) =>
  Object.entries(counts)
    .map(([name, count]) => `${name} ${count}`)
    .join(", ");

function readOptions() {
  const { values } = parseArgs({
    options: { seed: { type: "string", default: "1" }, runs: { type: "string", default: "100" } },
  });
  if (!/^\d+$/.test(values.seed) || !/^[1-9]\d*$/.test(values.runs)) {
    throw new Error("--seed takes a whole number, and --runs one from 1 up.");
  }
  return { seed: Number(values.seed), runs: Number(values.runs) };
}

/** Takes `--seed N --runs N`, prints the faults last, and exits non-zero unless there are none. */
export async function simulateFromCommandLine(simulation: Simulation) {
  // A run that waits forever empties the event loop, and must not pass for a clean one.
  process.exitCode = 1;
  let options;
  try {
    options = readOptions();
  } catch (error) {
    console.error((error as Error).message);
    return;
  }
  const { activity, faults, details } = await simulate(simulation, options.seed, options.runs);
  for (const detail of details.slice(0, DETAILS_SHOWN)) console.log(detail);
  console.log(line({ ...options, ...activity }));
  console.log(line(faults));
  if (Object.values(faults).every((count) => count === 0)) process.exitCode = 0;
}
