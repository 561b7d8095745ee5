import type { ReactElement } from "react";

import { Button, Notice, Sheet } from "@/components/ui";

type Props = { warnings: string[]; onSave: () => unknown; onClose: () => void };

export function WarningsSheet({ warnings, onSave, onClose }: Props): ReactElement {
  const footer = (
    <>
      <Button label="Save anyway" onPress={onSave} />
      <Button variant="secondary" label="Keep editing" onPress={onClose} />
    </>
  );
  return (
    <Sheet
      title="Does this look right?"
      message="House rules vary, so it's your call."
      footer={footer}
      onClose={onClose}
    >
      {warnings.map((warning) => (
        <Notice key={warning} title={warning} />
      ))}
    </Sheet>
  );
}
