import Ionicons from "@expo/vector-icons/Ionicons";
import { OpenSans_400Regular } from "@expo-google-fonts/open-sans/400Regular";
import { OpenSans_600SemiBold } from "@expo-google-fonts/open-sans/600SemiBold";
import { OpenSans_700Bold } from "@expo-google-fonts/open-sans/700Bold";
import { Pacifico_400Regular } from "@expo-google-fonts/pacifico/400Regular";
import { useFonts } from "expo-font";
import { hideAsync } from "expo-splash-screen";
import { type ReactElement, useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { messageFor } from "@/lib/errors";

import { Navigator } from "./navigation/Navigator";
import { Providers } from "./Providers";
import type { Runtime, Services } from "./runtime";
import { Setback } from "./Setback";

const FONTS = {
  OpenSans_400Regular,
  OpenSans_600SemiBold,
  OpenSans_700Bold,
  Pacifico_400Regular,
  ...Ionicons.font,
};

type Props = { services: Services; open: () => Promise<Runtime> };
type Outcome = { runtime: Runtime } | { error: unknown };

/** Holds the splash screen until the fonts and the records are in, and offers a way on if either goes wrong. */
export function Launch({ services, open }: Props): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [crashed, setCrashed] = useState(false);
  const opening = outcome === null;
  const ready = !opening && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (!opening) return;
    open().then(
      (runtime) => setOutcome({ runtime }),
      (error: unknown) => setOutcome({ error }),
    );
  }, [open, opening]);

  useEffect(() => {
    if (ready) void hideAsync();
  }, [ready]);

  if (!ready) return null;
  if ("error" in outcome) {
    return (
      <Setback
        title="Couldn't open your games"
        message={messageFor(
          outcome.error,
          "Nothing has been erased. If the device is short of space, free some and try again.",
        )}
        action="Try again"
        onAction={() => setOutcome(null)}
      />
    );
  }
  return (
    <ErrorBoundary
      onReset={() => setCrashed(true)}
      fallbackRender={({ resetErrorBoundary }) => (
        <Setback
          title="Something went wrong"
          message="Everything you saved is safe."
          action="Back to Home"
          onAction={resetErrorBoundary}
        />
      )}
    >
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <Providers services={services} runtime={outcome.runtime}>
            <Navigator startAtHome={crashed} />
          </Providers>
        </KeyboardProvider>
      </SafeAreaProvider>
    </ErrorBoundary>
  );
}
