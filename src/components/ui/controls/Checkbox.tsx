import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "../Icon";
import { Touchable } from "./Touchable";

type Props = { label: string; value: boolean; onChange: (value: boolean) => void; disabled?: boolean };

export function Checkbox({ value, onChange, ...rest }: Props): ReactElement {
  return (
    <Touchable
      {...rest}
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="h-11 w-11 items-center justify-center"
    >
      <View
        className={clsx(
          "h-6 w-6 items-center justify-center rounded-[8px]",
          value ? "bg-brand" : "border-2 border-muted",
        )}
      >
        {value && <Icon name="checkmark" tone="on-brand" size={16} />}
      </View>
    </Touchable>
  );
}
