import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { RoundButton, Row, Rows, Sheet } from "@/components/ui";

const WAYS = [
  {
    screen: "TypeSchedule",
    icon: "chatbox-ellipses-outline",
    title: "Type a schedule",
    detail: "A season in one sentence",
  },
  {
    screen: "Import",
    icon: "download-outline",
    title: "Import",
    detail: "A file, screenshots or a web page",
  },
  { screen: "GameEditor", icon: "calendar-outline", title: "Add game", detail: "One game, past or future" },
] as const;

type Props = { teamId?: string };

/** The three ways to bring games in. */
export function AddGamesRows({ teamId, onChosen }: Props & { onChosen?: () => void }): ReactElement {
  const navigation = useNavigation();
  return (
    <Rows>
      {WAYS.map(({ screen, ...row }) => (
        <Row
          {...row}
          key={screen}
          onPress={() => {
            onChosen?.();
            navigation.navigate(screen, teamId ? { teamId } : undefined);
          }}
        />
      ))}
    </Rows>
  );
}

export function AddGamesButton({ teamId, onBand }: Props & { onBand?: boolean }): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <RoundButton label="Add games" icon="add" onBand={onBand} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="Add games" onClose={close}>
          <AddGamesRows teamId={teamId} onChosen={close} />
        </Sheet>
      )}
    </>
  );
}
