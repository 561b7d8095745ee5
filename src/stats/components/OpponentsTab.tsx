import type { ReactElement } from "react";

import { Columns } from "@/components/ui";

import type { Scope } from "../scope";
import { GroupSection } from "./GroupSection";

export function OpponentsTab({ scope }: { scope: Scope }): ReactElement {
  return (
    <Columns
      first={
        <GroupSection
          scope={scope}
          by="opponent"
          whenEmpty="Name a game's opponent to start a record against them."
        />
      }
      second={
        <>
          <GroupSection scope={scope} by="partner" />
          <GroupSection
            scope={scope}
            by="venue"
            whenEmpty="Give your games a venue to see where you do best."
          />
        </>
      }
    />
  );
}
