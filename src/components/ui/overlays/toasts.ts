import Toast from "react-native-toast-message";

import { messageFor } from "@/lib/errors";

type Undo = () => Promise<unknown>;

/** A sheet that opens this soon after a toast was not opened by the player, who has yet to see the toast. */
const UNSEEN_FOR_MS = 1000;

let latest: { message: string; undo?: Undo; at: number } | undefined;

export function showToast(message: string, undo?: Undo): void {
  latest = { message, undo, at: Date.now() };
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

/** Hands failures to `show` until the returned function is called, which offers again an Undo that was covered. */
export function coverToasts(show: typeof toastFailure): () => void {
  failureShowers.push(show);
  const covered = latest?.undo && Date.now() - latest.at < UNSEEN_FOR_MS ? latest : undefined;
  return () => {
    failureShowers.splice(failureShowers.indexOf(show), 1);
    if (covered && covered === latest) showToast(covered.message, covered.undo);
  };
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
