import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

/** A card of a few rows with a line between them. A list that can grow long is a `GroupedList`. */
export function Rows({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="overflow-hidden rounded-card border border-line bg-card">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} className={index > 0 ? "border-t border-line" : "border-line"}>
            {row}
          </View>
        ))}
    </View>
  );
}
