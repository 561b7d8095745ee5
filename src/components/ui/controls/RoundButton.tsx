import { clsx } from "clsx";
import type { ReactElement } from "react";

import { Icon, type IconName } from "../Icon";
import { Touchable } from "./Touchable";

type Props = { label: string; icon: IconName; onPress: () => void; onBand?: boolean; disabled?: boolean };

export function RoundButton({ icon, onBand = false, ...rest }: Props): ReactElement {
  const fill = onBand ? "bg-band-button" : "bg-brand-tint";
  return (
    <Touchable {...rest} className={clsx("h-11 w-11 items-center justify-center rounded-full", fill)}>
      <Icon name={icon} size={22} tone={onBand ? "white" : "ink"} />
    </Touchable>
  );
}
