import { initialsOf } from "@/lib/text";

import { bestAmong, figureOf, type Measure, valueIn } from "./figures";
import type { Group } from "./groups";
import type { LoggedGames } from "./loggedGames";
import { figureText, valueText } from "./wording";

export type Bar = {
  key: string;
  /** Null is unknown, which is never drawn as zero. */
  value: number | null;
  /** The value as it is written. */
  text: string;
  label?: string;
  best?: boolean;
};

const MOST_GAMES = 12;
const MOST_SEASONS = 5;
/** How many characters fit across a chart on the narrowest phone. */
const CHARACTERS = 36;

/** Marks the bars that stand out as the best. None does in workload, or when all are level. */
export function withBest(measure: Measure, bars: readonly Bar[]): Bar[] {
  const values = bars.map(({ value }) => value);
  const best = bestAmong(measure, values);
  const standsOut = measure.direction !== "workload" && values.some((one) => one !== null && one !== best);
  return bars.map((bar) => ({ ...bar, best: standsOut && bar.value === best }));
}

/** The latest games, as many as leave room for each one's figure. */
export function barsByGame(measure: Measure, games: LoggedGames): Bar[] {
  const bars = games.slice(-MOST_GAMES).map((logged): Bar => {
    const value = valueIn(measure, logged);
    return { key: logged.game.id, value, text: valueText(measure, value) };
  });
  const widest = Math.max(...bars.map(({ text }) => text.length));
  return withBest(measure, bars.slice(-Math.floor(CHARACTERS / (widest + 0.5))));
}

/** The latest seasons. Where they are of several teams, each has its team's initials. */
export function barsBySeason(measure: Measure, seasons: readonly Group[]): Bar[] {
  const latest = seasons.slice(-MOST_SEASONS);
  const teams = latest.map(({ games }) => games[0]?.team.name ?? "");
  const bars = latest.map(({ key, name, games }, index): Bar => {
    const figure = figureOf(measure, games);
    const lines = [
      new Set(teams).size > 1 && initialsOf(teams[index] ?? ""),
      name.replace(/ (?=\S+$)/, "\n"),
    ];
    return { key, value: figure.value, text: figureText(figure), label: lines.filter(Boolean).join("\n") };
  });
  return withBest(measure, bars);
}
