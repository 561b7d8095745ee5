import { act, fireEvent, screen } from "@testing-library/react-native";

import { player } from "../../../test/simulations/reminders/player";
import { addGame } from "../../../test/support/records";
import { renderScreen } from "../../../test/support/renderScreen";
import { GameRemindersSection, RemindersScreen } from "../components";
import { RemindersProvider } from "../hooks";

async function show({ core, reminders, settle }, content) {
  await reminders.reconcile();
  renderScreen(core, <RemindersProvider value={reminders}>{content}</RemindersProvider>);
  await act(settle);
}

test("the screen says how far a long season is armed, and unfolds all of it", async () => {
  const phone = await player("ios");
  await phone.importWeekly(52);
  await show(phone, <RemindersScreen />);
  expect(screen.getByText("All set through Jun 23")).toBeOnTheScreen();
  fireEvent.press(screen.getByText("Show all 48"));
  await act(phone.settle);
  expect(screen.getByText("Wed, Jun 23, 10:45 pm")).toBeOnTheScreen();
});

test("the screen does not claim to be all set while writes fail", async () => {
  const phone = await player("android");
  phone.notifee.fails = (call) => call === "createTriggerNotification";
  await phone.importWeekly(1);
  await phone.quit();
  await show(phone, <RemindersScreen />);
  expect(screen.getByText("Some couldn't be set")).toBeOnTheScreen();
  phone.notifee.fails = () => false;
  fireEvent.press(screen.getByText("Try again"));
  await act(phone.settle);
  expect(screen.getByText("All set through Jan 13")).toBeOnTheScreen();
});

test.each([
  ["2027-01-09T09:00", {}, ["Tomorrow, 7:00 am", "Tomorrow, 10:30 am"]],
  ["2027-01-08T11:00", {}, ["None to come this close to the game", "Today, 12:30 pm"]],
  ["2027-01-08T09:30", {}, ["Its time has passed", "Today, 11:00 am"]],
  ["2027-01-09T09:00", { cancelled: true }, ["The game is cancelled"]],
])("a game at %s %j says %j", async (start, fields, lines) => {
  const phone = await player("ios");
  await show(phone, <GameRemindersSection game={await addGame(phone.core, start, fields)} />);
  for (const line of lines) expect(screen.getByText(line)).toBeOnTheScreen();
});
