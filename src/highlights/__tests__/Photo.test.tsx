import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { testCore } from "../../../test/support/device";
import { addGame, addTeam } from "../../../test/support/records";
import { renderScreen } from "../../../test/support/renderScreen";
import { Photo } from "../components/Photo";
import { PhotoViewer } from "../components/PhotoViewer";

it("shows a photo as soon as it reaches this device", async () => {
  const { core } = await testCore();
  renderScreen(core, <Photo photoId="late" />);
  expect(await screen.findByText("Not on this device yet")).toBeOnTheScreen();
  await act(() => core.photoStore.write("late", Uint8Array.of(1)));
  expect(await screen.findByLabelText("Highlight photo")).toBeOnTheScreen();
  expect(screen.queryByText("Not on this device yet")).toBeNull();
});

it("says inside the viewer, which covers every toast, that a photo couldn't be shared", async () => {
  const { core } = await testCore();
  await addTeam(core);
  const game = await addGame(core, "2027-01-06T21:15");
  await core.photoStore.write("goal", Uint8Array.of(1));
  const among = [{ game, highlight: { id: "one", photoId: "goal", text: null } }];
  const system = renderScreen(core, <PhotoViewer among={among} startId="one" onClose={() => {}} />);
  system.shareFile.mockRejectedValue(new Error("No space left"));
  fireEvent.press(await screen.findByRole("button", { name: "Share photo" }));
  expect(
    await within(screen.getByLabelText("Photo")).findByText("Couldn't share that photo."),
  ).toBeOnTheScreen();
});
