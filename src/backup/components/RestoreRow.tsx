import { type ReactElement, useState } from "react";

import { attempt, Row, useSystem } from "@/components/ui";
import { useCore } from "@/records/hooks";

import { planRestore, type RestorePlan } from "../restore";
import { RestoreSheet } from "./RestoreSheet";

export function RestoreRow(): ReactElement {
  const core = useCore();
  const { pickFile } = useSystem();
  const [plan, setPlan] = useState<RestorePlan | null>(null);

  async function choose(): Promise<void> {
    const file = await pickFile();
    if (file) setPlan(await planRestore(core, file));
  }

  return (
    <>
      <Row
        icon="archive-outline"
        title="Restore"
        detail="From a Laceup backup"
        onPress={() => attempt(choose(), "Couldn't open that file.")}
      />
      {plan && <RestoreSheet plan={plan} onClose={() => setPlan(null)} />}
    </>
  );
}
