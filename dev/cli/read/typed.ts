import type { Proposal } from "@/imports";
import { PlayerError } from "@/lib/errors";
import type { Moment } from "@/lib/time";

export function readTyped(_text: string, _moment: Moment, _teamName: string | null): Proposal {
  throw new PlayerError("Couldn't read this schedule");
}
