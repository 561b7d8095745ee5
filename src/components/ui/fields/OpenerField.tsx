import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { Keyboard, View } from "react-native";

import { Touchable } from "../controls/Touchable";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Field, type FieldProps } from "./Field";

type Props = FieldProps & {
  text: string | undefined;
  placeholder: string;
  leading?: ReactNode;
  onOpen: () => void;
  onClear?: () => void;
};

/** A field that shows its value and opens a picker to change it. */
export function OpenerField({ text, placeholder, leading, onOpen, onClear, ...field }: Props): ReactElement {
  const clearable = onClear && text !== undefined;
  return (
    <Field {...field}>
      <View
        className={clsx(
          "flex-row rounded-control border bg-card",
          field.error ? "border-loss" : "border-line",
        )}
      >
        {leading ? (
          <View className="pointer-events-none absolute inset-y-0 left-3 w-8 items-center justify-center">
            {leading}
          </View>
        ) : null}
        <Touchable
          label={`${field.label}: ${text ?? placeholder}`}
          onPress={() => {
            Keyboard.dismiss();
            onOpen();
          }}
          className={clsx(
            "min-h-[50px] flex-1 flex-row items-center gap-2.5 py-1",
            leading ? "pl-[52px]" : "pl-4",
            !clearable && "pr-3",
          )}
        >
          <Text
            variant="button"
            weight="regular"
            tone={text ? "ink" : "muted"}
            className="flex-1"
            numberOfLines={2}
          >
            {text ?? placeholder}
          </Text>
          {!clearable && <Icon name="chevron-down" tone="muted" size={18} />}
        </Touchable>
        {clearable && (
          <Touchable
            label={`Clear ${field.label}`}
            onPress={onClear}
            className="w-11 items-center justify-center"
          >
            <Icon name="close-circle" tone="muted" />
          </Touchable>
        )}
      </View>
    </Field>
  );
}
