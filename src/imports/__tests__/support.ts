import { gamesOfTeam, wallTimeOf } from "@/games";
import { fromIsoTime, isoTime, momentOf } from "@/lib/time";
import type { Game, RecordInput } from "@/records";

import { type DeviceOptions, testCore } from "../../../test/support/device";
import { addTeam } from "../../../test/support/records";
import { applyImport } from "../apply";
import type { Proposal, ProposedGame } from "../proposal";
import { type Import, reviewOf } from "../review";
import { type ReviewRow, sectionOf } from "../rows";

/** From "01-13 21:15 Otters", in 2027 unless a year is given. A "?" is a blank. */
export function row(line: string, fields: Partial<ProposedGame> = {}): ProposedGame {
  const [day, time, opponent] = /^(\S+) (\S+) (.+)$/
    .exec(line)
    .slice(1)
    .map((part) => (part === "?" ? null : part));
  return {
    day: day?.padStart(10, "2027-") ?? null,
    time: time && fromIsoTime(time),
    zone: "America/New_York",
    opponent,
    venue: null,
    durationMin: null,
    cancelled: false,
    sourceKey: null,
    sourceText: line,
    doubts: [],
    ...fields,
  };
}

export const proposalOf = (rows: (string | ProposedGame)[], fields: Partial<Proposal> = {}): Proposal => ({
  sourceType: "sheet",
  origin: null,
  listedAs: null,
  questions: [],
  notices: [],
  games: rows.map((one) => (typeof one === "string" ? row(one) : one)),
  ...fields,
});

export function lineOf(game: Game) {
  const { day, time } = wallTimeOf(game);
  return `${day.replace("2027-", "")} ${game.timeKnown ? isoTime(time) : "?"} ${game.opponent}${game.cancelled ? " (off)" : ""}`;
}

/** "[x] changed 01-13 21:15 Otters > 01-13 22:30 Otters". */
export function describeRow(one: ReviewRow) {
  const sides = [
    "game" in one && lineOf(one.game),
    (one.kind === "added" || one.kind === "changed") && one.entry.sourceText,
  ];
  return `[${one.ticked ? "x" : " "}] ${sectionOf(one)} ${sides.filter(Boolean).join(" > ")}`;
}

type Source = Proposal | (string | ProposedGame)[];
type Choices = Partial<Import> & { choose?: (row: ReviewRow) => boolean };

export const everything = { choose: () => true };

/** A device with the Night Owls on it. */
export async function owls(team: Partial<RecordInput<"team">> = {}, options?: DeviceOptions) {
  const { core, tables, clock, device } = await testCore(options);
  const saved = await addTeam(core, team);
  const subject = (source: Source, choices: Choices) => ({
    teamId: "owls",
    proposal: Array.isArray(source) ? proposalOf(source) : source,
    ...choices,
  });
  const rows = (source: Source, choices: Choices = {}) =>
    reviewOf(tables(), momentOf(clock), subject(source, choices)).rows;
  const games = () => gamesOfTeam(tables(), "owls");
  return {
    ...{ core, tables, clock, device, rows, games, team: saved },
    review: (source: Source, choices?: Choices) => rows(source, choices).map(describeRow),
    apply: (source: Source, { choose = (one) => one.ticked, ...choices }: Choices = {}) =>
      applyImport(core, subject(source, choices), choose),
    schedule: () => games().map(lineOf),
  };
}

type Device = Awaited<ReturnType<typeof owls>>;

export async function exchange(...devices: Device[]) {
  const all = await Promise.all(
    devices.map(async ({ core: { records } }) => records.versions(await records.unsynced())),
  );
  for (const { core } of devices) await core.records.merge(all.flat(), true);
}
