import { screen } from "@testing-library/react-native";

import type { AppointmentKind } from "@/services/generated/api";
import { createConnection } from "@/testing/connections";
import { createAccount } from "@/testing/factories";
import { fakeServer } from "@/testing/fakeServer";
import { fillField, pressButton, renderScreen } from "@/testing/renderScreen";

import { AppointmentEditorScreen } from "./AppointmentEditorScreen";

async function renderEditorWithTime(kind: AppointmentKind) {
  fakeServer.reply("GET /me", createAccount());
  fakeServer.reply("GET /connections/pair", createConnection());
  renderScreen(AppointmentEditorScreen, { connectionId: "pair", kind });
  await fillField("Date", "2099-07-10");
  await fillField("Time", "19:00");
}

test("a call is proposed in the device's time zone, with no location", async () => {
  fakeServer.reply("POST /appointments", {});
  await renderEditorWithTime("call");

  await pressButton("Send suggestion");

  await screen.findByText("Sent to juniper");
  expect(fakeServer.listRequests("POST /appointments")[0]?.body).toEqual({
    connectionId: "pair",
    kind: "call",
    startAt: new Date(2099, 6, 10, 19).toISOString(),
    location: null,
    note: "",
  });
});

test("a meeting needs a location", async () => {
  await renderEditorWithTime("meeting");

  await pressButton("Send suggestion");

  expect(await screen.findByText("Please fill this in.")).toBeOnTheScreen();
});

test("a refusal shows the reason and keeps the note", async () => {
  fakeServer.refuse("POST /appointments", { code: "appointment_in_past", field: "startAt" });
  await renderEditorWithTime("call");
  await fillField("A note (optional)", "After work?");

  await pressButton("Send suggestion");

  expect(await screen.findByText("That time has already passed.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("After work?")).toBeOnTheScreen();
});

test("the connection can be reported and blocked", async () => {
  await renderEditorWithTime("call");

  await pressButton("More options, juniper");

  expect(screen.getByRole("button", { name: "Block juniper" })).toBeOnTheScreen();
});
