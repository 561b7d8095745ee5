import type { Proposal } from "@/imports";
import { PlayerError } from "@/lib/errors";
import type { Moment } from "@/lib/time";

export async function readFile(_path: string, _moment: Moment, _teamName: string | null): Promise<Proposal> {
  throw new PlayerError("Couldn't read this schedule");
}
