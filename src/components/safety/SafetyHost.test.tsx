import { focusManager } from "@tanstack/react-query";
import { act, waitFor } from "@testing-library/react-native";

import { getAdapters } from "@/adapters/adapters";
import { RING_TIMEOUT_MS } from "@/adapters/notifications";
import { useMuteStore } from "@/stores/mute.store";
import { useSafetyStore } from "@/stores/safety.store";
import { useSimulatedCallStore } from "@/stores/simulatedCall.store";
import { fakeServer } from "@/testing/fakeServer";
import { renderScreen } from "@/testing/renderScreen";
import { createSafetyPlan } from "@/testing/safetyFactories";

import { SafetyHost } from "./SafetyHost";

const CALL_ROUTE = expect.objectContaining({ name: "SimulatedCall" });

afterEach(() => focusManager.setFocused(undefined));

test("the check-in reminder is scheduled in phone-away mode too", async () => {
  useMuteStore.setState({ mutedUntil: Infinity });
  fakeServer.reply("GET /safety-plans/open", { plan: createSafetyPlan() });

  renderScreen(SafetyHost);

  await waitFor(() =>
    expect(getAdapters().notifications.schedule).toHaveBeenCalledWith(
      expect.objectContaining({ title: "Time to check in" }),
      expect.any(Date),
    ),
  );
});

test("the reminder is cancelled once no plan is open", async () => {
  const { notifications } = getAdapters();
  jest.mocked(notifications.listScheduledIds).mockResolvedValue(["safety:due"]);
  fakeServer.reply("GET /safety-plans/open", { plan: null });

  renderScreen(SafetyHost);

  await waitFor(() => expect(notifications.cancel).toHaveBeenCalledWith("safety:due"));
});

test("a check-in queued before a restart is sent", async () => {
  useSafetyStore.setState({ queuedCheckInPlanId: "plan" });
  fakeServer.reply("POST /safety-plans/plan/check-in", createSafetyPlan({ state: "checkedIn" }));

  renderScreen(SafetyHost);

  await waitFor(() => expect(useSafetyStore.getState().queuedCheckInPlanId).toBeNull());
  expect(fakeServer.listRequests("POST /safety-plans/plan/check-in")).toHaveLength(1);
});

test("a due call opens the call screen in place of its notification", async () => {
  useSimulatedCallStore.setState({ ringAt: Date.now() + 500 });

  const { onNavigate } = renderScreen(SafetyHost);

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith(CALL_ROUTE));
  expect(getAdapters().notifications.cancel).toHaveBeenCalledWith("simulatedCall");
});

test("a due call keeps its notification while the app is in the background", () => {
  focusManager.setFocused(false);
  useSimulatedCallStore.setState({ ringAt: Date.now() });

  renderScreen(SafetyHost);

  expect(getAdapters().notifications.cancel).not.toHaveBeenCalled();
});

test("a call whose ring timeout has passed is dropped", () => {
  useSimulatedCallStore.setState({ ringAt: Date.now() - RING_TIMEOUT_MS });

  const { onNavigate } = renderScreen(SafetyHost);

  expect(useSimulatedCallStore.getState().ringAt).toBeNull();
  expect(onNavigate).not.toHaveBeenCalled();
});

test("pressing the call's notification opens the call screen", async () => {
  const { onNavigate } = renderScreen(SafetyHost);
  const [listener] = jest.mocked(getAdapters().notifications.addPressListener).mock.calls[0] ?? [];

  await act(async () => listener?.({ target: "simulatedCall" }));

  expect(onNavigate).toHaveBeenCalledWith(CALL_ROUTE);
});
