import { screen } from "@testing-library/react-native";

import type { InviteState } from "@/services/generated/api";
import { createGathering } from "@/testing/factories";
import { fakeServer } from "@/testing/fakeServer";
import { pressButton, renderScreen } from "@/testing/renderScreen";

import { AgendaScreen } from "./AgendaScreen";

function renderPastGathering(inviteState: InviteState) {
  fakeServer.replyWithPage("GET /agenda", [createGathering({ state: "ended", inviteState })]);
  return renderScreen(AgendaScreen, { section: "past" });
}

test("an attended gathering leads to its album", async () => {
  const { onNavigate } = renderPastGathering("checkedIn");

  await pressButton("Album of Soup night");

  expect(onNavigate).toHaveBeenCalledWith({ name: "Album", params: { gatheringId: "soup" } });
});

test("a missed gathering has no album button", async () => {
  renderPastGathering("approved");

  await screen.findByText("Soup night");

  expect(screen.queryByRole("button", { name: "Album of Soup night" })).toBeNull();
});
