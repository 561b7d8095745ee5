import { type ReactElement, useState } from "react";

import { attempt, ConfirmSheet, Row } from "@/components/ui";

import { useSync } from "../hooks";

export function EraseRow(): ReactElement {
  const sync = useSync();
  const [step, setStep] = useState<"confirming" | "erasing" | null>(null);

  async function erase(): Promise<void> {
    setStep("erasing");
    await attempt(
      sync.eraseCloudCopy(),
      "Couldn't erase the cloud copy. Check your connection and try again.",
    );
    setStep(null);
  }

  return (
    <>
      <Row
        icon="trash-outline"
        tint="loss"
        title={step === "erasing" ? "Erasing…" : "Erase cloud copy"}
        trailing={null}
        onPress={step === "erasing" ? undefined : () => setStep("confirming")}
      />
      {step === "confirming" && (
        <ConfirmSheet
          title="Erase your cloud copy?"
          message="This deletes your games and photos from the server and turns sync off on all your devices. Each device keeps everything it has."
          confirmLabel="Erase it"
          keepLabel="Keep it"
          onConfirm={erase}
          onClose={() => setStep(null)}
        />
      )}
    </>
  );
}
