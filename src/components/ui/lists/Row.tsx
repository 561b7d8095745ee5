import type { ReactElement, ReactNode } from "react";
import { type AccessibilityProps, View } from "react-native";

import { Touchable } from "../controls/Touchable";
import { Icon, type IconName } from "../Icon";
import { IconTile } from "../IconTile";
import { Text } from "../Text";
import type { Tint } from "../tints";

export type RowProps = Pick<AccessibilityProps, "role" | "aria-checked"> & {
  title: string;
  detail?: ReactNode;
  icon?: IconName;
  tint?: Tint;
  /** In place of the icon. */
  leading?: ReactNode;
  /** In place of the chevron that a tappable row has. */
  trailing?: ReactNode;
  /** A control of its own, beside the tappable part. */
  control?: ReactNode;
  onPress?: () => void;
};

const LAYOUT = "min-h-16 flex-1 flex-row items-center gap-3 px-4 py-2.5";

export function Row(props: RowProps): ReactElement {
  const { title, detail, icon, tint, leading, trailing, control, onPress, ...access } = props;
  const chevron = onPress && !control ? <Icon name="chevron-forward" tone="muted" size={18} /> : null;
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tint={tint} />)}
      <View className="flex-1">
        <Text variant="strong" tone={tint === "loss" ? "loss" : "ink"} numberOfLines={3}>
          {title}
        </Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  const label = typeof detail === "string" && detail && !leading && !trailing ? `${title}, ${detail}` : null;
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Touchable {...access} label={label} onPress={onPress} className={LAYOUT}>
          {content}
        </Touchable>
      ) : (
        <View className={LAYOUT}>{content}</View>
      )}
      {control ? <View className="-ml-1 pr-4">{control}</View> : null}
    </View>
  );
}
