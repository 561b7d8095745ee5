import { parseArgs } from "node:util";

import { z } from "zod";

import { type Answer, ask } from "@/ask";
import { acceptAll } from "@/imports";
import { PlayerError } from "@/lib/errors";
import { dotted, listOf, nameKey } from "@/lib/text";
import { isZone, momentOf } from "@/lib/time";
import { BUILT_IN_SPORTS } from "@/sports";

import { testCore } from "../../test/support/device";
import { addTeam } from "../../test/support/records";
import { readFile } from "./read/file";

const USAGE = `Imports a game log, and prints one line of answer for each question.
  npm run -s ask -- --sport SPORT [--role ROLE] [--team NAME] [--now 2027-01-08T10:00] [--zone America/New_York]
                    --log FILE "question" ["question" ...]`;

const optionsSchema = z.object({
  sport: z.string("Name the sport"),
  role: z.string().optional(),
  team: z.string().optional(),
  now: z.iso.datetime({ local: true, precision: -1, error: "Write it like 2027-01-08T10:00" }).optional(),
  zone: z.string().refine(isZone, "Name an IANA zone, such as America/New_York").optional(),
  log: z.array(z.string(), "Name the game log"),
  questions: z.array(z.string()).min(1, "Ask at least one question"),
});

type Named = { id: string; name: string; aliases: readonly string[] };

function choose<Item extends Named>(what: string, wanted: string, items: readonly Item[]): Item {
  const fits = (names: readonly string[]): boolean => names.map(nameKey).includes(nameKey(wanted));
  const item = items.find(({ id, name }) => fits([id, name])) ?? items.find(({ aliases }) => fits(aliases));
  if (item) return item;
  throw new PlayerError(
    `There is no ${what} “${wanted}”. Choose ${listOf(
      items.map(({ id }) => id),
      "or",
    )}.`,
  );
}

function lineOf({ kind, sentence, notes, offers = [] }: Answer): string {
  const instead =
    kind !== "answer" && offers.length > 0 && `Try: ${offers.map((offer) => `“${offer}”`).join(", ")}`;
  return [sentence, notes.length > 0 && `(${dotted(...notes)})`, instead]
    .filter(Boolean)
    .join(" ")
    .replace(/\s+/g, " ");
}

async function main(): Promise<void> {
  const option = { type: "string" } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      sport: option,
      role: option,
      team: option,
      now: option,
      zone: option,
      log: { ...option, multiple: true },
    },
  });
  const options = optionsSchema.parse({ ...values, questions: positionals });
  const sport = choose("sport", options.sport, BUILT_IN_SPORTS);
  const role = options.role ? choose("role", options.role, sport.roles).id : null;

  const { core, clock, tables } = await testCore({
    zone: options.zone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  clock.set(options.now ?? Date.now());
  const moment = momentOf(clock);
  const team = await addTeam(core, { name: options.team ?? "your team", sportId: sport.id, role });
  for (const path of options.log)
    await acceptAll(core, team, await readFile(path, moment, options.team ?? null));

  let thread: readonly string[] = [];
  for (const question of options.questions) {
    const answer = ask(tables(), moment, question, thread);
    console.log(lineOf(answer));
    thread = answer.thread;
  }
}

main().catch((error: unknown) => {
  if (error instanceof z.ZodError) console.error(`${z.prettifyError(error)}\n\n${USAGE}`);
  else console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
