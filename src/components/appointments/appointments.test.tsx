import { screen, waitFor } from "@testing-library/react-native";

import { getAdapters } from "@/adapters/adapters";
import type { AppointmentDetail, CallMode } from "@/services/generated/api";
import { createAccount } from "@/testing/factories";
import { fakeServer } from "@/testing/fakeServer";
import { pressButton, renderScreen } from "@/testing/renderScreen";

import { AppointmentList } from "./AppointmentList";
import { AppointmentReminders } from "./AppointmentReminders";

const PROPOSED_CALL: AppointmentDetail = {
  id: "call-id",
  connectionId: "connection-id",
  otherMember: { id: "juniper-id", alias: "juniper", publicInterests: ["books", "baking"] },
  isProposer: false,
  kind: "call",
  state: "proposed",
  startAt: "2099-07-10T17:00:00Z",
  endAt: "2099-07-10T17:30:00Z",
  location: null,
  note: "",
};
const ACCEPTED_MEETING: AppointmentDetail = {
  ...PROPOSED_CALL,
  id: "meeting-id",
  kind: "meeting",
  state: "accepted",
  endAt: "2099-07-10T19:00:00Z",
  location: "Café Goldberg",
};

function renderAppointments(appointments: AppointmentDetail[], callMode: CallMode = "anytime") {
  fakeServer.reply("GET /me", createAccount({ callMode }));
  fakeServer.replyWithPage("GET /appointments", appointments);
  return renderScreen(AppointmentList);
}

test("a member in scheduled mode reads about the one-off slot before accepting", async () => {
  renderAppointments([PROPOSED_CALL], "scheduled");

  await pressButton("Accept: Call with juniper");

  expect(await screen.findByText(/can also ring you for 30 minutes/)).toBeOnTheScreen();
  expect(fakeServer.listRequests("POST /appointments/call-id/accept")).toEqual([]);
});

test("the proposer has no accept button", async () => {
  renderAppointments([{ ...PROPOSED_CALL, isProposer: true }]);

  expect(await screen.findByText("waiting for a reply")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Accept/ })).toBeNull();
});

test("an accepted meeting opens a filled-in safety plan", async () => {
  const { onNavigate } = renderAppointments([ACCEPTED_MEETING]);

  await pressButton("Make a safety plan");

  const { startAt, endAt } = ACCEPTED_MEETING;
  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({
      name: "SafetyPlanEditor",
      params: { who: "juniper", where: "Café Goldberg", startAt, endAt },
    }),
  );
});

test("a cached proposal whose time has passed is not shown", async () => {
  renderAppointments([{ ...PROPOSED_CALL, startAt: "2020-01-01T12:00:00Z" }, ACCEPTED_MEETING]);

  await screen.findByText("Meeting juniper");

  expect(screen.queryByText("Call with juniper")).toBeNull();
});

test("only an accepted appointment gets a reminder", async () => {
  const { schedule } = getAdapters().notifications;
  fakeServer.replyWithPage("GET /appointments", [PROPOSED_CALL, ACCEPTED_MEETING]);

  renderScreen(AppointmentReminders);

  await waitFor(() => expect(schedule).toHaveBeenCalled());
  expect(jest.mocked(schedule).mock.calls.map(([{ id }]) => id)).toEqual([
    "appointment:meeting-id",
  ]);
});
