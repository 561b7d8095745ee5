import type { ReactElement, ReactNode } from "react";

import { Columns } from "@/components/ui";

import type { Career } from "../careers";
import { milestonesAhead } from "../milestones";
import { MilestoneProgress } from "./MilestoneProgress";
import { RowsSection } from "./RowsSection";

type Props = { career: Career; achievements: ReactNode };

export function MilestonesTab({ career, achievements }: Props): ReactElement {
  return (
    <Columns
      first={
        <RowsSection
          label="Career milestones"
          items={milestonesAhead(career.role, career.games)}
          first={4}
          renderRow={(milestones) => (
            <MilestoneProgress key={milestones.stat.key} career={career} milestones={milestones} />
          )}
        />
      }
      second={achievements}
    />
  );
}
