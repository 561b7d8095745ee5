import type { ReactElement } from "react";
import { View } from "react-native";

type Props = { label: string; fraction: number };

export function ProgressBar({ label, fraction }: Props): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-line"
    >
      <View className="h-full bg-gold-fill" style={{ width: `${percent}%` }} />
    </View>
  );
}
