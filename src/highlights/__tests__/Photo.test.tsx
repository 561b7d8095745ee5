import { act, screen } from "@testing-library/react-native";

import { testCore } from "../../../test/support/device";
import { renderScreen } from "../../../test/support/renderScreen";
import { Photo } from "../components/Photo";

it("shows a photo as soon as it reaches this device", async () => {
  const { core } = await testCore();
  renderScreen(core, <Photo photoId="late" />);
  expect(await screen.findByText("Not on this device yet")).toBeOnTheScreen();
  await act(() => core.photoStore.write("late", Uint8Array.of(1)));
  expect(await screen.findByLabelText("Highlight photo")).toBeOnTheScreen();
  expect(screen.queryByText("Not on this device yet")).toBeNull();
});
