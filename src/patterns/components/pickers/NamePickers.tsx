import { type ReactElement, useState } from "react";

import { Button, TextField } from "@/components/ui";
import { LIMITS } from "@/records";

import { type PickerProps, PickerSheet, withItem } from "./frame";

export function OpponentsPicker(props: PickerProps<"opponents">): ReactElement {
  const { slot, known } = props;
  const [names, setNames] = useState(slot.opponents.length > 0 ? slot.opponents : [""]);
  const value = names.map((name) => name.trim()).filter(Boolean);
  return (
    <PickerSheet
      {...props}
      value={value}
      problem={value.length === 0 && "Who are you playing?"}
      message={names.length > 1 ? "They take turns in this order." : undefined}
    >
      {names.map((name, index) => (
        <TextField
          key={index}
          label={names.length > 1 ? `Name ${index + 1}` : "Name"}
          placeholder="A team, or TBD"
          autoCapitalize="words"
          maxLength={LIMITS.name}
          suggestions={known.opponents}
          value={name}
          onChange={(typed) => setNames(withItem(names, index, typed))}
        />
      ))}
      <Button
        small
        variant="tinted"
        icon="add"
        label="Another opponent"
        onPress={() => setNames([...names, ""])}
      />
    </PickerSheet>
  );
}

export function VenuePicker(props: PickerProps<"venue">): ReactElement {
  const [name, setName] = useState(props.slot.venue ?? "");
  return (
    <PickerSheet {...props} value={name.trim()}>
      <TextField
        label="Name"
        placeholder="A rink, field or gym"
        hint="Leave it blank for the team's usual venue."
        autoCapitalize="words"
        maxLength={LIMITS.name}
        suggestions={props.known.venues}
        value={name}
        onChange={setName}
      />
    </PickerSheet>
  );
}
