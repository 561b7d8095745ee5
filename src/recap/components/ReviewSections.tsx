import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AchievementsSection } from "@/achievements/components";
import { Columns, Rows, Section } from "@/components/ui";
import { GameLine } from "@/games/components";
import { HighlightGrid } from "@/highlights/components";
import { dotted } from "@/lib/text";
import type { Season } from "@/records";
import { type Career, figurePhrase, gameFigures, knownHeadlines } from "@/stats";
import { FigureTiles, RowsSection, StreakRow } from "@/stats/components";

import type { Review } from "../review";
import { ComparisonSection } from "./ComparisonSection";
import { SeasonHero } from "./SeasonHero";

const TILES = 4;
const MOST_HIGHLIGHTS = 8;

function RoleStats({ career, season }: { career: Career; season: Season }): ReactElement | null {
  const { sport, role, games } = career;
  const figures = knownHeadlines(role, games, TILES);
  if (figures.length === 0) return null;
  return (
    <Section label={dotted("Your stats", sport.roles.length > 1 && role.name)}>
      <FigureTiles scope={{ career, season, games }} figures={figures} />
    </Section>
  );
}

export function ReviewSections({ review }: { review: Review }): ReactElement {
  const navigation = useNavigation();
  const { season, games, roles, bestGame, longestStreaks, highlights, earlier } = review;
  const bestLine = (bestGame ? gameFigures(bestGame) : []).filter(
    ({ measure }) => measure.direction === "higher",
  );
  return (
    <Columns
      first={
        <>
          <SeasonHero review={review} />
          {roles.map((career) => (
            <RoleStats key={career.id} career={career} season={season} />
          ))}
          {bestGame && (
            <Section label="Best game">
              <Rows>
                <GameLine
                  game={bestGame.game}
                  above="month"
                  detail={bestLine.slice(0, 3).map(figurePhrase).join(", ") || undefined}
                />
              </Rows>
            </Section>
          )}
          <RowsSection
            label="Longest streaks"
            items={longestStreaks}
            renderRow={(row) => <StreakRow key={row.kind.name} {...row} />}
          />
        </>
      }
      second={
        <>
          {earlier && <ComparisonSection games={games} earlier={earlier} />}
          <AchievementsSection games={games} />
          {highlights.length > 0 && (
            <Section
              label="Highlights"
              action={{ label: "See all", onPress: () => navigation.navigate("Highlights") }}
            >
              <HighlightGrid highlights={highlights.slice(0, MOST_HIGHLIGHTS)} />
            </Section>
          )}
        </>
      }
    />
  );
}
