import { clsx } from "clsx";
import type { ReactElement, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { usePalette, useScheme } from "@/theme/hooks";

export type TextBoxProps = Omit<TextInputProps, "value" | "onChange" | "onChangeText"> & {
  label: string;
  value: string | null | undefined;
  onChange: (text: string) => void;
  invalid?: boolean;
  /** For the one input that a screen is about. */
  large?: boolean;
  /** With no box and no type of its own: `className` gives it both. */
  bare?: boolean;
  ref?: Ref<TextInput>;
};

/** A text input whose label is only read out. `TextField` shows it too. */
export function TextBox({
  label,
  value,
  onChange,
  invalid,
  large,
  bare,
  className,
  ...rest
}: TextBoxProps): ReactElement {
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      value={value ?? ""}
      onChangeText={onChange}
      maxFontSizeMultiplier={2}
      keyboardAppearance={useScheme()}
      placeholderTextColor={palette.muted}
      cursorColor={palette.brand}
      textAlignVertical={rest.multiline ? "top" : "center"}
      className={clsx(
        "text-ink web:outline-none",
        !bare && [
          "rounded-control bg-card px-4 py-3 font-regular focus:border-brand",
          large ? "border-2 text-18" : "border text-16",
          rest.multiline ? "min-h-24" : "min-h-[52px]",
          invalid ? "border-loss" : "border-line",
        ],
        className,
      )}
      {...rest}
    />
  );
}
