import { z } from "zod";

import type { HighlightEntry } from "@/highlights";
import { type GameLog, type GameResult, schemas, type Team } from "@/records";
import { enteredStats, formatStat, parseStat, rolesOf, type Sport, type Stat } from "@/sports";

import { hasPartner, statGroups } from "./entry";
import { deriveResult, isForfeit } from "./result";

const { shape } = schemas.log;

const score = z
  .string()
  .transform((text) => (text.trim() === "" ? null : (parseStat({ type: "count" }, text) ?? NaN)))
  .pipe(shape.ourScore.unwrap());

const setRow = z.object({ our: score, their: score }).superRefine(({ our, their }, context) => {
  if ((our === null) !== (their === null))
    context.addIssue({
      code: "custom",
      path: [our === null ? "our" : "their"],
      message: "Enter both scores",
    });
});

const scoreline = z.object({
  ourScore: score,
  theirScore: score,
  sets: z
    .array(setRow)
    .transform((rows) =>
      rows.flatMap(({ our, their }) => (our === null || their === null ? [] : { our, their })),
    ),
});

const fields = scoreline.extend({
  /** The result that the player chose in place of the derived one. */
  override: shape.result.unwrap(),
  decidedIn: shape.decidedIn.unwrap(),
  roles: z.array(z.string()),
  stats: z.record(z.string(), z.string()),
  partner: shape.partner.unwrap(),
  highlights: z.array(z.custom<HighlightEntry>()),
});

/** Every figure is the text in its box, so that blank, 0 and a half-typed "1." stay apart. */
export type LogForm = z.input<typeof fields>;

export type FilledLog = {
  log: Omit<GameLog, "id" | "resultOverridden" | "loggedAt" | "updatedAt">;
  highlights: HighlightEntry[];
};

const STAT_RULES: Record<Stat["type"], string> = {
  count: "Enter a whole number",
  decimal: "Enter a number, such as 1.5",
  time: "Enter minutes, and seconds up to 59",
  innings: "Enter innings and outs, such as 5.2",
  bool: "Choose yes or no",
};

const ruleBrokenBy = ({ type }: Stat, text: string): string =>
  parseStat({ type, signed: true }, text) === undefined ? STAT_RULES[type] : "Enter 0 or more";

/** Stored stats that the form never showed, such as a custom stat that was removed, are kept as they are. */
export function logForm(sport: Sport, team: Team, stored?: GameLog): z.ZodType<FilledLog, LogForm> {
  const shownIn = (roles: string[]): Stat[] =>
    statGroups(sport, team, roles).flatMap(({ main, further }) => [...main, ...further]);

  return fields.transform(({ override, highlights, ...form }, context): FilledLog => {
    const stats = { ...stored?.stats };
    for (const { key } of shownIn(stored?.roles ?? [])) stats[key] = null;
    for (const stat of shownIn(form.roles)) {
      const text = form.stats[stat.key] ?? "";
      const value = parseStat(stat, text);
      if (value !== undefined) stats[stat.key] = value;
      else context.addIssue({ code: "custom", path: ["stats", stat.key], message: ruleBrokenBy(stat, text) });
    }
    const result = override ?? deriveResult(form);
    const decidedIn = isForfeit(result) ? null : form.decidedIn;
    const partner = sport.hasDoubles && !hasPartner(sport, form.roles) ? null : form.partner;
    return { log: { ...form, stats, result, decidedIn, partner }, highlights };
  });
}

/** What the scores or sets typed so far say. Whatever is half typed is passed over. */
export function resultSoFar(form: z.input<typeof scoreline>): GameResult | null {
  const sets = form.sets.filter((row) => setRow.safeParse(row).success);
  const { data } = scoreline.safeParse({ ...form, sets });
  return data ? deriveResult(data) : null;
}

export const BLANK_SET = { our: "", their: "" };
const USUAL_SETS = 3;

export function logFormOf(
  sport: Sport,
  team: Team,
  log: GameLog | undefined,
  highlights: HighlightEntry[],
): LogForm {
  const sets = (log?.sets ?? []).map(({ our, their }) => ({ our: String(our), their: String(their) }));
  while (sport.setNoun && sets.length < USUAL_SETS) sets.push({ ...BLANK_SET });
  const textOf = (stat: Stat, value: number | null = null): string =>
    value === null ? "" : formatStat(stat, value);
  return {
    ourScore: String(log?.ourScore ?? ""),
    theirScore: String(log?.theirScore ?? ""),
    sets,
    override: log?.resultOverridden ? log.result : null,
    decidedIn: log?.decidedIn ?? null,
    roles: rolesOf(sport, team, log?.roles).map(({ id }) => id),
    stats: Object.fromEntries(
      enteredStats(sport).map((stat) => [stat.key, textOf(stat, log?.stats[stat.key])]),
    ),
    partner: log?.partner ?? "",
    highlights,
  };
}
