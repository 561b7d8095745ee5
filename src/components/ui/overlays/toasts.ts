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

/** At the top, where the keyboard can't cover it. */
function toastFailure(message: string): void {
  Toast.show({ type: "failed", text1: message, position: "top", visibilityTime: 6000 });
}

const failureShowers: (typeof toastFailure)[] = [];

/** Hands failures to `show` in place of a toast, until the returned function is called. */
export function divertFailures(show: typeof toastFailure): () => void {
  failureShowers.push(show);
  return () => void failureShowers.splice(failureShowers.indexOf(show), 1);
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
    (failureShowers.at(-1) ?? toastFailure)(messageFor(error, otherwise));
    return false;
  }
}

/** `attempt`, then a toast that says what was done and offers to undo it. */
export const attemptWithUndo = (work: Promise<{ undo: Undo }>, done: string): Promise<boolean> =>
  attempt(work.then(({ undo }) => showToast(done, undo)));
