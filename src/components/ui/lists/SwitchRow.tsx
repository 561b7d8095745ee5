import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Touchable } from "../controls/Touchable";
import { Row, type RowProps } from "./Row";

type Props = Pick<RowProps, "title" | "detail" | "icon" | "tint"> & {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({ value, onChange, disabled, ...row }: Props): ReactElement {
  const control = (
    <Touchable
      role="switch"
      label={row.title}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="min-h-11 justify-center"
    >
      <View
        className={clsx(
          "h-8 w-[52px] justify-center rounded-full border-2 px-0.5",
          value ? "items-end border-brand bg-brand" : "border-muted bg-well",
        )}
      >
        <View className={clsx("rounded-full", value ? "h-6 w-6 bg-on-brand" : "ml-1 h-4 w-4 bg-muted")} />
      </View>
    </Touchable>
  );
  return <Row {...row} control={control} />;
}
