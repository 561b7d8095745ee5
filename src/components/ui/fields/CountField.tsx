import { type ReactElement, useState } from "react";

import { TextField, type TextFieldProps } from "./TextField";

type Props = Omit<TextFieldProps, "value" | "onChange"> & {
  value: number | null | undefined;
  /** Blank gives null. Anything but digits gives NaN, which every schema refuses with its own message. */
  onChange: (value: number | null) => void;
};

const read = (text: string): number | null =>
  text.trim() === "" ? null : /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;

/** A whole number. */
export function CountField({ value = null, onChange, ...field }: Props): ReactElement {
  const [typed, setTyped] = useState("");
  return (
    <TextField
      {...field}
      inputMode="numeric"
      value={Object.is(read(typed), value) ? typed : String(value ?? "")}
      onChange={(text) => {
        setTyped(text);
        onChange(read(text));
      }}
    />
  );
}
