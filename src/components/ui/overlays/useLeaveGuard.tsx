import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useRef, useState } from "react";

import { ConfirmSheet } from "./ConfirmSheet";

type LeaveGuard = {
  /** To be rendered in the screen. */
  guard: ReactElement | null;
  /** Leaves without asking, once the input has been saved. It goes back unless told another way to go. */
  leave: (go?: () => void) => void;
};

/** Asks before a screen with unsaved input is left, whether by button, gesture or link. */
export function useLeaveGuard(unsaved: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const released = useRef(false);

  usePreventRemove(unsaved, ({ data }) => {
    if (released.current) navigation.dispatch(data.action);
    else setHeld(data.action);
  });

  const guard = held && (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you entered here hasn't been saved."
      confirmLabel="Discard"
      keepLabel="Keep editing"
      onClose={() => setHeld(null)}
      onConfirm={() => {
        setHeld(null);
        navigation.dispatch(held);
      }}
    />
  );

  function leave(go?: () => void): void {
    released.current = true;
    if (go) go();
    else navigation.goBack();
  }

  return { guard, leave };
}
