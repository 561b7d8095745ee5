import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";

import { Notice } from "../Notice";
import { coverToasts } from "./toasts";

/** A toast would lie under an open sheet, so a failure is shown inside it. */
export function SheetFailure(): ReactElement | null {
  const [message, setMessage] = useState<string | null>(null);
  useEffect(() => coverToasts(setMessage), []);
  return message ? (
    <View className="px-5">
      <Notice tint="loss" title={message} />
    </View>
  ) : null;
}
