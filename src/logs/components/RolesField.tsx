import type { ReactElement } from "react";
import { View } from "react-native";

import { Chip, Chips } from "@/components/ui";
import type { Sport } from "@/sports";

type Props = { sport: Sport; value: string[]; onChange: (roles: string[]) => void };

/** One role, or several where the sport allows it, but never none. */
export function RolesField({ sport: { roles, combinesRoles }, value, onChange }: Props): ReactElement | null {
  if (roles.length < 2) return null;

  function choose(id: string): void {
    if (!value.includes(id)) onChange(combinesRoles ? [...value, id] : [id]);
    else if (value.length > 1) onChange(value.filter((other) => other !== id));
  }

  return (
    <View role={combinesRoles ? "group" : "radiogroup"} aria-label="Played as">
      <Chips>
        {roles.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            multiple={combinesRoles}
            selected={value.includes(id)}
            icon={value.includes(id) ? "checkmark" : combinesRoles ? "add" : undefined}
            onPress={() => choose(id)}
          />
        ))}
      </Chips>
    </View>
  );
}
