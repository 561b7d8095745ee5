import { fireEvent, screen } from "@testing-library/react-native";

import { renderScreen } from "../../../test/support/renderScreen";
import { ReviewScreen } from "../components";
import { requested } from "../hooks";
import { owls, proposalOf } from "./support";

it("says when saving fails, and keeps the player's ticks", async () => {
  const { core, device, schedule } = await owls();
  const read = () => proposalOf(["01-13 21:15 Otters", "01-20 21:15 Hawks"]);
  requested.setState({ request: { teamId: "owls", title: "winter.csv", read } });
  renderScreen(core, <ReviewScreen />);

  fireEvent.press(await screen.findByRole("checkbox", { name: /^vs Hawks/ }));
  device.database.failWrites = true;
  fireEvent.press(screen.getByRole("button", { name: "Apply 1 change" }));

  expect(await screen.findByText(/^Couldn't save that/)).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: "Apply 1 change", disabled: false })).toBeOnTheScreen();
  expect(schedule()).toEqual([]);
});
