import type { ReactElement } from "react";

import { nameKey } from "@/lib/text";

import { Chip, Chips } from "../controls/Chip";
import { Field, type FieldProps } from "./Field";
import { TextBox, type TextBoxProps } from "./TextBox";

export type TextFieldProps = FieldProps &
  TextBoxProps & {
    /** Names used before, the likeliest first. Those that fit what is typed are offered. */
    suggestions?: readonly string[];
  };

const MOST_SUGGESTIONS = 4;

export function TextField({
  hint,
  error,
  className,
  suggestions = [],
  ...box
}: TextFieldProps): ReactElement {
  const typed = nameKey(box.value ?? "");
  const offered = suggestions
    .filter((name) => name !== box.value && nameKey(name).includes(typed))
    .slice(0, MOST_SUGGESTIONS);
  return (
    <Field label={box.label} hint={hint} error={error} className={className}>
      <TextBox {...box} invalid={Boolean(error)} />
      {offered.length > 0 && (
        <Chips>
          {offered.map((name) => (
            <Chip key={name} label={name} onPress={() => box.onChange(name)} />
          ))}
        </Chips>
      )}
    </Field>
  );
}
