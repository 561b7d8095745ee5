import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useDeferredValue } from "react";

import { TablesProvider, useTables } from "@/records/hooks";

/** The screen in front sees each change at once. Those behind it catch up afterwards, so they never slow a tap. */
function ScreenRecords({ children }: { children: ReactNode }): ReactElement {
  const latest = useTables();
  const deferred = useDeferredValue(latest);
  return <TablesProvider value={useIsFocused() ? latest : deferred}>{children}</TablesProvider>;
}

export const screenLayout = ({ children }: { children: ReactNode }): ReactElement => (
  <ScreenRecords>{children}</ScreenRecords>
);
