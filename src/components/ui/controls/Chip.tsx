import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "./Touchable";

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Given for a chip that is one of several choices. */
  selected?: boolean;
  /** Several of the choices can be on at once. */
  multiple?: boolean;
  /** For something that could be added. */
  dashed?: boolean;
  spokenLabel?: string;
};

export function Chip({
  label,
  onPress,
  icon,
  selected,
  multiple,
  dashed = false,
  spokenLabel,
}: Props): ReactElement {
  const tone = selected ? "on-brand" : dashed ? "muted" : "brand";
  const look = selected ? "bg-brand" : dashed ? "border border-dashed border-muted" : "bg-brand-tint";
  return (
    <Touchable
      label={spokenLabel ?? label}
      role={selected === undefined ? "button" : multiple ? "checkbox" : "radio"}
      aria-checked={selected}
      onPress={onPress}
      className="min-h-11 max-w-full justify-center py-1"
    >
      <View
        className={clsx(
          "min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full px-3.5 py-1",
          look,
        )}
      >
        {icon && <Icon name={icon} tone={tone} size={15} />}
        <Text variant="detail" weight="semibold" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function Chips({ children }: { children: ReactNode }): ReactElement {
  return <View className="-my-1 flex-row flex-wrap gap-x-2">{children}</View>;
}
