import { type ReactElement, useState } from "react";

import { Button, Sheet, TextField } from "@/components/ui";

import { NOT_AN_ADDRESS, readAddress } from "../address";

export type TextSourceProps = {
  value: string;
  onChange: (text: string) => void;
  onRead: () => void;
  onClose: () => void;
};

/** Its button names the site, and is the player's consent to contact it. */
export function AddressSheet({ value, onChange, onRead, onClose }: TextSourceProps): ReactElement {
  const [tried, setTried] = useState(false);
  const address = readAddress(value);
  const confirm = (): void => (address ? onRead() : setTried(true));
  return (
    <Sheet
      title="Web page or calendar link"
      message="Laceup will contact this site once to download the schedule. It sends none of your games or stats."
      onClose={onClose}
      footer={
        <Button
          icon="cloud-download-outline"
          label={address ? `Fetch from ${address.host}` : "Fetch"}
          onPress={confirm}
        />
      }
    >
      <TextField
        label="Address"
        placeholder="myleague.com/schedule"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={value === ""}
        value={value}
        onChange={onChange}
        onSubmitEditing={confirm}
        error={tried && !address ? NOT_AN_ADDRESS : undefined}
      />
    </Sheet>
  );
}
