import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Crest, Row, Rows } from "@/components/ui";
import { plural } from "@/lib/text";
import { DASH } from "@/sports";

import type { Group } from "../groups";
import { winLossOf, winLossText } from "../results";
import { FigureRow } from "./FigureRow";
import { RowsSection } from "./RowsSection";

/** The ways to each Season in Review, the latest first, and to the highlights. */
export function LookBack({ seasons }: { seasons: readonly Group[] }): ReactElement {
  const navigation = useNavigation();
  function renderRow({ key, name, games }: Group): ReactElement {
    const team = games[0]?.team;
    return (
      <FigureRow
        key={key}
        leading={team && <Crest name={team.name} color={team.color} />}
        title={name}
        detail={team?.name}
        figure={winLossText(winLossOf(games)) ?? DASH}
        note={plural(games.length, "game")}
        onPress={() => navigation.navigate("SeasonReview", { seasonId: key })}
      />
    );
  }
  return (
    <>
      <RowsSection label="Season in Review" items={[...seasons].reverse()} first={3} renderRow={renderRow} />
      <Rows>
        <Row
          icon="images-outline"
          tint="gold"
          title="Highlights"
          detail="Your notes and photos, together"
          onPress={() => navigation.navigate("Highlights")}
        />
      </Rows>
    </>
  );
}
