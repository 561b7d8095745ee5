import type { Proposal } from "@/imports";
import type { Moment } from "@/lib/time";
import { NOTHING_KNOWN, proposeSchedule } from "@/patterns";

export const readTyped = (text: string, moment: Moment, team: string | null): Proposal =>
  proposeSchedule(text, moment, { ...NOTHING_KNOWN, team });
