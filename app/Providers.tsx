import { createElement, type Provider, type ReactElement, type ReactNode } from "react";
import { useStore } from "zustand";

import { AskServicesProvider } from "@/ask/hooks";
import { CalendarProvider } from "@/calendar/hooks";
import { SchemeView, SystemProvider, ToastHost } from "@/components/ui";
import { PhotosProvider } from "@/highlights/hooks";
import { MomentProvider } from "@/lib/hooks";
import { CoreProvider, TablesProvider } from "@/records/hooks";
import { RemindersProvider } from "@/reminders/hooks";
import { ScanServicesProvider } from "@/scans/hooks";
import { SourceServicesProvider } from "@/sources/hooks";
import { SyncProvider } from "@/sync/hooks";
import { VenueServicesProvider } from "@/venues/hooks";

import type { Runtime, Services } from "./runtime";
import { useChosenScheme } from "./useChosenScheme";
import { useTickingMoment } from "./useTickingMoment";

type Props = { services: Services; runtime: Runtime; children: ReactNode };
type Layer = (inner: ReactElement) => ReactElement;

function layer<Value>(provider: Provider<Value | null>, value: NoInfer<Value>): Layer {
  return function provide(inner) {
    return createElement(provider, { value }, inner);
  };
}

export function Providers({ services, runtime, children }: Props): ReactElement {
  const { core } = runtime;
  const scheme = useChosenScheme(core, services);
  const moment = useTickingMoment(services);
  const tables = useStore(core.records.store);
  const layers = [
    layer(CoreProvider, core),
    layer(TablesProvider, tables),
    layer(MomentProvider, moment),
    layer(SystemProvider, services),
    layer(VenueServicesProvider, services),
    layer(SourceServicesProvider, services),
    layer(ScanServicesProvider, services),
    layer(AskServicesProvider, services),
    layer(RemindersProvider, runtime.reminders),
    layer(CalendarProvider, runtime.calendar),
    layer(PhotosProvider, runtime.photos),
    layer(SyncProvider, runtime.sync),
  ];
  return layers.reduceRight(
    (inner, wrap) => wrap(inner),
    <SchemeView scheme={scheme} className="flex-1 overflow-hidden bg-page">
      {children}
      <ToastHost />
    </SchemeView>,
  );
}
