import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { render } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { SystemProvider, ToastHost } from "@/components/ui";
import { MomentProvider } from "@/lib/hooks";
import { momentOf } from "@/lib/time";
import type { Core } from "@/records";
import { CoreProvider, TablesProvider } from "@/records/hooks";

const Stack = createNativeStackNavigator();

/** Renders one screen as a phone would, over real records. */
export function renderScreen(core: Core, screen: ReactElement) {
  const moment = momentOf(core.clock);
  const system = {
    DateTimePicker: () => null,
    haptic: jest.fn(),
    shareFile: jest.fn(),
    pickFile: jest.fn(),
    openSystemSettings: jest.fn(),
  };
  function App() {
    return (
      <CoreProvider value={core}>
        <TablesProvider value={useStore(core.records.store)}>
          <MomentProvider value={moment}>
            <SystemProvider value={system}>
              <NavigationContainer>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="Screen">{() => screen}</Stack.Screen>
                </Stack.Navigator>
              </NavigationContainer>
              <ToastHost />
            </SystemProvider>
          </MomentProvider>
        </TablesProvider>
      </CoreProvider>
    );
  }
  render(<App />);
  return system;
}
