import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { testCore } from "../../../test/support/device";
import { addGame, addTeam } from "../../../test/support/records";
import { renderScreen } from "../../../test/support/renderScreen";
import { TeamEditorScreen } from "../components";

const press = (name) => fireEvent.press(screen.getByRole("button", { name }));

it("says what is missing beside each field and saves nothing", async () => {
  const { core, tables } = await testCore();
  renderScreen(core, <TeamEditorScreen />);
  fireEvent.changeText(screen.getByLabelText("Game length"), "1.5");
  press("Save team");
  expect(await screen.findByText("Give the team a name")).toBeOnTheScreen();
  expect(screen.getByText("Enter a length from 1 to 1440 minutes")).toBeOnTheScreen();
  expect(tables().team.size).toBe(0);
});

it("tells the player when a save fails, and keeps what they typed", async () => {
  const { core, device, tables } = await testCore();
  renderScreen(core, <TeamEditorScreen team={await addTeam(core)} />);
  device.database.failWrites = true;
  fireEvent.changeText(screen.getByLabelText("Team name"), "Early Birds");
  press("Save team");
  expect(await screen.findByText(/Couldn't save that/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Team name")).toHaveDisplayValue("Early Birds");
  expect(tables().team.get("owls").name).toBe("Night Owls");
});

it("says what goes with a team before deleting it", async () => {
  const { core, tables } = await testCore();
  const team = await addTeam(core);
  const { id } = await addGame(core, "2027-01-06T21:15");
  await addGame(core, "2027-01-13T21:15");
  await core.records.commit((draft) => draft.put("log", { id, loggedAt: draft.now }));
  renderScreen(core, <TeamEditorScreen team={team} />);
  press("Delete team");
  await waitFor(() => expect(screen.getByText(/2 games, 1 log and 0 photos/)).toBeOnTheScreen());
  expect(tables().game.size).toBe(2);
});
