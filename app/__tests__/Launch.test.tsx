import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { PlayerError } from "@/lib/errors";

import { Launch } from "../Launch";
import { Navigator } from "../navigation/Navigator";

jest.mock("../Providers", () => ({ Providers: ({ children }) => children }));
jest.mock("../navigation/Navigator", () => ({ Navigator: jest.fn() }));

it("says why the database won't open, and opens the app when trying again works", async () => {
  Navigator.mockImplementation(() => <Text>Home</Text>);
  const open = jest.fn().mockRejectedValueOnce(new PlayerError("Update the app.")).mockResolvedValue({});
  render(<Launch services={{}} open={open} />);
  expect(await screen.findByText("Update the app.")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect(await screen.findByText("Home")).toBeOnTheScreen();
});

it("offers a way back to Home after a screen throws, without showing the error", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  Navigator.mockImplementation(({ startAtHome }) => {
    if (!startAtHome) throw new Error("undefined is not a function");
    return <Text>Home</Text>;
  });
  render(<Launch services={{}} open={async () => ({})} />);
  const back = await screen.findByRole("button", { name: "Back to Home" });
  expect(screen.queryByText(/undefined/)).toBeNull();
  fireEvent.press(back);
  expect(await screen.findByText("Home")).toBeOnTheScreen();
});
