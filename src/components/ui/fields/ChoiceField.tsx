import { type ReactElement, type ReactNode, useState } from "react";

import { Button } from "../controls/Button";
import type { ChoiceProps } from "../controls/choices";
import { ChoiceRows } from "../lists/ChoiceRows";
import { Sheet } from "../overlays/Sheet";
import type { FieldProps } from "./Field";
import { OpenerField } from "./OpenerField";

type Props<Value> = FieldProps &
  ChoiceProps<Value> & {
    placeholder: string;
    leading?: ReactNode;
    onClear?: () => void;
    /** A way to make a choice that isn't listed. With nothing listed, the field goes straight there. */
    add?: { label: string; onPress: () => void };
  };

export function ChoiceField<Value>({ choices, value, onChange, add, ...field }: Props<Value>): ReactElement {
  const [open, setOpen] = useState(false);

  function choose(chosen: Value): void {
    setOpen(false);
    onChange(chosen);
  }

  function addChoice(): void {
    setOpen(false);
    add?.onPress();
  }

  return (
    <>
      <OpenerField
        {...field}
        text={choices.find((choice) => choice.value === value)?.label}
        onOpen={choices.length === 0 ? addChoice : () => setOpen(true)}
      />
      {open && (
        <Sheet
          title={field.label}
          onClose={() => setOpen(false)}
          footer={add && <Button variant="secondary" icon="add" label={add.label} onPress={addChoice} />}
        >
          <ChoiceRows label={field.label} choices={choices} value={value} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
