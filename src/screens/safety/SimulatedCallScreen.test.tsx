import { screen } from "@testing-library/react-native";

import { getAdapters } from "@/adapters/adapters";
import { useSimulatedCallStore } from "@/stores/simulatedCall.store";
import { pressButton, renderScreen } from "@/testing/renderScreen";

import { SimulatedCallScreen } from "./SimulatedCallScreen";

test("the call rings under the chosen name", async () => {
  useSimulatedCallStore.setState({ callerName: "Aunt Jo" });

  renderScreen(SimulatedCallScreen);

  expect(await screen.findByRole("heading", { name: "Aunt Jo" })).toBeOnTheScreen();
  expect(getAdapters().notifications.startRinging).toHaveBeenCalledTimes(1);
});

test("answering stops the ringtone", async () => {
  const stopRinging = jest.fn();
  jest.mocked(getAdapters().notifications.startRinging).mockReturnValue(stopRinging);
  renderScreen(SimulatedCallScreen);

  await pressButton("Answer");

  expect(stopRinging).toHaveBeenCalledTimes(1);
  expect(screen.getByRole("button", { name: "Hang up" })).toBeOnTheScreen();
});
