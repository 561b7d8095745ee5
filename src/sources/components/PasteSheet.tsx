import type { ReactElement } from "react";

import { Button, Sheet, TextField } from "@/components/ui";

import type { TextSourceProps } from "./AddressSheet";

export function PasteSheet({ value, onChange, onRead, onClose }: TextSourceProps): ReactElement {
  return (
    <Sheet
      title="Paste a table or list"
      onClose={onClose}
      footer={<Button label="Read schedule" disabled={!value.trim()} onPress={onRead} />}
    >
      <TextField
        label="Schedule"
        placeholder={"Jan 13  9:15 pm  vs Otters\nJan 20  8:00 pm  vs Ice Cats"}
        multiline
        autoFocus
        autoCorrect={false}
        style={{ height: 200 }}
        value={value}
        onChange={onChange}
      />
    </Sheet>
  );
}
