import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../Text";

export type FieldProps = { label: string; hint?: string; error?: string; className?: string };

/** A label over an input, and its error or hint under it. */
export function Field({
  label,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className={clsx("gap-1.5", className)}>
      <Text variant="detail" weight="semibold" tone="ink">
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="detail" tone="loss" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption">{hint}</Text>
      ) : null}
    </View>
  );
}
