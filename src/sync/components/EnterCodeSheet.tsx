import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { Bound, FormSheet, TextField } from "@/components/ui";

import { readKey } from "../keys";

const codeForm = z.object({
  code: z
    .string()
    .trim()
    .min(1, "Paste the code from your other device")
    .transform((text) => readKey(text)?.code)
    .pipe(z.string("That code is incomplete or has a typo. Copy it again from your other device.")),
});

export function EnterCodeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(codeForm),
    defaultValues: { code: "" },
  });

  const proceed = handleSubmit(({ code }) => {
    onClose();
    navigation.navigate("Join", { code });
  });

  return (
    <FormSheet
      title="Enter a code"
      message="On your other device, open Sync › Link a device and copy its code."
      unsaved={formState.isDirty}
      saveLabel="Continue"
      onSave={proceed}
      onClose={onClose}
    >
      <Bound control={control} name="code">
        {(field) => (
          <TextField
            {...field}
            label="Code"
            placeholder="laceup1…"
            multiline
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="off"
          />
        )}
      </Bound>
    </FormSheet>
  );
}
