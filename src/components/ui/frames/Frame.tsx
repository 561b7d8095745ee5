import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useScheme, useViewport } from "@/theme/hooks";

export type FrameProps = {
  /** Stays in view at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls by itself and keeps its own gutter, as a `GroupedList` does. */
  scroll?: boolean;
  children: ReactNode;
};

type Props = FrameProps & {
  header?: ReactNode;
  /** Scrolls with the content, behind it and as wide as the screen. It is dark. */
  backdrop?: ReactNode;
};

const FOOTER_HEIGHT = 80;

function FrontStatusBar({ light }: { light: boolean }): ReactElement | null {
  return useIsFocused() ? <StatusBar style={light ? "light" : "dark"} /> : null;
}

/** Owns a screen's insets, width, scrolling and keyboard. */
export function Frame({ header, backdrop, footer, scroll = true, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { frame } = useViewport();
  const scheme = useScheme();
  return (
    <View className="flex-1 bg-page" style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
      <FrontStatusBar light={Boolean(backdrop) || scheme === "dark"} />
      <View className={backdrop ? "bg-band" : "bg-page"} style={{ height: insets.top }} />
      {header ? (
        <View className="pb-2 pt-3" style={frame}>
          {header}
        </View>
      ) : null}
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={24 + (footer ? FOOTER_HEIGHT : 0)}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={{ flexGrow: 1 }}
        >
          {backdrop}
          <View
            className="grow gap-6 pt-2"
            style={{ ...frame, paddingBottom: 24 + (footer ? 0 : insets.bottom) }}
          >
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        children
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className="border-t border-line bg-page pt-3"
            style={{ ...frame, paddingBottom: 12 + insets.bottom }}
          >
            <View className="w-full max-w-[520px] gap-3 self-center">{footer}</View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
