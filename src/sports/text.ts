import { twoDigits } from "@/lib/time";

import type { Rate, Stat } from "./types";

/** Stands for an unknown value. */
export const DASH = "–";

/** Far above any one game's figure, in any unit. */
const LARGEST = 999_999;

type Kind = Pick<Stat, "type" | "signed">;

const twoPlaces = (value: number): number => Math.round(value * 100) / 100;

function formatTime(seconds: number): string {
  const rounded = twoPlaces(seconds);
  const minutes = Math.floor(rounded / 60);
  return `${minutes}:${twoDigits(twoPlaces(rounded - minutes * 60))}`;
}

/** A total or an average: 12, 1.5, +3, 59:42, 5.2 innings. Yes/no stats come out as a count. */
export function formatTotal({ type, signed }: Kind, value: number | null): string {
  if (value === null) return DASH;
  if (type === "time") return formatTime(value);
  if (type === "innings") return `${Math.floor(Math.round(value) / 3)}.${Math.round(value) % 3}`;
  return `${signed && value > 0 ? "+" : ""}${twoPlaces(value)}`;
}

/** One game's value, which `parseStat` reads back. */
export function formatStat(stat: Kind, value: number | null): string {
  if (stat.type === "bool" && value !== null) return value ? "Yes" : "No";
  if (stat.type === "decimal" && value !== null) return String(Number(value.toFixed(6)));
  return formatTotal(stat, value);
}

/** "1 goal", "5.2 innings". */
export const statPhrase = (stat: Stat, value: number): string =>
  `${formatTotal(stat, value)} ${formatTotal(stat, value) === "1" ? stat.one : stat.many}`;

/** Rounds halves up, which `toFixed` alone does not do for a figure such as 1.005. */
const fixed = (value: number, places: number): string =>
  (Math.round(Number((value * 10 ** places).toPrecision(12))) / 10 ** places).toFixed(places);

export function formatRate({ display }: Pick<Rate, "display">, value: number | null): string {
  if (value === null) return DASH;
  if (display === "average") return fixed(value, 3).replace(/^(-?)0\./, "$1.");
  if (display === "percent") return `${fixed(value * 100, 1)}%`;
  return fixed(value, display === "tenths" ? 1 : 2);
}

function readNumber(text: string): number {
  if (/^[+-]?[1-9]\d{0,2},\d{3}$/.test(text)) return Number(text.replace(",", ""));
  return /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/.test(text) ? Number(text.replace(",", ".")) : NaN;
}

/** A bare number is minutes. */
function readTime(text: string): number {
  const clock = /^(?:(\d+):(?=[0-5]\d:))?(\d*):([0-5]?\d(?:[.,]\d*)?)$/.exec(text);
  if (!clock) return twoPlaces(readNumber(text) * 60);
  return twoPlaces(Number(clock[1] ?? 0) * 3600 + Number(clock[2]) * 60 + readNumber(clock[3] ?? ""));
}

/** The ways to write no, one and two outs after the whole innings. */
const THIRDS = [/^([.,]0*)?$/, /^([.,](10*|33+)|⅓|1\/3)$/, /^([.,](20*|6+[67])|⅔|2\/3)$/];

function readInnings(text: string): number {
  const whole = /^\d+(?!\/)/.exec(text)?.[0] ?? "";
  const outs = THIRDS.findIndex((third) => third.test(text.slice(whole.length).trim()));
  return outs < 0 || /^[.,]$/.test(text) ? NaN : Number(whole) * 3 + outs;
}

const READERS: Record<Stat["type"], (text: string) => number> = {
  count: (text) => (Number.isInteger(readNumber(text)) ? readNumber(text) : NaN),
  decimal: (text) => readNumber(text.replace(",", ".")),
  time: readTime,
  innings: readInnings,
  bool: (text) => (/^(y|yes|true|x|✓|1)$/.test(text) ? 1 : /^(n|no|false|0)$/.test(text) ? 0 : NaN),
};

/** Reads a typed or imported value. A blank or a dash is null, and what can't be this stat's value is undefined. */
export function parseStat({ type, signed }: Kind, written: string): number | null | undefined {
  const text = written.trim().toLowerCase().replace(/[−–—]/g, "-");
  if (/^(-*|\?|n\/?a)$/.test(text)) return null;
  const value = text.length > 30 ? NaN : READERS[type](text);
  if (!(Math.abs(value) <= LARGEST) || (value < 0 && !signed)) return undefined;
  return value === 0 ? 0 : value;
}
