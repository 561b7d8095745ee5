import { type ComponentProps, type ReactElement, useState } from "react";

import { ChoiceRows, Icon, Sheet, Text, Touchable } from "@/components/ui";

type Props = ComponentProps<typeof ChoiceRows<string>> & { text: string };

/** A pill that shows a choice and opens a sheet of the others. */
export function PillPicker({ text, onChange, ...rows }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  function choose(value: string): void {
    setOpen(false);
    onChange(value);
  }
  return (
    <>
      <Touchable
        label={`${rows.label}: ${text}`}
        onPress={() => setOpen(true)}
        className="min-h-11 shrink flex-row items-center justify-center gap-1.5 rounded-full bg-brand-tint px-4 py-1"
      >
        <Text variant="detail" weight="semibold" tone="brand" numberOfLines={2} className="shrink">
          {text}
        </Text>
        <Icon name="chevron-down" tone="brand" size={16} />
      </Touchable>
      {open && (
        <Sheet title={rows.label} onClose={() => setOpen(false)}>
          <ChoiceRows {...rows} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
