import { MINUTE } from "@/lib/time";

/** Long enough for a tap's own work to finish first, and for a few quick taps to go together. */
const AFTER_CHANGE_MS = 1000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * MINUTE;
/** A tablet that is left open still hears of what was done on the phone. */
const IDLE_MS = MINUTE;

export type Schedule = {
  /** No timer runs before this, or after the function that it returns. */
  start: () => () => void;
  changed: () => void;
  passEnded: (succeeded: boolean) => void;
};

type Jobs = Record<"afterChange" | "pass", () => unknown>;

export function createSchedule(jobs: Jobs): Schedule {
  const timers = new Map<keyof Jobs, ReturnType<typeof setTimeout>>();
  let started = false;
  let failures = 0;

  function runIn(delay: number, job: keyof Jobs): void {
    if (!started) return;
    clearTimeout(timers.get(job));
    const run = (): void => {
      timers.delete(job);
      jobs[job]();
    };
    timers.set(job, setTimeout(run, delay));
  }

  return {
    start() {
      started = true;
      return () => {
        started = false;
        for (const timer of timers.values()) clearTimeout(timer);
        timers.clear();
      };
    },
    changed() {
      if (!timers.has("afterChange")) runIn(AFTER_CHANGE_MS, "afterChange");
    },
    passEnded(succeeded) {
      failures = succeeded ? 0 : failures + 1;
      runIn(succeeded ? IDLE_MS : Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS), "pass");
    },
  };
}
