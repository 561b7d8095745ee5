import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button, Card, Columns, EmptyState, Row, Rows, Section } from "@/components/ui";
import { waitingGames } from "@/games";
import { useMoment } from "@/lib/hooks";
import { useTables } from "@/records/hooks";

function NextStep(): ReactElement {
  const navigation = useNavigation();
  const tables = useTables();
  const { recent, older } = waitingGames(tables, useMoment().now);
  const waiting = recent[0] ?? older[0];
  if (waiting)
    return (
      <Button
        label="Log your last game"
        onPress={() => navigation.navigate("LogGame", { gameId: waiting.id })}
      />
    );
  return tables.team.size === 0 ? (
    <Button label="Add team" onPress={() => navigation.navigate("TeamEditor")} />
  ) : (
    <Button label="Add a game you played" onPress={() => navigation.navigate("GameEditor")} />
  );
}

/** The ways to a first logged game. */
export function FirstSteps(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <NextStep />
      <Button variant="secondary" label="Import past seasons" onPress={() => navigation.navigate("Import")} />
    </>
  );
}

export function NoStats(): ReactElement {
  return (
    <Columns
      first={
        <Card>
          <EmptyState
            icon="stats-chart-outline"
            title="No stats yet"
            message="Log one game and your career starts here. Enter only what you remember."
          >
            <FirstSteps />
          </EmptyState>
        </Card>
      }
      second={
        <Section label="What builds up">
          <Rows>
            <Row
              icon="bar-chart-outline"
              title="Totals and averages"
              detail="For each sport, career and season"
            />
            <Row
              icon="trophy-outline"
              tint="gold"
              title="Records and milestones"
              detail="With a card to share for each"
            />
            <Row icon="people-outline" title="Head to head" detail="Your record against everyone" />
          </Rows>
        </Section>
      }
    />
  );
}
