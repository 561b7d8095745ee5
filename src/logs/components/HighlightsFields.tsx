import type { ReactElement } from "react";
import { useController, type UseFormGetValues } from "react-hook-form";

import { Section } from "@/components/ui";
import { entryOf, type HighlightEntry, isBlank } from "@/highlights";
import { HighlightField } from "@/highlights/components";
import { useCore } from "@/records/hooks";

import type { LogForm } from "../form";
import type { LogControl } from "./types";

type Props = { control: LogControl; getValues: UseFormGetValues<LogForm> };

export function HighlightsFields({ control, getValues }: Props): ReactElement {
  const { newId } = useCore();
  const { value: entries, onChange } = useController({ control, name: "highlights" }).field;

  const add = (): void => onChange([...entries, entryOf({ id: newId() })]);
  const change = (id: string, changes: Partial<HighlightEntry>): void =>
    onChange(getValues("highlights").map((entry) => (entry.id === id ? { ...entry, ...changes } : entry)));

  return (
    <Section
      label={entries.length > 1 ? "Highlights" : "Highlight"}
      action={entries.some(isBlank) ? undefined : { label: "Add another", onPress: add }}
    >
      {entries.map((entry, place) => (
        <HighlightField
          key={entry.id}
          label={place > 0 ? `Highlight ${place + 1}` : undefined}
          value={entry}
          onChange={(changes) => change(entry.id, changes)}
        />
      ))}
    </Section>
  );
}
