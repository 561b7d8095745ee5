import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { RoundButton, Row, Rows } from "@/components/ui";
import { useFormats } from "@/lib/hooks";
import { dotted } from "@/lib/text";
import type { Formats } from "@/lib/time";
import type { Season, Team } from "@/records";
import { useTables } from "@/records/hooks";
import { recordInSeason } from "@/stats";
import { seasonsOf } from "@/teams";
import { SeasonEditor } from "@/teams/components";

const spanOf = ({ startDate, endDate }: Season, { day }: Formats): string =>
  endDate ? `${day(startDate, "short")} to ${day(endDate, "short")}` : `From ${day(startDate, "short")}`;

/** A team's seasons. Each opens its Season in Review. */
export function SeasonsPanel({ team }: { team: Team }): ReactElement {
  const navigation = useNavigation();
  const tables = useTables();
  const formats = useFormats();
  const [editing, setEditing] = useState<{ season?: Season } | null>(null);
  return (
    <>
      <Rows>
        {seasonsOf(tables, team.id).map((season) => (
          <Row
            key={season.id}
            icon="trophy-outline"
            tint="gold"
            title={dotted(season.name, recordInSeason(tables, season))}
            detail={spanOf(season, formats)}
            onPress={() => navigation.navigate("SeasonReview", { seasonId: season.id })}
            control={
              <RoundButton
                label={`Edit ${season.name}`}
                icon="create-outline"
                onPress={() => setEditing({ season })}
              />
            }
          />
        ))}
        <Row icon="add" title="New season" trailing={null} onPress={() => setEditing({})} />
      </Rows>
      {editing && <SeasonEditor team={team} season={editing.season} onClose={() => setEditing(null)} />}
    </>
  );
}
