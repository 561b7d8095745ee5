import { clsx } from "clsx";
import { type ReactElement, useRef } from "react";
import { ActivityIndicator } from "react-native";

import { usePalette } from "@/theme/hooks";

import { Icon, type IconName } from "../Icon";
import { Text, type Tone } from "../Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: ["bg-brand", "on-brand"],
  secondary: ["border border-line bg-card", "ink"],
  tinted: ["bg-brand-tint", "brand"],
  gold: ["bg-gold-fill", "on-gold"],
  danger: ["bg-loss-tint", "loss"],
  quiet: ["", "brand"],
} as const satisfies Record<string, [string, Tone]>;

type Props = {
  label: string;
  /** When it returns a promise, further taps are ignored until that settles. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  small?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** Read out in place of the label, where several buttons share one. */
  spokenLabel?: string;
  className?: string;
};

export function Button(props: Props): ReactElement {
  const { label, onPress, variant = "primary", small, icon, trailingIcon, disabled, busy } = props;
  const [look, tone] = VARIANTS[variant];
  const palette = usePalette();
  const running = useRef(false);

  function press(): void {
    if (running.current) return;
    const outcome = onPress();
    if (!(outcome instanceof Promise)) return;
    running.current = true;
    void outcome.finally(() => (running.current = false));
  }

  return (
    <Touchable
      label={props.spokenLabel ?? label}
      onPress={press}
      disabled={disabled || busy}
      className={clsx(
        "flex-row items-center justify-center gap-2 rounded-control px-4 py-2",
        small ? "min-h-11" : "min-h-14",
        look,
        props.className,
      )}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={18} />
      )}
      <Text variant={small ? "strong" : "button"} tone={tone} className="shrink text-center">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} tone={tone} size={18} />}
    </Touchable>
  );
}
