import type { ReactElement } from "react";

import { Button } from "../controls/Button";
import { Sheet } from "./Sheet";

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  keepLabel: string;
  onConfirm: () => unknown;
  onClose: () => void;
};

/** Asks before something is thrown away. */
export function ConfirmSheet({ confirmLabel, keepLabel, onConfirm, ...sheet }: Props): ReactElement {
  const footer = (
    <>
      <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      <Button variant="secondary" label={keepLabel} onPress={sheet.onClose} />
    </>
  );
  return <Sheet {...sheet} footer={footer} />;
}
