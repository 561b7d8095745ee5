import { createContext, type ReactElement, type ReactNode, use, useId, useLayoutEffect } from "react";
import { create } from "zustand";

const useLine = create<string[]>(() => []);
const HasTurn = createContext(false);

/**
 * Shows its children once every earlier one has gone, unless it lies inside one that is showing. iOS drops a
 * modal that opens beside another, as when one import brings both a celebration and a question.
 */
export function OneAtATime({ children }: { children: ReactNode }): ReactElement | null {
  const id = useId();
  const nested = use(HasTurn);
  const first = useLine((line) => line[0] === id);
  useLayoutEffect(() => {
    if (nested) return undefined;
    useLine.setState((line) => [...line, id], true);
    return () => useLine.setState((line) => line.filter((other) => other !== id), true);
  }, [id, nested]);
  return nested || first ? <HasTurn value>{children}</HasTurn> : null;
}
