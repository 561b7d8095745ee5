import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";

import { Button, Notice } from "@/components/ui";

import { EXAMPLES } from "../examples";
import { UNREADABLE } from "../read";

/** The first letters of any schedule are unreadable, so that is said only once the typing has paused. */
const PAUSE_MS = 1500;

type Props = { source: string; reason: string; teamId: string | undefined };

export function Refusal({ source, reason, teamId }: Props): ReactElement | null {
  const navigation = useNavigation();
  const [hasPaused, setHasPaused] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasPaused(true), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [source]);

  if (reason !== UNREADABLE)
    return <Notice tint="loss" title={reason} message="Split it up and add one part at a time." />;
  if (!hasPaused) return null;
  return (
    <Notice
      tint="loss"
      title={reason}
      message={`Give a day, a time, an opponent and how long it runs, like “${EXAMPLES[0].text}”.`}
    >
      <Button
        small
        variant="secondary"
        icon="create-outline"
        label="Add a game by hand"
        onPress={() => navigation.navigate("GameEditor", teamId ? { teamId } : undefined)}
      />
    </Notice>
  );
}
