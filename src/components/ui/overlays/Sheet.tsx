import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Scheme } from "@/theme";
import { useScheme, useViewport } from "@/theme/hooks";

import { SchemeView } from "../brand/SchemeView";
import { RoundButton } from "../controls/RoundButton";
import { Reveal } from "../frames/Reveal";
import { Text } from "../Text";
import { Overlay } from "./Overlay";
import { SheetFailure } from "./SheetFailure";

type Props = {
  title: string;
  message?: string;
  onClose: () => void;
  /** Buttons that stay in view under the content. */
  footer?: ReactNode;
  /** Leaves out the heading, for content that has its own. The title is still read out. */
  bare?: boolean;
  scheme?: Scheme;
  children?: ReactNode;
};

/** A bottom sheet on a phone and a dialog on a tablet. It is open for as long as it is mounted. */
export function Sheet({
  title,
  message,
  onClose,
  footer,
  bare = false,
  scheme,
  children,
}: Props): ReactElement {
  const { isTablet } = useViewport();
  const insets = useSafeAreaInsets();
  const outerScheme = useScheme();
  return (
    <Overlay label={title} onClose={onClose}>
      <SchemeView scheme={scheme ?? outerScheme} className="flex-1 bg-scrim">
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View
            className={clsx("flex-1 items-center", isTablet ? "justify-center pb-6" : "justify-end")}
            style={{ paddingTop: insets.top + 24 }}
          >
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
            <Reveal style={{ width: "100%", maxWidth: 520, flexShrink: 1 }}>
              <View
                className={clsx(
                  "shrink gap-4 border border-line bg-page",
                  isTablet ? "rounded-sheet pt-5" : "rounded-t-sheet pt-3",
                )}
                style={{ paddingBottom: 20 + (isTablet ? 0 : insets.bottom) }}
              >
                {!isTablet && <View className="-mb-1 h-1.5 w-12 self-center rounded-full bg-line" />}
                {!bare && (
                  <View className="flex-row items-center gap-3 px-5">
                    <Text variant="heading" role="heading" className="flex-1">
                      {title}
                    </Text>
                    <RoundButton label="Close" icon="close" onPress={onClose} />
                  </View>
                )}
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  className="grow-0"
                  contentContainerClassName="gap-4 px-5"
                >
                  {message ? <Text tone="muted">{message}</Text> : null}
                  {children}
                </ScrollView>
                <SheetFailure />
                {footer ? <View className="gap-3 px-5">{footer}</View> : null}
              </View>
            </Reveal>
          </View>
        </KeyboardAvoidingView>
      </SchemeView>
    </Overlay>
  );
}
