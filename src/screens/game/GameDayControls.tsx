import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { attemptWithUndo, Button } from "@/components/ui";
import { changeGame, endGameNow, statusOf } from "@/games";
import { InOutControl } from "@/games/components";
import { useMoment } from "@/lib/hooks";
import { MINUTE } from "@/lib/time";
import type { Game } from "@/records";
import { useCore, useTables } from "@/records/hooks";
import { ShareGameButton } from "@/share/components";
import { venueOf } from "@/venues";
import { DirectionsButton } from "@/venues/components";

/** What there is to do about a game before, during and after it. */
export function GameDayControls({ game }: { game: Game }): ReactElement {
  const core = useCore();
  const navigation = useNavigation();
  const tables = useTables();
  const { now } = useMoment();
  const status = statusOf(tables, game, now);
  const venue = venueOf(tables, game);
  const openLog = (): void => navigation.navigate("LogGame", { gameId: game.id });

  if (status === "logged") {
    return (
      <View className="flex-row flex-wrap gap-2.5">
        <View className="grow">
          <Button small variant="secondary" icon="create-outline" label="Edit log" onPress={openLog} />
        </View>
        <View className="grow">
          <ShareGameButton game={game} />
        </View>
      </View>
    );
  }
  if (status === "cancelled") {
    const restore = (): Promise<boolean> =>
      attemptWithUndo(changeGame(core, game.id, { cancelled: false }), "Game is back on");
    return <Button small icon="refresh" label="Restore game" onPress={restore} />;
  }
  const ended = status === "awaitingLog";
  return (
    <>
      <View className="flex-row flex-wrap gap-2.5">
        <InOutControl gameId={game.id} className="grow-[3] basis-36" />
        {venue && !ended && <DirectionsButton venue={venue} className="grow" />}
        {ended && (
          <Button
            small
            variant="gold"
            icon="create-outline"
            label="Log game"
            onPress={openLog}
            className="grow"
          />
        )}
      </View>
      {!ended && now >= game.startAt + MINUTE && (
        <Button
          small
          variant="gold"
          icon="flag-outline"
          label="Game's over"
          onPress={() => attemptWithUndo(endGameNow(core, game), "Ready to log")}
        />
      )}
    </>
  );
}
