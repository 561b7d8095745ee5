import { Children, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

const NARROWEST = 150;

/** Two short fields side by side, or one over the other where they would be cramped. */
export function FieldPair({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, (field) =>
        field ? (
          <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: NARROWEST * fontScale }}>{field}</View>
        ) : null,
      )}
    </View>
  );
}
