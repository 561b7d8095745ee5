import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { testCore } from "../../../test/support/device";
import { addGame, addTeam } from "../../../test/support/records";
import { renderScreen } from "../../../test/support/renderScreen";
import { sportById } from "../catalogue";
import { deleteSport, saveSport } from "../commands";
import { SportEditor } from "../components/SportEditor";
import { newStatDef } from "../form";

const press = (name, role = "button") => fireEvent.press(screen.getByRole(role, { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function save(onClose) {
  press("Save sport");
  await waitFor(() => expect(onClose).toHaveBeenCalled());
}

async function withDodgeball() {
  const { core, tables } = await testCore();
  const statDefs = [
    { ...newStatDef("k1"), label: "Catches" },
    { ...newStatDef("k2"), label: "Hits" },
  ];
  const { result: sport } = await saveSport(core, {
    id: "dodge",
    name: "Dodgeball",
    isSetBased: false,
    hasDoubles: false,
    statDefs,
  });
  await addTeam(core, { sportId: "dodge" });
  const { id } = await addGame(core, "2027-01-06T19:00");
  await core.records.commit((draft) => draft.put("log", { id, stats: { k1: 3 }, loggedAt: draft.now }));
  const onClose = jest.fn();
  renderScreen(core, <SportEditor sport={sport} onClose={onClose} />);
  await screen.findByLabelText("Sport name");
  return { core, tables, onClose };
}

it("makes a sport in the shape of a built-in one", async () => {
  const { core, tables } = await testCore();
  const [onSaved, onClose] = [jest.fn(), jest.fn()];
  renderScreen(core, <SportEditor onSaved={onSaved} onClose={onClose} />);
  type("Sport name", "Padel");
  press("Played in sets", "switch");
  press("Add stat");
  type("Stat name", "Quickest set");
  for (const choice of ["Time", "Best", "Lower"]) press(choice, "radio");
  press("Add stat");
  type("Stat name", "Smashes");
  press("Move up");
  await save(onClose);
  const sport = sportById(tables(), onSaved.mock.calls[0][0]);
  expect(sport).toMatchObject({ name: "Padel", setNoun: "set", hasDoubles: false });
  expect(sport.roles[0]).toMatchObject({
    main: [
      { one: "smash", many: "smashes" },
      { type: "time", aggregate: "max", direction: "lower" },
    ],
    scoring: [{ stat: { label: "Smashes" }, atLeast: 1 }],
  });
});

it("refuses a name that is taken", async () => {
  const { tables } = await withDodgeball();
  type("Sport name", "ice  hockey");
  press(/^Hits/);
  type("Stat name", "catches");
  press("Save sport");
  expect(await screen.findByText("There is already a sport with this name")).toBeOnTheScreen();
  expect(screen.getByText("Another stat has this name")).toBeOnTheScreen();
  expect(tables().sport.get("dodge").name).toBe("Dodgeball");
});

it("keeps a logged stat's key and kind when it is renamed, and only hides a removed one", async () => {
  const { tables, onClose } = await withDodgeball();
  press(/^Catches/);
  expect(screen.queryByRole("radio", { name: "Time" })).toBeNull();
  type("Stat name", "Grabs");
  press(/^Hits/);
  press("Remove stat");
  expect(screen.getByRole("button", { name: "Bring back Hits" })).toBeOnTheScreen();
  await save(onClose);
  expect(tables().sport.get("dodge").statDefs).toMatchObject([
    { key: "k1", label: "Grabs" },
    { key: "k2", hidden: true },
  ]);
  expect(sportById(tables(), "dodge").roles[0].stats).toHaveLength(1);
});

it("won't delete a sport that a team plays", async () => {
  const { core } = await withDodgeball();
  expect(screen.queryByRole("button", { name: "Delete" })).toBeNull();
  await expect(deleteSport(core, "dodge")).rejects.toThrow("still played by Night Owls");
});
