import type { ReactElement, ReactNode } from "react";
import { Modal } from "react-native";

import { OneAtATime } from "./OneAtATime";

type Props = { label: string; onClose: () => void; children: ReactNode };

/** A clear layer over the whole app, for a sheet or a viewer. It waits for any that is open. */
export function Overlay({ label, onClose, children }: Props): ReactElement {
  return (
    <OneAtATime>
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        supportedOrientations={["portrait", "landscape"]}
        aria-label={label}
        onRequestClose={onClose}
      >
        {children}
      </Modal>
    </OneAtATime>
  );
}
