import { screen, userEvent } from "@testing-library/react-native";
import { captureRef } from "react-native-view-shot";

import { putTeam, putWeek } from "@/stats/__tests__/history";

import { testCore } from "../../../test/support/device";
import { renderScreen } from "../../../test/support/renderScreen";
import { SeasonReviewScreen } from "../components";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

async function shareSeason() {
  const { core } = await testCore();
  const { result } = await core.records.commit((draft) => {
    const team = putTeam(draft);
    putWeek(draft, 0, { ourScore: 5, theirScore: 3, stats: { goals: 2 } });
    const season = draft.put("season", {
      id: "winter",
      teamId: team.id,
      name: "Winter 25/26",
      startDate: "2026-01-01",
    });
    return { team, season };
  });
  const system = renderScreen(core, <SeasonReviewScreen {...result} />);
  await userEvent.press(await screen.findByRole("button", { name: "Share season" }));
  await userEvent.press(await screen.findByRole("button", { name: "Share" }));
  return system;
}

test("a phone's share sheet gets the captured picture under a name that is safe for a file", async () => {
  captureRef.mockResolvedValue("iVBORw==");
  expect((await shareSeason()).shareFile).toHaveBeenCalledWith({
    name: "laceup-night-owls-winter-25-26.png",
    mimeType: "image/png",
    content: Uint8Array.of(0x89, 0x50, 0x4e, 0x47),
  });
});

test("a capture that fails is reported, and the card stays open", async () => {
  captureRef.mockRejectedValue(new Error("Failed to snapshot view tag 12"));
  expect((await shareSeason()).shareFile).not.toHaveBeenCalled();
  expect(await screen.findByText("Couldn't share the picture. Please try again.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Share" })).toBeEnabled();
});
