import { screen, waitFor } from "@testing-library/react-native";

import { createGathering } from "@/testing/factories";
import { fakeServer } from "@/testing/fakeServer";
import { fillField, pressButton, renderScreen } from "@/testing/renderScreen";

import { InviteCodeScreen } from "./InviteCodeScreen";

const REDEEM_ROUTE = "POST /invite-codes/redeem";

test("a code from a link opens its gathering", async () => {
  fakeServer.reply(REDEEM_ROUTE, createGathering());

  const { onNavigate } = renderScreen(InviteCodeScreen, { code: "AB01C-DE234" });

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith({ name: "Gathering", params: { gatheringId: "soup" } }),
  );
  expect(fakeServer.listRequests(REDEEM_ROUTE)).toMatchObject([{ body: { code: "AB01C-DE234" } }]);
});

test("a wrong code shows the reason and stays in the field", async () => {
  fakeServer.refuse(REDEEM_ROUTE, { code: "invalid_invite_code", field: "code" });
  renderScreen(InviteCodeScreen);
  await fillField("Code or link", "ab01c de234");

  await pressButton("Open invitation");

  expect(await screen.findByText(/That code doesn’t open anything/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("ab01c de234")).toBeOnTheScreen();
});
