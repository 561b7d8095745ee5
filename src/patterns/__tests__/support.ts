import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { fromIsoWallTime, isoTime, type Moment, plusDays } from "@/lib/time";

import type { Reading } from "../read";

export const momentAt = (wallTime: string, zone = "America/New_York", locale = "en-US"): Moment => ({
  now: fromIsoWallTime(wallTime, zone),
  zone,
  locale,
  uses24Hours: false,
});

export const FRIDAY = momentAt("2027-01-08T10:00");

/** Like "2027-01-13 21:15 Otters @Rink 2 ~90". */
export const rowsOf = ({ games }: Reading) =>
  games.map(({ day, time, opponent, lengthMin, slot: { venue } }) =>
    [day, time !== null && isoTime(time), opponent, venue && `@${venue}`, lengthMin && `~${lengthMin}`]
      .filter(Boolean)
      .join(" "),
  );

/** "01-13 21:15 Otters *4/14; …" is four such games 14 days apart, from that day of 2027. The step is 7 unless given. */
function rowsLabelled(label: string) {
  const rows = label.split("; ").flatMap((run) => {
    const [, day, rest, count = "1", step = "7"] =
      /^(\d\d-\d\d) (.*?)(?: \*(\d+)(?:\/(\d+))?)?$/.exec(run) ?? [];
    return Array.from(
      { length: Number(count) },
      (_, index) => `${plusDays(`2027-${day}`, index * Number(step))} ${rest}`,
    );
  });
  return rows.sort();
}

/** The model-labelled phrases, as typed on `FRIDAY`. `rows` is null where the reader must ask. */
export function labelledPhrases() {
  const folder = join(__dirname, "phrases");
  return readdirSync(folder)
    .flatMap((file) => readFileSync(join(folder, file), "utf8").trim().split("\n"))
    .map((line) => {
      const [text = "", label = ""] = line.split(" => ");
      return { text: text.replaceAll("\\n", "\n"), rows: label === "ask" ? null : rowsLabelled(label) };
    });
}
