import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";

type Props = PressableProps & {
  /** Null for a card or a row whose own text says it all. A label must hold all the text that shows. */
  label: string | null;
};

/** Anything tappable. It can't be written without a label, and it shows that it was pressed. */
export function Touchable({ label, role = "button", className, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label ?? undefined}
      className={clsx("active:opacity-60", rest.disabled && "opacity-40", className)}
      {...rest}
    />
  );
}
