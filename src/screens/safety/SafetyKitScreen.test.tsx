import { screen, waitFor } from "@testing-library/react-native";

import { getAdapters } from "@/adapters/adapters";
import type { SafetyPlanDetail } from "@/services/generated/api";
import { useConnectivityStore } from "@/stores/connectivity.store";
import { useMuteStore } from "@/stores/mute.store";
import { useSafetyStore } from "@/stores/safety.store";
import { createAccount, createGathering, createVenue, KREUZBERG } from "@/testing/factories";
import { fakeServer } from "@/testing/fakeServer";
import { fillField, pressButton, pressControl, renderScreen } from "@/testing/renderScreen";
import { createSafetyPlan } from "@/testing/safetyFactories";

import { SafetyKitScreen } from "./SafetyKitScreen";

function renderKit(plan: SafetyPlanDetail | null) {
  fakeServer.reply("GET /safety-plans/open", { plan });
  return renderScreen(SafetyKitScreen);
}

test("Share plan opens the SMS composer with the link", async () => {
  const plan = createSafetyPlan();
  renderKit(plan);

  await pressButton("Share plan");

  expect(getAdapters().system.openSmsComposer).toHaveBeenCalledWith(
    plan.contactPhone,
    expect.stringContaining(plan.url),
  );
});

test("+30 min moves the check-in by 30 minutes", async () => {
  renderKit(createSafetyPlan({ checkInAt: "2099-01-01T20:00:00Z" }));

  await pressButton("+30 min");

  expect(fakeServer.listRequests("POST /safety-plans/plan/extend")[0]?.body).toEqual({
    checkInAt: "2099-01-01T20:30:00.000Z",
  });
});

test("a check-in that gets no reply warns that the contact may still be alerted", async () => {
  renderKit(createSafetyPlan());

  await pressButton("I’m safe");

  expect(await screen.findByText(/Sam may still be alerted/)).toBeOnTheScreen();
});

test("an alert that the gateway refuses is shown", async () => {
  renderKit(createSafetyPlan({ state: "alerted", alertDelivery: "failing" }));

  expect(await screen.findByText(/The text hasn’t gone through/)).toBeOnTheScreen();
});

test("an alert that cannot reach the server falls back to the SMS composer", async () => {
  renderKit(createSafetyPlan());
  await pressButton("Alert Sam now");

  await pressButton("Send the alert");

  await waitFor(() =>
    expect(getAdapters().system.openSmsComposer).toHaveBeenCalledWith(
      "+4915123456789",
      expect.stringContaining("I need your help"),
    ),
  );
});

test("asking for help withdraws a queued check-in", async () => {
  useConnectivityStore.setState({ hasNetwork: false });
  useSafetyStore.setState({ queuedCheckInPlanId: "plan" });
  renderKit(createSafetyPlan());

  await pressButton("Alert Sam now");

  expect(useSafetyStore.getState().queuedCheckInPlanId).toBeNull();
});

test("a cancelled plan makes way for a new one", async () => {
  fakeServer.reply("POST /safety-plans/plan/cancel", createSafetyPlan({ state: "cancelled" }));
  renderKit(createSafetyPlan());
  await pressButton("Cancel plan");
  fakeServer.reply("GET /safety-plans/open", { plan: null });

  await pressButton("Cancel plan");

  expect(await screen.findByRole("button", { name: "Make a plan" })).toBeOnTheScreen();
});

test("a suspended member is told why no plan can be made", async () => {
  fakeServer.reply("GET /me", createAccount({ status: "suspended" }));
  renderKit(null);

  expect(await screen.findByText(/while your account is restricted/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Make a plan" })).toBeDisabled();
});

test("the emergency call dials 112 when nothing has loaded", async () => {
  renderScreen(SafetyKitScreen);

  await pressButton("Emergency call");

  expect(getAdapters().system.openDialer).toHaveBeenCalledWith("112");
});

test("the emergency number is that of the gathering in progress", async () => {
  const venue = createVenue({ locality: { ...KREUZBERG, emergencyNumber: "999" } });
  fakeServer.replyWithPage("GET /agenda", [
    createGathering({ startAt: "2020-01-01T00:00:00Z", venue }),
  ]);
  renderKit(null);

  expect(await screen.findByText("Opens your dialler with 999")).toBeOnTheScreen();
});

test("a delayed rescue call is scheduled with the OS while offline and muted", async () => {
  useConnectivityStore.setState({ hasNetwork: false });
  useMuteStore.setState({ mutedUntil: Infinity });
  renderScreen(SafetyKitScreen);
  await pressControl("radio", "5 min");

  await pressButton("Rescue call");

  await screen.findByText("Mum rings in");
  const [notification, time] =
    jest.mocked(getAdapters().notifications.schedule).mock.calls[0] ?? [];
  expect(notification).toMatchObject({ title: "Mum", channel: "ringing" });
  expect((Number(time) - Date.now()) / 60_000).toBeCloseTo(5, 0);
});

test("an immediate rescue call opens the call screen", async () => {
  const { onNavigate } = renderKit(null);
  await pressControl("radio", "now");

  await pressButton("Rescue call");

  expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: "SimulatedCall" }));
});

test("a rehearsal uses the name that was just typed", async () => {
  renderKit(null);
  await pressButton(/^From Mum/);
  await fillField("Caller’s name", "Aunt Jo");

  await pressButton("Rehearse in 10 seconds");

  await screen.findByText("Aunt Jo rings in");
  expect(getAdapters().notifications.schedule).toHaveBeenCalledWith(
    expect.objectContaining({ title: "Aunt Jo" }),
    expect.any(Date),
  );
});

test("the kit asks for the notifications that its reminder and rescue call need", async () => {
  jest.mocked(getAdapters().notifications.getPermission).mockResolvedValue("undetermined");
  renderKit(null);

  await pressButton("Turn on notifications");

  expect(getAdapters().notifications.requestPermission).toHaveBeenCalled();
});

test("withheld exact alarms lead to the alarm settings", async () => {
  const { notifications } = getAdapters();
  jest.mocked(notifications.canScheduleExactly).mockResolvedValue(false);
  renderKit(null);

  await pressButton("Allow alarms");

  expect(notifications.openAlarmSettings).toHaveBeenCalled();
});
