import type { ReactElement } from "react";

import { attempt, type Choice, Segmented, useSystem } from "@/components/ui";
import type { Availability } from "@/records";
import { useCore, useTables } from "@/records/hooks";

import { setAvailability } from "../commands";
import { availabilityOf } from "../facts";

const CHOICES: Choice<Availability>[] = [
  { value: "in", label: "In", icon: "checkmark" },
  { value: "out", label: "Out", icon: "close" },
];

export function InOutControl({ gameId, className }: { gameId: string; className?: string }): ReactElement {
  const core = useCore();
  const { haptic } = useSystem();
  const value = availabilityOf(useTables(), gameId);

  function choose(chosen: Availability): void {
    haptic("choice");
    void attempt(setAvailability(core, gameId, chosen));
  }

  return (
    <Segmented
      label="Are you playing?"
      choices={CHOICES}
      value={value}
      onChange={choose}
      className={className}
    />
  );
}
