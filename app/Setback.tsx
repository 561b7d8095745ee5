import type { ReactElement } from "react";
import { useColorScheme } from "react-native";

import { Button, EmptyState, SchemeView } from "@/components/ui";

type Props = { title: string; message: string; action: string; onAction: () => void };

/** Shown in place of the whole app, so it relies on none of its providers. */
export function Setback({ title, message, action, onAction }: Props): ReactElement {
  return (
    <SchemeView
      scheme={useColorScheme() === "dark" ? "dark" : "light"}
      className="flex-1 justify-center bg-page p-5"
    >
      <EmptyState icon="bandage-outline" title={title} message={message}>
        <Button label={action} onPress={onAction} />
      </EmptyState>
    </SchemeView>
  );
}
