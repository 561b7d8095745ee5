import { act, fireEvent, screen, waitForElementToBeRemoved } from "@testing-library/react-native";

import { createPhotos } from "@/highlights";
import { PhotosProvider } from "@/highlights/hooks";

import { testCore } from "../../../test/support/device";
import { addGame, addTeam } from "../../../test/support/records";
import { renderScreen } from "../../../test/support/renderScreen";
import { LogGameScreen } from "../components";

const press = (name, role = "button") => fireEvent.press(screen.getByRole(role, { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const shown = (...labels) => labels.map((label) => screen.getByLabelText(label).props.value);

async function openForm(team = {}, picked = []) {
  const { core, device, tables } = await testCore();
  await addTeam(core, team);
  const game = await addGame(core, "2027-01-06T21:15");
  const system = renderScreen(
    core,
    <PhotosProvider value={createPhotos(core, { pickPictures: async () => picked })}>
      <LogGameScreen game={game} />
    </PhotosProvider>,
  );
  return { core, game, device, tables, system };
}

it("starts blank, gives 0 in one tap and clears it with another", async () => {
  await openForm();
  press("Increase Goals");
  press("Set Assists to 0");
  expect(shown("Goals", "Assists", "Penalty minutes")).toEqual(["1", "0", ""]);
  press("Clear Assists");
  expect(shown("Assists")).toEqual([""]);
});

it("zeroes the rest of the visible counts, but no workload", async () => {
  await openForm({ sportId: "softball", role: "batter" });
  press("Increase Hits");
  press("Rest were zero");
  press("More stats");
  expect(shown("At-bats", "Hits", "Runs", "Home runs", "Doubles")).toEqual(["", "1", "0", "0", ""]);
});

it("fills in a goalie's full game from the team's regulation length", async () => {
  await openForm({ regulation: 45 });
  press("Goalie", "radio");
  press("Full game");
  expect(shown("Minutes", "Minutes, seconds")).toEqual(["45", "00"]);
});

it("follows the score until the result is overridden, and offers the way back", async () => {
  await openForm();
  type("Our score", "5");
  type("Their score", "3");
  expect(screen.getByRole("radio", { name: "Win" })).toBeChecked();
  press("Tie", "radio");
  type("Their score", "9");
  expect(screen.getByRole("radio", { name: "Tie" })).toBeChecked();
  press("Use the score");
  expect(screen.getByRole("radio", { name: "Loss" })).toBeChecked();
});

it("shows a log that sync brings while the form is untouched, and never replaces what was typed", async () => {
  const { core, game } = await openForm();
  const arrives = (updatedAt, goals) =>
    act(() =>
      core.records.merge(
        [{ type: "log", id: game.id, updatedAt, data: { stats: { goals }, loggedAt: 1 } }],
        true,
      ),
    );
  await arrives(1, 2);
  expect(shown("Goals", "Assists")).toEqual(["2", ""]);
  press("Increase Assists");
  await arrives(2, 3);
  expect(shown("Goals", "Assists")).toEqual(["2", "1"]);
});

it("stops at seven sets", async () => {
  await openForm({ sportId: "volleyball", role: "setter" });
  for (let added = 0; added < 4; added++) press("Add set");
  expect(screen.getByLabelText("Set 7, our score")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add set" })).toBeNull();
});

it("unfolds a malformed stat that was folded away, and forgets it with its role", async () => {
  const { tables } = await openForm();
  press("More stats");
  type("Shots", "lots");
  press("Fewer stats");
  press("Save game");
  expect(await screen.findByText("Enter a whole number")).toBeOnTheScreen();
  expect(tables().log.size).toBe(0);
  press("Goalie", "radio");
  await waitForElementToBeRemoved(() => screen.getByText("Fix what is marked to save."));
});

it("keeps what was typed when a save fails", async () => {
  const { device } = await openForm();
  device.database.failWrites = true;
  type("Goals", "2");
  press("Save game");
  expect(await screen.findByText(/Couldn't save that/)).toBeOnTheScreen();
  expect(shown("Goals")).toEqual(["2"]);
});

it("explains that highlights stay text-only when photos are denied", async () => {
  const { system } = await openForm({}, "denied");
  type("Highlight", "Top shelf");
  press("Add photo");
  expect(await screen.findByText(/Highlights stay text-only/)).toBeOnTheScreen();
  press("Open settings");
  expect(system.openSystemSettings).toHaveBeenCalled();
  expect(shown("Highlight")).toEqual(["Top shelf"]);
});
