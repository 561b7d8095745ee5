import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Row, Rows, Section } from "@/components/ui";
import { waitingGames } from "@/games";
import { useMoment } from "@/lib/hooks";
import { plural } from "@/lib/text";
import { useTables } from "@/records/hooks";

import { WaitingLine } from "./WaitingLine";

const MOST_SHOWN = 8;

export function WaitingSection(): ReactElement | null {
  const navigation = useNavigation();
  const { recent, older } = waitingGames(useTables(), useMoment().now);
  const shown = recent.slice(0, MOST_SHOWN);
  const folded = recent.length - shown.length + older.length;
  if (shown.length + folded === 0) return null;
  return (
    <Section label="Waiting to be logged">
      <Rows>
        {shown.map((game) => (
          <WaitingLine key={game.id} game={game} />
        ))}
        {folded > 0 && (
          <Row
            icon="time-outline"
            tint="gold"
            title={plural(folded, "older game")}
            detail="Log what you remember"
            onPress={() => navigation.navigate("Waiting")}
          />
        )}
      </Rows>
    </Section>
  );
}
