import type { ReactElement } from "react";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { SchemeView } from "../brand/SchemeView";
import { Touchable } from "../controls/Touchable";
import { Icon } from "../Icon";
import { Text } from "../Text";

function renderToast({
  type,
  text1,
  isVisible,
  props,
}: ToastConfigParams<{ onUndo?: () => void }>): ReactElement | null {
  if (!isVisible) return null;
  const failed = type === "failed";
  return (
    <View className="w-full max-w-[520px] px-5">
      <SchemeView
        scheme="dark"
        role={failed ? "alert" : "status"}
        aria-live="polite"
        className="min-h-14 flex-row items-center gap-3 rounded-control bg-band-button px-4 py-1.5"
      >
        <Icon name={failed ? "alert-circle" : "checkmark-circle"} tone={failed ? "loss" : "brand"} />
        <Text variant="detail" tone="ink" weight="semibold" className="flex-1">
          {text1}
        </Text>
        {props.onUndo && (
          <Touchable
            label="Undo"
            onPress={props.onUndo}
            className="min-h-11 min-w-11 items-end justify-center"
          >
            <Text weight="bold" tone="gold">
              Undo
            </Text>
          </Touchable>
        )}
      </SchemeView>
    </View>
  );
}

const CONFIG: ToastConfig = { done: renderToast, failed: renderToast };

/** Clear of the tab bar and of a screen's footer. */
const ABOVE_FOOTER = 92;

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : 200;
  return (
    <Toast
      type="done"
      config={CONFIG}
      animationConfig={{ type: "timing", duration }}
      topOffset={insets.top + 68}
      bottomOffset={insets.bottom + ABOVE_FOOTER}
    />
  );
}
