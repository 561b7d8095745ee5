import { groupBy } from "@/lib/lists";
import { listOf, plural } from "@/lib/text";
import type { Version } from "@/records";

const NOUNS = {
  team: "team",
  season: "season",
  game: "game",
  log: "log",
  highlight: "highlight",
  venue: "venue",
  sport: "custom sport",
};

/** "2 teams, 40 games and 31 logs". Records that a player has no word for count only when they are all there is. */
export function summaryOf(versions: readonly Version[]): string {
  const byType = groupBy(versions, ({ type }) => type);
  const counts = Object.entries(NOUNS).flatMap(([type, noun]) => {
    const count = byType.get(type)?.length;
    return count ? plural(count, noun) : [];
  });
  return (
    listOf(counts) || (versions.length > 0 ? plural(versions.length, "small detail") : "No teams or games")
  );
}
