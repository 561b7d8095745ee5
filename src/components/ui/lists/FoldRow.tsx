import type { ReactElement } from "react";

import { Touchable } from "../controls/Touchable";
import { Icon } from "../Icon";
import { Text } from "../Text";

type Props = { label: string; open: boolean; onChange: (open: boolean) => void };

/** The row of a group that shows or hides the rest of it. */
export function FoldRow({ label, open, onChange }: Props): ReactElement {
  return (
    <Touchable
      label={label}
      aria-expanded={open}
      onPress={() => onChange(!open)}
      className="min-h-12 flex-row items-center justify-between gap-3 px-4 py-2"
    >
      <Text variant="detail" weight="bold" tone="brand" className="shrink">
        {label}
      </Text>
      <Icon name={open ? "chevron-up" : "chevron-down"} tone="brand" size={18} />
    </Touchable>
  );
}
