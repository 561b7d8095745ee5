import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";

type Props = PressableProps & { label: string };

/** Anything tappable. It can't be written without a label, and it shows that it was pressed. */
export function Touchable({ label, role = "button", className, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={clsx("active:opacity-60", rest.disabled && "opacity-40", className)}
      {...rest}
    />
  );
}
