import Toast from "react-native-toast-message";

import { messageFor } from "@/lib/errors";

type Undo = () => Promise<unknown>;

export function showToast(message: string, undo?: Undo): void {
  const onUndo =
    undo &&
    (() => {
      Toast.hide();
      void attempt(undo().then(() => showToast("Undone")));
    });
  Toast.show({
    type: "done",
    text1: message,
    position: "bottom",
    visibilityTime: undo ? 8000 : 3000,
    props: { onUndo },
  });
}

/**
 * Waits for a command and says whether it worked. A failure is shown to the player: a `PlayerError` in its own
 * words, and any other as `otherwise`.
 */
export async function attempt(
  work: Promise<unknown>,
  otherwise: string = "Couldn't save that, so nothing has changed. Please try again.",
): Promise<boolean> {
  try {
    await work;
    return true;
  } catch (error) {
    // At the top, where neither the keyboard nor a sheet covers it.
    Toast.show({
      type: "failed",
      text1: messageFor(error, otherwise),
      position: "top",
      visibilityTime: 6000,
    });
    return false;
  }
}

/** `attempt`, then a toast that says what was done and offers to undo it. */
export const attemptWithUndo = (work: Promise<{ undo: Undo }>, done: string): Promise<boolean> =>
  attempt(work.then(({ undo }) => showToast(done, undo)));
