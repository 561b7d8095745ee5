import { z } from "zod";

import { type Core, timingMinutes } from "@/records";

const TIMING = { type: "timing", id: "reminders" };

const timing = z.object({ reminderLeadMin: timingMinutes, logNudgeMin: timingMinutes });

/** Keeps the reminder lead and the nudge delay level with a record that stands for them, and syncs as any other. */
export async function mirrorTiming({ records, settings }: Core): Promise<void> {
  const [stored] = await records.versions([TIMING]);
  const { reminderLeadMin, logNudgeMin, timingUpdatedAt: updatedAt } = settings.store.getState();
  if (updatedAt > (stored?.updatedAt ?? 0)) {
    const data = { ...stored?.data, reminderLeadMin, logNudgeMin };
    await records.merge([{ ...TIMING, updatedAt, data }], false);
    return;
  }
  const { data } = timing.safeParse(stored?.data);
  if (!stored || !data) return;
  const same = data.reminderLeadMin === reminderLeadMin && data.logNudgeMin === logNudgeMin;
  if (!same || stored.updatedAt > updatedAt)
    await settings.change({ ...data, timingUpdatedAt: stored.updatedAt });
}
