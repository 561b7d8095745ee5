import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { createStore } from "zustand";

import type { Handover } from "../handover";
import { useSourceServices } from "../hooks";

/** A share holds files, so it can't travel in the route's params. */
const waitingShare = createStore<Handover | null>(() => null);

/** Opens Import with whatever another app shares. */
export function IncomingShareHost(): ReactElement {
  const navigation = useNavigation();
  const { ShareReceiver } = useSourceServices();

  function openImport(handover: Handover): void {
    navigation.navigate("Import", undefined, { pop: true });
    waitingShare.setState(handover, true);
  }

  return <ShareReceiver onShare={openImport} />;
}

/** Takes each share once, whether it came before the screen opened or while it is open. */
export function useIncomingShare(onShare: (handover: Handover) => void): void {
  const take = useEffectEvent((handover: Handover | null) => {
    if (!handover) return;
    waitingShare.setState(null, true);
    onShare(handover);
  });
  useEffect(() => {
    take(waitingShare.getState());
    return waitingShare.subscribe((handover) => take(handover));
  }, []);
}
