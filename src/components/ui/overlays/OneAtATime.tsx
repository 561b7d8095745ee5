import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useId,
  useLayoutEffect,
  useState,
} from "react";
import { Platform } from "react-native";
import { createStore, type StoreApi, useStore } from "zustand";

const newLine = (): StoreApi<string[]> => createStore<string[]>(() => []);
const Line = createContext(newLine());

/** How long iOS takes to be rid of a modal that has no animation. */
const DISMISSAL_MS = 100;

/**
 * Shows its children once every earlier one beside it has gone. Those inside it form a line of their own. iOS
 * drops a modal that opens beside another, as when one import brings both a celebration and a question.
 */
export function OneAtATime({ children }: { children: ReactNode }): ReactElement | null {
  const id = useId();
  const line = use(Line);
  const [innerLine] = useState(newLine);
  const first = useStore(line, (ids) => ids[0] === id);
  useLayoutEffect(() => {
    line.setState((ids) => [...ids, id], true);
    const leave = (): void => line.setState((ids) => ids.filter((other) => other !== id), true);
    return Platform.OS === "ios" ? () => void setTimeout(leave, DISMISSAL_MS) : leave;
  }, [id, line]);
  return first ? <Line value={innerLine}>{children}</Line> : null;
}
