import { type Draft, type Records, stableId, type Tables } from "@/records";

import { type Achievement, achievementsOfSport } from "./derive";

/** The same on every device, and whichever game the logs come to credit it to. */
const idOf = ({ series, value }: Achievement): string => stableId("achievement", series, value);

/** The highest achievement of each series. */
const standing = (tables: Tables, sportIds: Iterable<string>): Map<string, Achievement> =>
  new Map([...sportIds].flatMap((id) => achievementsOfSport(tables, id)).map((one) => [one.series, one]));

function sportsLogged(before: Tables, after: Tables): Set<string> {
  const sportIds = new Set<string>();
  for (const log of after.log.values()) {
    if (before.log.get(log.id) === log) continue;
    const team = after.team.get(after.game.get(log.id)?.teamId ?? "");
    if (team) sportIds.add(team.sportId);
  }
  return sportIds;
}

/**
 * What the logs written between two states call for: the new top of each series that rose, unless it has been
 * shown. So a season's import skips the steps on its way, and a correction downwards brings nothing.
 */
function newlyAchieved(before: Tables, after: Tables): Achievement[] {
  const sportIds = sportsLogged(before, after);
  const earlier = standing(before, sportIds);
  const rose = ({ series, value }: Achievement): boolean => value > (earlier.get(series)?.value ?? 0);
  // A change to an earlier game can turn an old best into a record, which is no news.
  const isOldRecord = ({ kind, logged: { log } }: Achievement): boolean =>
    kind === "record" && before.log.get(log.id) === log;
  return [...standing(after, sportIds).values()].filter(
    (one) => rose(one) && !isOldRecord(one) && !after.seenAchievement.has(idOf(one)),
  );
}

function markSeen(draft: Draft, achievements: Iterable<Achievement>): void {
  for (const achievement of achievements) draft.put("seenAchievement", { id: idOf(achievement) });
}

/** Leaves nothing to celebrate in the logs that earlier commands wrote. */
export function markAllCelebrated(draft: Draft): void {
  const sportIds = new Set([...draft.tables.team.values()].map(({ sportId }) => sportId));
  markSeen(draft, standing(draft.tables, sportIds).values());
}

/** One list for a sheet that is still open when more is achieved. The quiet ones come last. */
export const together = (shown: readonly Achievement[], more: readonly Achievement[]): Achievement[] =>
  [...new Map([...shown, ...more].map((one) => [one.series, one])).values()].sort(
    (a, b) => Number(a.quiet) - Number(b.quiet),
  );

/** Long enough for the screen after a save to slide in before any of this work starts. */
const AFTER_SAVE_MS = 400;

/**
 * Reports what each save or import on this device achieved. Logs that arrive by sync or from a backup had their
 * moment where they were written. Returns a way to stop.
 */
export function watchAchievements(records: Records, onAchieved: (all: Achievement[]) => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function look(before: Tables): void {
    timer = undefined;
    const achieved = newlyAchieved(before, records.store.getState());
    if (achieved.length === 0) return;
    onAchieved(achieved);
    // Without the marks, only a log that is taken back and entered again could show these twice.
    records.commit((draft) => markSeen(draft, achieved)).catch(() => undefined);
  }

  const stopListening = records.onCommit((before, after) => {
    if (before.log !== after.log) timer ??= setTimeout(() => look(before), AFTER_SAVE_MS);
  });
  return () => {
    stopListening();
    clearTimeout(timer);
  };
}
